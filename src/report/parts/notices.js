import { css, html } from '../markup.js';
import { icon } from './icons.js';

export const NOTICE_STYLES = css`
  .notices {
    flex-direction: row;
    gap: 8px;
  }
  .notice {
    flex: 1 1 auto;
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
  .notice.bad,
  .notice.info {
    background: var(--ground);
  }
`;

export function cautionNotice({ title, body, prominent }) {
  return { title, body, tone: prominent ? 'bad' : 'warn' };
}

export function notices(list) {
  return (
    list.length > 0 &&
    html`<section class="notices">
      ${list.map(
        ({ title, body, tone }) =>
          html`<div class="notice ${tone}">
            <h3>${icon('caution')}${title}</h3>
            <p>${body}</p>
          </div>`,
      )}
    </section>`
  );
}
