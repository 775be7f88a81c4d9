import QRCode from 'qrcode';
import { writeReportCode } from '../../../rules/reportCode.js';
import { css, html } from '../markup.js';
import { colors } from './palette.js';
import { userText } from './userText.js';

const QR_COLUMN = 122;
const QR_SIZES = { usual: 88, dense: 108 };
const DENSE_FROM_LENGTH = 180;
const NOTES_HEIGHT = 106;

export const CLOSING_STYLES = css`
  .closing {
    flex-direction: row;
    justify-content: space-between;
    margin-top: auto;
  }
  .notes {
    flex: 1;
    min-width: 0;
  }
  .notes h2 {
    margin-bottom: 3px;
  }
  .ruled {
    height: 25px;
    border-bottom: 1px solid ${colors.edge};
  }
  .code {
    width: ${QR_COLUMN}px;
    display: flex;
    align-items: flex-end;
    justify-content: flex-end;
  }
`;

function qrCode(text, label) {
  const dense = text.length >= DENSE_FROM_LENGTH;
  const { modules } = QRCode.create(text, {
    errorCorrectionLevel: dense ? 'L' : 'M',
  });
  let path = '';
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      path += modules.get(row, column) ? `M${column} ${row}h1v1h-1z` : '';
    }
  }
  const side = dense ? QR_SIZES.dense : QR_SIZES.usual;
  return html`<svg
    role="img"
    aria-label="${label}"
    width="${side}"
    height="${side}"
    viewBox="0 0 ${modules.size} ${modules.size}"
  >
    <path d="${path}" />
  </svg>`;
}

// The notes, or lines to write some on, beside the tester's code.
export function closing(test, { t, sheet }) {
  const { notes } = test;
  const box = {
    width: sheet.textWidth - QR_COLUMN,
    height: NOTES_HEIGHT,
    size: 13,
  };
  const ruled = html`<div class="ruled"></div>`;
  return html`<section class="closing">
    <div class="notes">
      <h2>${t('report:notes')}</h2>
      ${notes ? userText(notes, box) : [ruled, ruled]}
    </div>
    <div class="code">
      ${qrCode(writeReportCode(test), t('report:testerCode'))}
    </div>
  </section>`;
}
