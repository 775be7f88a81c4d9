import { STATUS_TONES, VERDICT_TONES } from '../../look/tokens.js';
import { css, html } from '../../../rules/support/markup.js';
import { colors } from './palette.js';

export const ICON_STYLES = css`
  .icon {
    width: 1.15em;
    height: 1.15em;
    flex: none;
    fill: currentColor;
    stroke-width: 2.4;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .icon .cut {
    fill: none;
    stroke: ${colors.white};
  }
  .sign-box,
  .sign-not_tested {
    fill: none;
    stroke: ${colors.muted};
    stroke-width: 2;
  }
  .sign-not_tested .cut {
    stroke: inherit;
  }
  .verdict {
    display: flex;
    align-items: center;
    gap: 0.36em;
    color: var(--ink);
    font-weight: 700;
  }
`;

const DISC = 'M12 1a11 11 0 1 0 0 22a11 11 0 0 0 0-22z';
const SQUARE =
  'M6 2h12a4 4 0 0 1 4 4v12a4 4 0 0 1-4 4H6a4 4 0 0 1-4-4V6a4 4 0 0 1 4-4z';
const TRIANGLE =
  'M9.8 2.6a2.5 2.5 0 0 1 4.4 0l9 15.7a2.5 2.5 0 0 1-2.2 3.7H3a2.5 2.5 0 0 1-2.2-3.7z';
const EYE = 'M0 12Q4.5 3 12 3T24 12Q19.5 21 12 21T0 12z';
const OCTAGON = 'M7.5 1h9L23 7.5v9L16.5 23h-9L1 16.5v-9z';

// An outline and the sign cut out of it. The outline alone tells the verdicts apart in black and white.
const SHAPES = {
  good: [DISC, 'M7 12.5l3.5 3.5l6.5-7.5'],
  ok: [DISC, 'M7 12.5l3.5 3.5l6.5-7.5'],
  charge_retest: [SQUARE, 'M13 6l-4.5 6h7L11 18'],
  low: [SQUARE, 'M12 7v10m-4-4l4 4l4-4'],
  high: [SQUARE, 'M12 17V7m-4 4l4-4l4 4'],
  caution: [SQUARE, 'M12 7v5.5m0 4.4v.1'],
  replace: [TRIANGLE, 'M12 8.5v5m0 4v.1'],
  bad_cell: [OCTAGON, 'M8.5 8.5l7 7m0-7l-7 7'],
  not_tested: [DISC, 'M7.5 12h9'],
  watch: [EYE, 'M12 8.5a3.5 3.5 0 1 0 0 7a3.5 3.5 0 0 0 0-7z'],
  overdue: [DISC, 'M12 6.5V12l3.5 2.5'],
  box: [SQUARE, ''],
};

const SHAPE_OF_FINDING = {
  check_setting: 'caution',
  charging_high: 'high',
  charging_low: 'low',
  starting_low: 'low',
  untested: 'not_tested',
};

// A sign is named by a test's verdict or by a finding's type.
export const toneOfSign = sign => VERDICT_TONES[sign] ?? STATUS_TONES[sign];

export function icon(sign) {
  const name = SHAPE_OF_FINDING[sign] ?? sign;
  const [outline, cut] = SHAPES[name];
  return html`<svg
    class="icon sign-${name}"
    viewBox="0 0 24 24"
    aria-hidden="true"
  >
    <path d="${outline}" />
    <path class="cut" d="${cut}" />
  </svg>`;
}

// Any words, after a sign and in its colour.
export function signed(sign, words) {
  const content = [icon(sign), words];
  return html`<span class="verdict ${toneOfSign(sign)}">${content}</span>`;
}
