import { AppError } from '../../rules/support/appError.js';
import { writeAssetLabel } from '../../rules/codes/assetLabel.js';
import { mapInSlices } from '../../rules/support/slices.js';
import { chunksOf } from '../sync/chunks.js';
import { mailOf } from './mail.js';
import { css, html } from '../../rules/support/markup.js';
import { pdfName } from './naming.js';
import { sheetOf } from './paper.js';
import { paperDocument } from './parts/document.js';
import { colors } from './parts/palette.js';
import { qrCode } from './parts/qrCode.js';
import { userText } from './parts/userText.js';

export const MOST_LABELS = 500;

// Lengths here are in millimetres.
const INCH = 25.4;
const COLUMNS = 2;
const LAYOUTS = {
  letter: {
    rows: 5,
    width: 4 * INCH,
    height: 2 * INCH,
    left: 0.15625 * INCH,
    top: 0.5 * INCH,
    pitch: 4.1875 * INCH,
    codeSide: 36,
  },
  a4: {
    rows: 7,
    width: 99.1,
    height: 38.1,
    left: 4.65,
    top: 15.15,
    pitch: 101.6,
    codeSide: 28,
  },
};
// More than the 3 mm by which a printer may stray, since a code also needs four blank squares around it.
const CLEAR = 5;

const pixels = millimetres => (millimetres * 96) / INCH;

const stylesOf = ({ width, height }) => css`
  article {
    position: relative;
  }
  .label {
    position: absolute;
    display: flex;
    align-items: center;
    gap: ${CLEAR}mm;
    width: ${width}mm;
    height: ${height}mm;
    padding: 0 ${CLEAR}mm;
  }
  .label svg {
    flex: none;
  }
  .words {
    min-width: 0;
    max-height: ${height - 2 * CLEAR}mm;
    overflow: hidden;
  }
  .words > :first-child {
    font-weight: 700;
  }
  .how {
    display: none;
  }
  @media screen {
    .label {
      border-radius: 3mm;
      outline: 3px dashed ${colors.edge};
      outline-offset: -3px;
    }
    .how {
      display: block;
      margin-top: 24px;
      padding: 20px 28px;
      border-radius: 8px;
      background: ${colors.white};
      font-size: 30px;
    }
  }
`;

function label({ id, name, groupName }, place, layout, t) {
  const left = layout.left + (place % COLUMNS) * layout.pitch;
  const top = layout.top + Math.floor(place / COLUMNS) * layout.height;
  const width = pixels(layout.width - layout.codeSide - 3 * CLEAR);
  const height = pixels(layout.height - 2 * CLEAR);
  const nameHeight = groupName ? 0.6 * height : height;
  return html`<div class="label" style="left: ${left}mm; top: ${top}mm">
    ${qrCode(writeAssetLabel(id), {
      label: t('labels:code', { replace: { name } }),
      side: `${layout.codeSide}mm`,
      // Labels get scratched and dirty.
      correction: 'Q',
      // Trying all eight masks takes most of a label's time, and one is as good as another over a random id.
      mask: 2,
    })}
    <div class="words">
      ${userText(name, { width, height: nameHeight, size: 26 })}
      ${groupName && userText(groupName, { width, height: height - nameHeight, size: 16 })}
    </div>
  </div>`;
}

// Sheets of sticky labels. `labels` is [{id, name, groupName}].
export async function labelSheets({ labels, issuer }, settings) {
  if (labels.length > MOST_LABELS) {
    throw new AppError('too_many_labels', { limit: MOST_LABELS });
  }
  const { t, paper } = settings;
  const layout = LAYOUTS[paper];
  const sheets = await mapInSlices(
    chunksOf(labels, COLUMNS * layout.rows),
    onSheet =>
      html`<article>
        ${onSheet.map((each, place) => label(each, place, layout, t))}
      </article>`,
    settings,
  );
  const how = html`<p class="how">
    ${t(`labels:sheet.${paper}`)} <b>${t('labels:actualSize')}</b>
  </p>`;
  const title = t('labels:title');
  return {
    paper,
    html: paperDocument(
      {
        title,
        styles: stylesOf(layout),
        body: [how, sheets],
      },
      { ...settings, sheet: sheetOf(paper) },
    ),
    name: pdfName([title, labels.length === 1 ? labels[0].name : issuer.name]),
    mail: mailOf({
      issuer,
      subject: title,
      paragraphs: [[t('labels:attached', { count: labels.length })]],
    }),
  };
}
