import { VERDICT_TONES } from '../../look/tokens.js';
import { css, html } from '../markup.js';
import { colors, tones } from './palette.js';

const FIGURE_WIDTH = 40;
// Dashes tell lines apart in black and white.
const DASHES = ['none', '8 4', '2 4', '12 4 2 4', '5 7', '16 5'];

export const CHART_STYLES = css`
  .chart {
    flex-grow: 7.5;
    max-height: 320px;
  }
  .caption {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    column-gap: 16px;
  }
  .caption p,
  .remark {
    color: ${colors.slate};
    font-size: 11px;
  }
  .key {
    margin-left: 10px;
    white-space: nowrap;
  }
  .plot {
    position: relative;
    flex-grow: 1;
    min-height: 48px;
    margin: 18px 0 19px;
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
    text-anchor: middle;
  }
`;

// A chart is laid out 100 high and placed in percentages, so it takes whatever height the page has left.
export function chartSize({ sheet }) {
  return {
    width: sheet.textWidth,
    height: 100,
    inset: { top: 0, bottom: 0, right: 6 },
  };
}

function belowLimit({ plot, limitY }) {
  return html`<rect
    x="${plot.left}"
    y="${limitY}%"
    width="${plot.right - plot.left}"
    height="${plot.bottom - limitY}%"
    fill="${colors['alert-wash']}"
  />`;
}

function grid({ plot, healthTicks }, format) {
  return healthTicks.map(
    ({ pct, y, isLimit }) => html`
      <line
        x1="${plot.left}"
        x2="${plot.right}"
        y1="${y}%"
        y2="${y}%"
        stroke="${colors.line}"
      />
      <text
        class="${isLimit && 'limit'}"
        x="${plot.left - 7}"
        y="${y}%"
        dy="3.5"
        text-anchor="end"
      >
        ${format.percent(pct)}
      </text>
    `,
  );
}

function limitLine({ plot, limitY }) {
  return html`<line
    x1="${plot.left}"
    x2="${plot.right}"
    y1="${limitY}%"
    y2="${limitY}%"
    stroke="${colors.alert}"
    stroke-dasharray="4 3"
  />`;
}

function axisLabel(x, text, anchor = 'middle') {
  return html`<text x="${x}" y="100%" dy="15" text-anchor="${anchor}"
    >${text}</text
  >`;
}

function figure(x, y, text) {
  return html`<text class="figure" x="${x}" y="${y}%" dy="-8">${text}</text>`;
}

function chartSection({ heading, caption, remark }, drawing) {
  return html`<section class="chart">
    <div class="caption">
      <h2>${heading}</h2>
      <p>${caption}</p>
    </div>
    <div class="plot">
      <svg role="img" aria-label="${heading}">${drawing}</svg>
    </div>
    ${remark && html`<p class="remark">${remark}</p>`}
  </section>`;
}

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

// From the latest backwards, each dot whose figure has room beside the one before.
function dotsWithRoom(dots) {
  return dots.reduceRight(
    (kept, dot) =>
      kept.length === 0 || kept[0].x - dot.x >= FIGURE_WIDTH
        ? [dot, ...kept]
        : kept,
    [],
  );
}

export function legend(pens) {
  return pens.map(
    pen =>
      html`<span class="key"
        ><svg width="24" height="8">${stroke('M1 4h22', pen)}</svg>
        ${pen.label}</span
      > `,
  );
}

// `penOf(line)` gives a line's {color, index}. A hollow dot is a provisional figure.
export function trendChart({ chart, penOf, ...words }, { format, sheet }) {
  const { lines, timeTicks } = chart;
  const dot = ({ x, y, provisional }, { color }) =>
    html`<circle
      cx="${x}"
      cy="${y}%"
      r="3"
      fill="${provisional ? colors.white : color}"
      stroke="${color}"
      stroke-width="1.5"
    />`;
  const figures = lines.length === 1 ? dotsWithRoom(lines[0].dots) : [];
  return chartSection(words, [
    belowLimit(chart),
    grid(chart, format),
    limitLine(chart),
    timeTicks.map(({ labelX, style, time, anchor }) =>
      axisLabel(labelX, format[style](time), anchor),
    ),
    html`<svg viewBox="0 0 ${sheet.textWidth} 100" preserveAspectRatio="none">
      ${lines.map(line => stroke(line.path, penOf(line)))}
    </svg>`,
    lines.map(line => line.dots.map(each => dot(each, penOf(line)))),
    figures.map(({ x, y, pct }) => figure(x, y, format.percent(pct))),
  ]);
}

// Good batteries are pale and the rest dark, which holds in black and white.
function bar({ test, x, y, width, height }) {
  const tone = VERDICT_TONES[test.batteryVerdict];
  return html`<rect
    x="${x}"
    y="${y}%"
    width="${width}"
    height="${height}%"
    rx="1"
    fill="${tones[tone].ink}"
    fill-opacity="${tone === 'good' ? 0.35 : 1}"
  />`;
}

function pointer({ centre, y }) {
  return html`<line
      x1="${centre}"
      x2="${centre}"
      y2="${y}%"
      stroke="${colors.ink}"
    /><path d="M${centre} 1l-5-8h10z" fill="${colors.ink}" />`;
}

// Each bar has its figure where they fit. Otherwise a pointer hangs over the weakest.
export function barChart({ chart, ...words }, { format }) {
  const { plot, bars, positionTicks } = chart;
  const tested = bars.filter(({ test }) => test);
  const figuresFit = bars.length * FIGURE_WIDTH <= plot.right - plot.left;
  return chartSection(words, [
    grid(chart, format),
    tested.map(bar),
    limitLine(chart),
    figuresFit
      ? tested.map(({ centre, y, test }) =>
          figure(centre, y, format.percent(test.sohPct)),
        )
      : pointer(bars.find(({ isWeakest }) => isWeakest)),
    positionTicks.map(({ position, x }) => axisLabel(x, position)),
  ]);
}
