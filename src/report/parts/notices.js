import { textHeight } from '../fitText.js';
import { css, html } from '../../../rules/support/markup.js';
import { icon } from './icons.js';

const GAP = 8;
const FRAME = { width: 26, height: 12, sign: 19 };

export const NOTICE_STYLES = css`
  .notices {
    flex-direction: row;
    gap: ${GAP}px;
  }
  .notice {
    flex: 1;
    padding: 5px 10px;
    border: 1px solid var(--ink);
    border-left-width: 5px;
    border-radius: 6px;
    font-size: 11px;
  }
  .notice h3 {
    display: flex;
    align-items: center;
    gap: 5px;
    color: var(--ink);
    font-size: 12px;
  }
  .notice.info {
    background: var(--ground);
  }
`;

export const sampleNotice = t => ({
  title: t('report:sample.title'),
  body: t('report:sample.body'),
  tone: 'info',
});

// Notices {title, body, tone} side by side. Nothing, if there are none.
export function notices(list, { sheet }) {
  const width = (sheet.textWidth + GAP) / list.length - GAP - FRAME.width;
  const heights = list.map(
    ({ title, body }) =>
      textHeight(title, { width: width - FRAME.sign, size: 12 }) +
      textHeight(body, { width, size: 11 }),
  );
  const markup = html`<section class="notices">
    ${list.map(
      ({ title, body, tone }) =>
        html`<div class="notice ${tone}">
          <h3>${icon('caution')}${title}</h3>
          <p>${body}</p>
        </div>`,
    )}
  </section>`;
  return (
    list.length > 0 && { height: FRAME.height + Math.max(...heights), markup }
  );
}
