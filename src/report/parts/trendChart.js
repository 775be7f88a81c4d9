import { textWidth } from '../fitText.js';
import { html } from '../../../rules/support/markup.js';
import {
  band,
  chartBlock,
  FIGURE_WIDTH,
  figureAbove,
  healthGrid,
  labelBelow,
  limitLine,
  withRoom,
} from './chartFrame.js';
import { colors } from './palette.js';

const KEY = { size: 11, height: 15, strokeRoom: 42 };
// Dashes tell lines apart in black and white.
const DASHES = ['none', '8 4', '2 4', '12 4 2 4', '5 7', '16 5'];

function stroke(path, { color, index }) {
  return html`<path
    d="${path}"
    fill="none"
    stroke="${color}"
    stroke-width="2"
    stroke-dasharray="${DASHES[index]}"
    stroke-linecap="round"
    stroke-linejoin="round"
    vector-effect="non-scaling-stroke"
  />`;
}

// A block that may need lines of its own under the heading.
export function legend(pens, { sheet }) {
  const widest = Math.max(
    ...pens.map(({ label }) => textWidth(label, KEY.size)),
  );
  const perLine = Math.floor(sheet.textWidth / (widest + KEY.strokeRoom));
  const keys = pens.map(
    pen =>
      html`<span class="key"
        ><svg width="24" height="8">${stroke('M1 4h22', pen)}</svg>
        <bdi>${pen.label}</bdi></span
      > `,
  );
  return {
    height: KEY.height * Math.ceil(pens.length / perLine),
    markup: html`${keys}`,
  };
}

// `penOf(line)` gives a line's {color, index}. A hollow dot is a provisional figure.
export function trendChart({ chart, penOf, ...words }, context) {
  const { format, sheet } = context;
  const { plot, limitY, lines, timeTicks } = chart;
  const dot = ({ x, y, provisional }, { color }) =>
    html`<circle
      cx="${x}"
      cy="${y}%"
      r="3"
      fill="${provisional ? colors.white : color}"
      stroke="${color}"
      stroke-width="1.5"
    />`;
  const figure = ({ x, y, pct, provisional }) =>
    figureAbove(
      provisional ? `(${format.percent(pct)})` : format.percent(pct),
      { x, y },
    );
  const drawing = [
    band(plot, [limitY, plot.bottom], colors['alert-wash']),
    healthGrid(chart, format),
    limitLine(chart),
    timeTicks.map(({ labelX, style, time, anchor }) =>
      labelBelow(format[style](time), { x: labelX, anchor }),
    ),
    html`<svg viewBox="0 0 ${sheet.textWidth} 100" preserveAspectRatio="none">
      ${lines.map(line => stroke(line.path, penOf(line)))}
    </svg>`,
    lines.map(line => line.dots.map(each => dot(each, penOf(line)))),
    // The latest figure has first claim to the room.
    lines.length === 1 &&
      withRoom([...lines[0].dots].reverse(), FIGURE_WIDTH)
        .reverse()
        .map(figure),
  ];
  return chartBlock({ ...words, drawing, least: 52, most: 250 }, context);
}
