import { LINE_HEIGHT, textHeight } from '../fitText.js';
import { css, html, render } from '../../../rules/support/markup.js';
import { PAPER_POINTS } from '../paper.js';
import { CAPTION_STYLES } from './caption.js';
import { CHART_STYLES } from './chartFrame.js';
import { CLOSING_STYLES } from './closing.js';
import { FACTS_STYLES } from './facts.js';
import { HEADLINE_STYLES } from './headline.js';
import { ICON_STYLES } from './icons.js';
import { MASTHEAD_STYLES } from './masthead.js';
import { MONTH_BARS_STYLES } from './monthBars.js';
import { NOTICE_STYLES } from './notices.js';
import { colors, tones } from './palette.js';
import { PARAGRAPH_STYLES } from './paragraphs.js';
import { READINGS_STYLES } from './readings.js';
import { REASONING_STYLES } from './reasoning.js';
import { STRIP_STYLES } from './strip.js';
import { TABLE_STYLES } from './table.js';
import { VERDICT_CARD_STYLES } from './verdictCard.js';

const SCREEN_MARGIN = 24;
const MARGINS = { top: 34, bottom: 24 };
const FOOTER = { size: 10, frame: 17, folioWidth: 120, folioHeight: 26 };
export const SMALLEST_GAP = 7;

// Sections start at their most compact, and then they and the gaps grow to fill the page.
const PAGE_STYLES = css`
  * {
    box-sizing: border-box;
    margin: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    color: ${colors.ink};
    font:
      12px/${LINE_HEIGHT} Inter,
      -apple-system,
      Roboto,
      Arial,
      sans-serif;
    overflow-wrap: break-word;
    font-variant-ligatures: none;
    text-rendering: geometricPrecision;
    -webkit-text-size-adjust: none;
  }
  article,
  section {
    display: flex;
    flex-direction: column;
  }
  article + article {
    page-break-before: always;
  }
  .gap {
    flex: 1 0 ${SMALLEST_GAP}px;
    max-height: 26px;
  }
  h2 {
    color: ${colors.brand};
    font-size: 10px;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  .body {
    flex-grow: 1;
    display: flex;
    flex-direction: column;
  }
  footer {
    display: flex;
    justify-content: space-between;
    gap: 24px;
    margin-top: 10px;
    padding-top: 6px;
    border-top: 1px solid ${colors.line};
    color: ${colors.muted};
    font-size: ${FOOTER.size}px;
  }
  .folio {
    flex: none;
    text-align: right;
  }
  .folio b {
    display: block;
    color: ${colors.brand};
  }
`;

const STYLES = html`${[
  Object.entries(tones).map(
    ([name, { ink, ground }]) => css`
      .${name} {
        --ink: ${ink};
        --ground: ${ground};
      }
    `,
  ),
  CAPTION_STYLES,
  ICON_STYLES,
  MASTHEAD_STYLES,
  FACTS_STYLES,
  VERDICT_CARD_STYLES,
  NOTICE_STYLES,
  READINGS_STYLES,
  REASONING_STYLES,
  CHART_STYLES,
  MONTH_BARS_STYLES,
  HEADLINE_STYLES,
  STRIP_STYLES,
  TABLE_STYLES,
  PARAGRAPH_STYLES,
  CLOSING_STYLES,
]}`;

// iOS scales a page of fixed width to its paper, which gives the same size as Android and Chromium.
function paperStyles({ paper, sheet, backdrop = colors.line }) {
  const { width, height } = PAPER_POINTS[paper];
  return css`
    @page {
      size: ${width}pt ${height}pt;
      margin: 0;
    }
    body {
      width: ${sheet.width}px;
    }
    article {
      min-height: ${sheet.height}px;
      padding: ${MARGINS.top}px ${sheet.sideMargin}px ${MARGINS.bottom}px;
      background: ${colors.white};
    }
    @media screen {
      html {
        background: ${backdrop};
      }
      body {
        margin: 0 auto;
      }
      article {
        margin: ${SCREEN_MARGIN}px 0;
        border-radius: 8px;
      }
    }
  `;
}

// The height that a page with these footnotes has for its sections.
export function roomOnPage(footnotes, { sheet }) {
  const box = { width: sheet.textWidth - FOOTER.folioWidth, size: FOOTER.size };
  const notes = footnotes.reduce((sum, note) => sum + textHeight(note, box), 0);
  const footer = FOOTER.frame + Math.max(notes, FOOTER.folioHeight);
  return sheet.height - MARGINS.top - MARGINS.bottom - footer;
}

function page({ sections, footnotes }, folio) {
  const gap = html`<div class="gap"></div>`;
  return html`<article>
    <div class="body">
      ${sections.map((section, index) => [index > 0 && gap, section])}
    </div>
    <footer>
      <div>${footnotes.map(footnote => html`<p>${footnote}</p>`)}</div>
      <p class="folio"><b>Voltmark</b> ${folio}</p>
    </footer>
  </article>`;
}

// One HTML text that can load nothing and run nothing. The body has an <article> for each page.
export function paperDocument({ title, styles, body }, context) {
  const { t, sheet } = context;
  const screenWidth = sheet.width + 2 * SCREEN_MARGIN;
  const allStyles = [PAGE_STYLES, paperStyles(context), styles];
  return render(
    html`<!doctype html>
      <html lang="${t('report:language')}">
        <head>
          <meta charset="utf-8" />
          <meta
            http-equiv="Content-Security-Policy"
            content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"
          />
          <meta name="viewport" content="width=${screenWidth}" />
          <meta name="format-detection" content="telephone=no" />
          <meta name="color-scheme" content="only light" />
          <title>${title}</title>
          <style>
            ${allStyles}
          </style>
        </head>
        <body>
          ${body}
        </body>
      </html>`,
  );
}

// Pages of {sections, footnotes}, numbered, as one document.
export function reportDocument({ title, pages }, context) {
  const folio = index =>
    context.t('report:page', { page: index + 1, pages: pages.length });
  const body = pages.map((each, index) => page(each, folio(index)));
  return paperDocument({ title, styles: STYLES, body }, context);
}
