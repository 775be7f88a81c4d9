import { css, html } from '../markup.js';
import { batteryDrawing } from './batteryDrawing.js';
import { verdictMark } from './icons.js';
import { colors } from './palette.js';

export const VERDICT_CARD_STYLES = css`
  .card {
    flex-grow: 5.5;
    max-height: 280px;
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
    font-size: 14px;
    line-height: 1.35;
  }
  .finding h2 {
    color: ${colors.slate};
  }
  .finding .verdict {
    margin-bottom: 3px;
    font-size: 34px;
    line-height: 42px;
  }
  .finding .icon {
    width: 32px;
    height: 32px;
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
  .cells .tally {
    display: flex;
    flex-direction: column;
    align-items: center;
    padding: 0 6px;
    text-align: center;
  }
  .tally p {
    margin-top: 2px;
    font-size: 10px;
  }
  .tally b {
    color: ${colors.ink};
    font-size: 22px;
  }
  .tally.none b,
  .tally.none .verdict {
    color: ${colors.muted};
    font-weight: 400;
  }
`;

// A battery's verdict and advice, above a row of cells.
export function verdictCard({ test, heading, battery, cells }, context) {
  return html`<section class="card ${battery.tone}">
    <div class="hero">
      <div class="drawing">${batteryDrawing(test, context)}</div>
      <div class="finding">
        <h2>${heading}</h2>
        ${verdictMark(context.t, battery.verdict)}
        <p>${battery.advice}</p>
      </div>
    </div>
    <div class="cells">${cells}</div>
  </section>`;
}

export function systemCell(t, name, { verdict, advice }) {
  return html`<div>
    <h3>${name} ${verdictMark(t, verdict)}</h3>
    <p>${advice}</p>
  </div>`;
}

export function tallyCell(t, { verdict, count, which }) {
  return html`<div class="tally ${count === 0 && 'none'}">
    <b>${count}</b> ${verdictMark(t, verdict)}
    <p>${count > 0 && which}</p>
  </div>`;
}
