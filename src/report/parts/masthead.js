import { css, html } from '../markup.js';
import { colors } from './palette.js';
import { userText } from './userText.js';

const TITLE_WIDTH = 280;

export const MASTHEAD_STYLES = css`
  header {
    display: flex;
    align-items: flex-end;
    padding-bottom: 10px;
    border-bottom: 3px solid ${colors.brand};
    color: ${colors.slate};
  }
  .issuer {
    flex: 1;
    min-width: 0;
  }
  .issuer-name {
    color: ${colors.ink};
    font-weight: 700;
  }
  .title {
    width: ${TITLE_WIDTH}px;
    text-align: right;
  }
  h1 {
    color: ${colors.brand};
    font-size: 16px;
    line-height: 24px;
  }
`;

export function masthead({ issuer, title, times }, { sheet }) {
  const width = sheet.textWidth - TITLE_WIDTH;
  return html`<header>
    <div class="issuer">
      <div class="issuer-name">
        ${userText(issuer.name, { width, height: 37, size: 24 })}
      </div>
      ${issuer.contactLine && userText(issuer.contactLine, { width, height: 36, size: 12 })}
    </div>
    <div class="title">
      <h1>${title}</h1>
      ${times.map(time => html`<p>${time}</p>`)}
    </div>
  </header>`;
}
