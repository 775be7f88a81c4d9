import { textHeight } from '../fitText.js';
import { css, html } from '../../../rules/support/markup.js';
import { CAPTION_HEIGHT, captioned } from './caption.js';
import { colors } from './palette.js';

export const FIGURE_WIDTH = 40;
const PLOT_MARGIN = 19;
const REMARK_SIZE = 11;

export const CHART_STYLES = css`
  .chart {
    flex-grow: 7.5;
  }
  .remark {
    color: ${colors.slate};
    font-size: ${REMARK_SIZE}px;
  }
  .key {
    margin-left: 10px;
    white-space: nowrap;
  }
  .plot {
    position: relative;
    flex-grow: 1;
    margin: ${PLOT_MARGIN}px 0;
  }
  .plot > svg {
    position: absolute;
    width: 100%;
    height: 100%;
    font-size: 10px;
    fill: ${colors.muted};
  }
  .plot svg {
    overflow: visible;
  }
  .limit {
    fill: ${colors.alert};
    font-weight: 700;
  }
  .figure {
    fill: ${colors.ink};
    font-size: 11px;
    font-weight: 700;
  }
`;

// A chart is laid out 100 high and placed in percentages, so it takes whatever height the page has left.
export const chartSize = ({ sheet }) => ({
  width: sheet.textWidth,
  height: 100,
  inset: { left: 40, top: 0, bottom: 0, right: 6 },
});

// Keeps each of these [{x}] that has room beside those before it.
export const withRoom = (places, width) =>
  places.reduce(
    (kept, place) =>
      kept.every(({ x }) => Math.abs(x - place.x) >= width)
        ? [...kept, place]
        : kept,
    [],
  );

export function label(text, { x, y, dy, anchor = 'middle', kind }) {
  return html`<text
    class="${kind}"
    x="${x}"
    y="${y}%"
    dy="${dy}"
    text-anchor="${anchor}"
    >${text}</text
  >`;
}

export const labelBelow = (text, place) =>
  label(text, { y: 100, dy: 15, ...place });

export const figureAbove = (text, place) =>
  label(text, { dy: -8, kind: 'figure', ...place });

export const labelBeside = (text, { left }, y, kind) =>
  label(text, { x: left - 7, y, dy: 3.5, anchor: 'end', kind });

export function rule(
  { left, right },
  y,
  { color, width = 1, dashes = 'none' },
) {
  return html`<line
    x1="${left}"
    x2="${right}"
    y1="${y}%"
    y2="${y}%"
    stroke="${color}"
    stroke-width="${width}"
    stroke-dasharray="${dashes}"
  />`;
}

export function band({ left, right }, [top, bottom], color) {
  return html`<rect
    x="${left}"
    y="${top}%"
    width="${right - left}"
    height="${bottom - top}%"
    fill="${color}"
  />`;
}

export const healthGrid = ({ plot, healthTicks }, format) =>
  healthTicks.map(({ pct, y, isLimit }) => [
    rule(plot, y, { color: colors.line }),
    labelBeside(format.percent(pct), plot, y, isLimit && 'limit'),
  ]);

export const limitLine = ({ plot, limitY }) =>
  rule(plot, limitY, { color: colors.alert, dashes: '4 3' });

// A block whose plot is at least `least` pixels high, and grows with the page to about `most`.
export function chartBlock(content, { sheet }) {
  const { heading, caption, legend, remark, drawing, least, most } = content;
  const frame =
    CAPTION_HEIGHT +
    (legend?.height ?? 0) +
    2 * PLOT_MARGIN +
    textHeight(remark, { width: sheet.textWidth, size: REMARK_SIZE });
  const markup = html`<section
    class="chart"
    style="max-height: ${frame + most}px"
  >
    ${captioned(heading, legend ?? caption)}
    <div class="plot" style="min-height: ${least}px">
      <svg role="img" aria-label="${heading}">${drawing}</svg>
    </div>
    ${remark && html`<p class="remark">${remark}</p>`}
  </section>`;
  return { height: frame + least, markup };
}
