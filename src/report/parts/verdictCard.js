import { textHeight } from '../fitText.js';
import { css, html } from '../../../rules/support/markup.js';
import { batteryDrawing } from './batteryDrawing.js';
import { signed, toneOfSign } from './icons.js';
import { largeTitle } from './largeTitle.js';
import { colors } from './palette.js';

const MOST_GROWTH = 90;
const ADVICE_SIZE = 14;
// What the styles below take of the card's width and height, around its words.
const HERO = { taken: 244, frame: 32, least: 119 };
const CELL = { taken: 42, frame: 34 };

export const VERDICT_CARD_STYLES = css`
  .card {
    flex-grow: 5.5;
    border: 1.5px solid var(--ink);
    border-radius: 14px;
  }
  .hero {
    flex-grow: 5;
    display: flex;
    gap: 24px;
    padding: 8px 20px;
    border-radius: 12.5px 12.5px 0 0;
    background: var(--ground);
  }
  .drawing {
    position: relative;
    flex: none;
    width: 176px;
    min-height: 100px;
  }
  .drawing svg {
    position: absolute;
    width: 100%;
    height: 100%;
  }
  .finding {
    align-self: center;
    font-size: ${ADVICE_SIZE}px;
  }
  .finding h2 {
    color: ${colors.slate};
  }
  .cells {
    flex-grow: 1;
    display: grid;
    grid-auto-flow: column;
    grid-auto-columns: 1fr;
    align-content: center;
    padding: 6px 0;
    color: ${colors.slate};
  }
  .cells > div {
    padding: 0 20px;
  }
  .cells > div + div {
    border-left: 1px solid ${colors.line};
  }
  .cells h3 {
    display: flex;
    justify-content: space-between;
    margin-bottom: 3px;
    color: ${colors.ink};
    font-size: 14px;
  }
`;

function systemCell({ name, verdict, word, advice }) {
  return html`<div>
    <h3>${name} ${signed(verdict, word)}</h3>
    <p>${advice}</p>
  </div>`;
}

// A test's headline and advice beside its battery, above what it found of each system.
export function verdictCard(test, { headline, systems }, context) {
  const { sign, heading, title, advice } = headline;
  const { sheet } = context;
  const width = sheet.textWidth - HERO.taken;
  const signedTitle = largeTitle({ sign, title }, { width, size: 34 });
  const words =
    signedTitle.height + textHeight(advice, { width, size: ADVICE_SIZE });
  const cellBox = { width: sheet.textWidth / 2 - CELL.taken, size: 12 };
  const height =
    Math.max(HERO.least, HERO.frame + words) +
    CELL.frame +
    Math.max(...systems.map(system => textHeight(system.advice, cellBox)));
  const markup = html`<section
    class="card ${toneOfSign(sign)}"
    style="max-height: ${height + MOST_GROWTH}px"
  >
    <div class="hero">
      <div class="drawing">${batteryDrawing(test, context)}</div>
      <div class="finding">
        <h2>${heading}</h2>
        ${signedTitle}
        <p>${advice}</p>
      </div>
    </div>
    <div class="cells">${systems.map(systemCell)}</div>
  </section>`;
  return { height, markup };
}
