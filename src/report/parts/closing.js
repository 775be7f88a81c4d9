import { writeReportCode } from '../../../rules/reportCode.js';
import { css, html } from '../markup.js';
import { colors } from './palette.js';
import { qrCode } from './qrCode.js';
import { userText } from './userText.js';

const QR_COLUMN = 122;
const USUAL_QR = { side: 92 };
const DENSE_QR = { side: 108, correction: 'L' };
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

function reportQr(test, label) {
  const code = writeReportCode(test);
  const form = code.length >= DENSE_FROM_LENGTH ? DENSE_QR : USUAL_QR;
  return qrCode(code, { label, ...form });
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
    <div class="code">${reportQr(test, t('report:testerCode'))}</div>
  </section>`;
}
