import { textWidth } from '../fitText.js';
import { css, html } from '../../../rules/support/markup.js';
import { colors } from './palette.js';
import { userText } from './userText.js';

const LOGO = { width: 132, height: 56 };
const GAP = 14;
const TITLE = { size: 16, height: 24 };
const LINE = { size: 12, height: 16 };
const RULE_HEIGHT = 13;

export const MASTHEAD_STYLES = css`
  header {
    display: flex;
    align-items: center;
    gap: ${GAP}px;
    padding-bottom: 10px;
    border-bottom: 3px solid ${colors.brand};
    color: ${colors.slate};
  }
  .logo {
    flex: none;
    max-width: ${LOGO.width}px;
    max-height: ${LOGO.height}px;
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
    flex: none;
    text-align: right;
  }
  h1 {
    color: ${colors.brand};
    font-size: ${TITLE.size}px;
    line-height: ${TITLE.height}px;
  }
`;

// The issuer's logo, name and contact line, beside the report's title and a few short `lines`.
function masthead({ issuer, title, lines }, { sheet }) {
  const { logo, contactLine } = issuer;
  const shown = lines.filter(Boolean);
  const titleWidth = Math.max(
    textWidth(title, TITLE.size),
    ...shown.map(line => textWidth(line, LINE.size)),
  );
  const width =
    sheet.textWidth - titleWidth - GAP - (logo ? LOGO.width + GAP : 0);
  const name = userText(issuer.name, { width, height: 37, size: 24 });
  const contact = userText(contactLine ?? '', { width, height: 27, size: 12 });
  const tallest = Math.max(
    logo ? LOGO.height : 0,
    name.height + contact.height,
    TITLE.height + shown.length * LINE.height,
  );
  const markup = html`<header>
    ${logo && html`<img class="logo" alt="" src="${logo}" />`}
    <div class="issuer">
      <div class="issuer-name">${name}</div>
      ${contact}
    </div>
    <div class="title">
      <h1>${title}</h1>
      ${shown.map(line => html`<p>${line}</p>`)}
    </div>
  </header>`;
  return { height: tallest + RULE_HEIGHT, markup };
}

// For flowPages. A loose later page must still say whose it is, and what it is `about`.
export function pageHeads({ about, ...heading }, context) {
  const issuer = { name: heading.issuer.name, contactLine: about };
  return {
    head: masthead(heading, context),
    runningHead: masthead({ ...heading, issuer }, context),
  };
}
