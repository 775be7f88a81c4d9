import { wasCharged } from '../../../rules/standing/history.js';
import { GOOD_HEALTH_PCT } from '../../../rules/verdicts.js';
import { GAUGE_ZONES, VERDICT_TONES } from '../../look/tokens.js';
import { html } from '../../../rules/support/markup.js';
import { colors } from './palette.js';

const VOLTS_PER_CELL = 2;
const MIDDLE = 90;
const CAP_PITCH = 15;
const METER = { x: 20, y: 96, width: 140, height: 11 };

const meterX = pct => METER.x + (METER.width * pct) / 100;

function cellCaps(nominalV) {
  const cells = nominalV / VOLTS_PER_CELL;
  return Array.from({ length: cells }, (_, cell) => {
    const x = MIDDLE + (cell - cells / 2) * CAP_PITCH + 2;
    return html`<rect x="${x}" y="7" width="11" height="8" rx="2" />`;
  });
}

function meter({ sohPct, batteryVerdict }, format) {
  const { x, y, width, height } = METER;
  const limitX = meterX(GOOD_HEALTH_PCT);
  const bar = (length, fill) =>
    html`<rect
      x="${x}"
      y="${y}"
      width="${length}"
      height="${height}"
      rx="3"
      fill="${fill}"
    />`;
  return html`${bar(width, colors.slate)}
    ${bar(meterX(sohPct) - x, GAUGE_ZONES[VERDICT_TONES[batteryVerdict]])}
    <rect
      x="${limitX - 1.5}"
      y="${y - 4}"
      width="3"
      height="${height + 8}"
      stroke="${colors.ink}"
    />
    <text x="${limitX}" y="${y + height + 15}" font-size="10"
      >${format.percent(GOOD_HEALTH_PCT)}</text
    >`;
}

// The battery itself, with a cap for each cell, and its health against the limit on its label.
export function batteryDrawing(test, { t, format }) {
  const caption = wasCharged(test)
    ? 'battery:stateOfHealth'
    : 'report:provisionalHealth';
  return html`<svg viewBox="0 0 180 132" text-anchor="middle">
    <g fill="${colors.slate}">
      <rect x="14" width="20" height="16" rx="3" />
      <rect x="146" width="20" height="16" rx="3" fill="${colors.terminal}" />
      ${cellCaps(test.nominalV)}
      <rect
        x="4"
        y="18"
        width="172"
        height="114"
        rx="10"
        fill="${colors.ink}"
      />
      <rect y="12" width="180" height="17" rx="5" />
    </g>
    <path
      d="M20 20.5h8M152 20.5h8m-4-4v8"
      stroke="${colors.white}"
      stroke-width="1.6"
    />
    <g fill="${colors.white}">
      <text x="${MIDDLE}" y="68" font-size="35" font-weight="700">
        ${format.percent(test.sohPct)}
      </text>
      <text x="${MIDDLE}" y="84" font-size="11">${t(caption)}</text>
      ${meter(test, format)}
    </g>
  </svg>`;
}
