import { batteryStatusOf, measured } from '../../../rules/standing/findings.js';
import { wasCharged } from '../../../rules/standing/history.js';
import { GAUGE_ZONES } from '../../look/tokens.js';
import { tenths } from '../../present/chartGeometry.js';
import { gaugesOf } from '../../present/gauges.js';
import { css, html } from '../../../rules/support/markup.js';
import { signed } from './icons.js';
import { colors, tones } from './palette.js';

const GAUGE_WIDTH = 320;
const BAR_MIDDLE = 9;
const LEAST_HEIGHT = 150;

export const READINGS_STYLES = css`
  .readings {
    flex-grow: 4.5;
    max-height: 236px;
  }
  .readings h2 {
    margin-bottom: 3px;
  }
  .reading {
    flex-grow: 1;
    display: flex;
    align-items: center;
    border-top: 1px solid ${colors.line};
  }
  .reading > div {
    flex: 1;
  }
  .reading h3 {
    font-size: 13px;
  }
  .reading p {
    color: ${colors.muted};
    font-size: 11px;
  }
  .reading > svg {
    overflow: visible;
    margin-top: 2px;
  }
  .reading b {
    width: 104px;
    margin-right: 9px;
    font-size: 17px;
    text-align: right;
  }
  .reading .verdict {
    font-size: 14px;
  }
  .untested b {
    color: ${colors.muted};
    font-size: 13px;
    font-weight: 400;
  }
`;

const xOf = share => tenths(share * GAUGE_WIDTH);

// The passing zone is thicker and outlined, so that it stands out without colour.
function zone({ tone, from, to }, tested) {
  const passes = tone === 'good';
  const height = passes ? 10 : 4;
  const outline = tested ? tones.good.ink : colors.edge;
  return html`<rect
    x="${xOf(from) + 1}"
    y="${BAR_MIDDLE - height / 2}"
    width="${xOf(to - from) - 2}"
    height="${height}"
    rx="2"
    fill="${tested ? GAUGE_ZONES[tone] : colors.line}"
    stroke="${passes ? outline : 'none'}"
  />`;
}

function gauge({ zones, marker, limit }) {
  const passing = zones.find(({ tone }) => tone === 'good');
  const tested = marker !== null;
  return html`<svg width="${GAUGE_WIDTH}" height="30">
    ${zones.map(each => zone(each, tested))}
    <text
      x="${xOf((passing.from + passing.to) / 2)}"
      y="28"
      text-anchor="middle"
      font-size="10"
      fill="${colors.slate}"
    >
      ${limit}
    </text>
    ${tested && html`<circle cx="${xOf(marker)}" cy="${BAR_MIDDLE}" r="7" fill="${colors.ink}" stroke="${colors.white}" stroke-width="2" />`}
  </svg>`;
}

// Which verdict's sign each reading gets. A flat battery's current is not judged.
function signsOf(test) {
  const charged = wasCharged(test);
  return {
    measuredCca: charged ? test.batteryVerdict : 'not_tested',
    ocv: charged ? 'ok' : batteryStatusOf(test),
    crankV: measured('starting', test) ? test.startingVerdict : 'not_tested',
    chargeV: measured('charging', test) ? test.chargingVerdict : 'not_tested',
  };
}

// `charge` says what the resting voltage means, where it means something.
export function readings({ test, charge }, context) {
  const { t } = context;
  const signs = signsOf(test);
  const meaningOf = key =>
    (key === 'ocv' && charge) ||
    t(`report:meanings.${key}`, { rated: test.ratedCca });
  const markup = html`<section class="readings">
    <h2>${t('battery:readings')}</h2>
    ${gaugesOf(test, context).map(
      reading =>
        html`<div class="reading ${reading.marker === null && 'untested'}">
          <div>
            <h3>${reading.label}</h3>
            <p>${meaningOf(reading.key)}</p>
          </div>
          ${gauge(reading)}
          <b>${reading.value}</b>
          ${signed(signs[reading.key])}
        </div>`,
    )}
  </section>`;
  return { height: LEAST_HEIGHT, markup };
}
