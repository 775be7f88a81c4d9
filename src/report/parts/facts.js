import { vehicleText } from '../../present/wording.js';
import { css, html } from '../markup.js';
import { colors } from './palette.js';
import { userText } from './userText.js';

const COLUMN_SHARES = [0.37, 0.3, 0.33];
const GUTTER = 14;
const LABEL_WIDTH = 66;

export const FACTS_STYLES = css`
  .facts {
    flex-direction: row;
    justify-content: space-between;
    color: ${colors.slate};
  }
  .facts h2 {
    margin-bottom: 3px;
  }
  .lead {
    color: ${colors.ink};
    font-weight: 700;
  }
  .fact {
    display: flex;
    align-items: baseline;
    gap: 5px;
    margin-top: 2px;
  }
  .fact > div {
    min-width: 0;
  }
  .fact > span {
    flex: none;
    color: ${colors.muted};
  }
`;

function column({ heading, lead, lines }, width) {
  return html`<div style="width: ${width}px">
    <h2>${heading}</h2>
    <div class="lead">${userText(lead, { width, height: 44, size: 15 })}</div>
    ${lines
      .filter(({ text }) => text)
      .map(
        ({ label, text }) =>
          html`<div class="fact">
            ${label && html`<span>${label}</span>`}
            ${userText(text, { width: label ? width - LABEL_WIDTH : width, height: 32, size: 12 })}
          </div>`,
      )}
  </div>`;
}

// Three columns of {heading, lead, lines: [{label?, text}]}. A line with no text is left out.
export function facts(columns, { sheet }) {
  const widthOf = index =>
    Math.floor((sheet.textWidth - 2 * GUTTER) * COLUMN_SHARES[index]);
  return html`<section class="facts">
    ${columns.map((each, index) => column(each, widthOf(index)))}
  </section>`;
}

export function assetFacts(t, asset) {
  const heading = t('report:asset');
  if (!asset) {
    return { heading, lead: t('battery:noAsset'), lines: [] };
  }
  return {
    heading,
    lead: asset.name,
    lines: [
      { text: vehicleText(asset) || t(`battery:kinds.${asset.kind}`) },
      { label: t('battery:vin'), text: asset.vin },
    ],
  };
}
