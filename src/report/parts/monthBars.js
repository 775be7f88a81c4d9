import { css, html } from '../../../rules/support/markup.js';
import { chartBlock, figureAbove, labelBelow, rule } from './chartFrame.js';
import { colors } from './palette.js';

const GUTTER = 32;
const BAR_SHARE = 0.68;
const PLOT = { least: 56, most: 56 };
const EARLIER_OPACITY = 0.35;

export const MONTH_BARS_STYLES = css`
  .months {
    display: flex;
    gap: ${GUTTER}px;
  }
  .months > * {
    flex: 1;
  }
`;

function drawing({ bars, color, top }, width) {
  const pitch = width / bars.length;
  const barWidth = Math.round(pitch * BAR_SHARE);
  return [
    rule({ left: 0, right: width }, 100, { color: colors.edge }),
    bars.map(({ month, value, text }, index) => {
      const x = Math.round(pitch * (index + 0.5));
      const height = Math.round((100 * value) / top);
      return [
        html`<rect
          x="${x - barWidth / 2}"
          y="${100 - height}%"
          width="${barWidth}"
          height="${height}%"
          rx="3"
          fill="${colors[color]}"
          fill-opacity="${index < bars.length - 1 ? EARLIER_OPACITY : 1}"
        />`,
        labelBelow(month, { x }),
        figureAbove(text, { x, y: 100 - height, dy: -5 }),
      ];
    }),
  ];
}

// Bar charts side by side, each {heading, color, top, bars: [{month, value, text}]}. The last month stands out.
export function monthBars(charts, context) {
  const gutters = GUTTER * (charts.length - 1);
  const width = (context.sheet.textWidth - gutters) / charts.length;
  const blocks = charts.map(chart =>
    chartBlock(
      { heading: chart.heading, drawing: drawing(chart, width), ...PLOT },
      context,
    ),
  );
  return {
    height: blocks[0].height,
    markup: html`<div class="months">${blocks}</div>`,
  };
}
