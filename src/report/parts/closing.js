import { writeReportCode } from '../../../rules/codes/reportCode.js';
import { css, html } from '../../../rules/support/markup.js';
import { colors } from './palette.js';
import { qrCode } from './qrCode.js';
import { userText } from './userText.js';

const QR_COLUMN = 122;
const USUAL_QR = { side: 92 };
const DENSE_QR = { side: 108, correction: 'L' };
const DENSE_FROM_LENGTH = 180;
const HEADING_HEIGHT = 16;
const NOTES_HEIGHT = 92;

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

// The notes, or lines to write some on, beside the code that opens the test.
export function closing(test, { t, sheet }) {
  const width = sheet.textWidth - QR_COLUMN;
  const notes = userText(test.notes ?? '', {
    width,
    height: NOTES_HEIGHT,
    size: 13,
  });
  const code = writeReportCode(test);
  const form = code.length >= DENSE_FROM_LENGTH ? DENSE_QR : USUAL_QR;
  const ruled = html`<div class="ruled"></div>`;
  const markup = html`<section class="closing">
    <div class="notes">
      <h2>${t('report:notes')}</h2>
      ${test.notes ? notes : [ruled, ruled]}
    </div>
    <div class="code">
      ${qrCode(code, { label: t('report:testerCode'), ...form })}
    </div>
  </section>`;
  return { height: Math.max(form.side, HEADING_HEIGHT + notes.height), markup };
}
