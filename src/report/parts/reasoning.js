import { GOOD_HEALTH_PCT, voltageLimits } from '../../../rules/verdicts.js';
import { css, html } from '../../../rules/support/markup.js';
import { signed } from './icons.js';
import { colors } from './palette.js';

const LEAST_HEIGHT = 108;

export const REASONING_STYLES = css`
  .reasoning {
    flex-grow: 3;
    max-height: 140px;
  }
  .checks {
    flex-grow: 1;
    display: flex;
    gap: 8px;
    margin-top: 5px;
  }
  .check {
    flex: 1;
    display: flex;
    flex-direction: column;
    justify-content: space-evenly;
    padding: 3px 12px;
    border: 1px solid ${colors.line};
    border-radius: 10px;
    background: ${colors.page};
  }
  .check h3 {
    font-size: 12px;
  }
  .check .verdict {
    font-size: 16px;
  }
  .check p {
    color: ${colors.slate};
    font-size: 11px;
  }
`;

// The checks in the order that they are made, each named by the verdict for failing it.
const CHECKS = ['bad_cell', 'charge_retest', 'replace'];

function outcomeOf(check, verdict) {
  if (check === verdict) {
    return { outcome: 'failed', sign: verdict };
  }
  const passed =
    verdict === 'good' || CHECKS.indexOf(check) < CHECKS.indexOf(verdict);
  return passed
    ? { outcome: 'passed', sign: 'good' }
    : { outcome: 'skipped', sign: 'not_tested' };
}

// How the readings led to the battery's verdict, for a customer who has never seen a tester.
export function reasoning(test, { t, format }) {
  const limits = voltageLimits(test.nominalV);
  const replace = {
    volts: format.volts(test.ocv),
    badCell: format.limit(limits.badCellBelow),
    charged: format.limit(limits.chargedFrom),
    health: format.percent(test.sohPct),
    needed: format.percent(GOOD_HEALTH_PCT),
  };
  function step(check, index) {
    const { outcome, sign } = outcomeOf(check, test.batteryVerdict);
    const say = key => t(`report:checks.${check}.${key}`, { replace });
    return html`<div class="check">
      <h3>${format.integer(index + 1)}. ${say('question')}</h3>
      ${signed(sign, t(`report:checks.${outcome}`))}
      <p>
        ${outcome === 'skipped' ? t('report:checks.notReached') : say('rule')}
      </p>
    </div>`;
  }
  const markup = html`<section class="reasoning">
    <h2>${t('report:checks.heading')}</h2>
    <div class="checks">${CHECKS.map(step)}</div>
  </section>`;
  return { height: LEAST_HEIGHT, markup };
}
