import { isStandby } from './assetKinds.js';
import { clockInDoubt, effectiveTime, positionOf } from './standing/history.js';
import { isSample } from './samples.js';
import { hasSurfaceCharge, stateOfCharge } from './batteries/stateOfCharge.js';
import { scaleVolts, settingInDoubt } from './verdicts.js';

const AGEING_BELOW_PCT = 80;
const AGM_TOP_UP_BELOW = 12.6;
const SHORTED_CELL_UP_TO = 10.8;
// Beyond these two, no smart alternator explains a charging voltage.
const OVERCHARGING_FROM = 16;
const NOT_CHARGING_BELOW = 12;

function goodAdvice({ batteryType, sohPct, ocv, nominalV }, { watched }) {
  const needsTopUp =
    batteryType === 'agm' && ocv < scaleVolts(AGM_TOP_UP_BELOW, nominalV);
  return [
    watched ? 'watch' : 'good',
    sohPct < AGEING_BELOW_PCT && 'ageing',
    needsTopUp && 'topUp',
  ].filter(Boolean);
}

function flatAdvice({ ocv, nominalV }, { peersOnFloat }) {
  if (peersOnFloat) {
    return ['tooFlat', 'notHoldingCharge'];
  }
  return ocv <= scaleVolts(SHORTED_CELL_UP_TO, nominalV)
    ? ['tooFlat', 'chargeRetest', 'shortedCell']
    : ['tooFlat', 'chargeRetest'];
}

const BATTERY_ADVICE = {
  good: goodAdvice,
  charge_retest: flatAdvice,
  replace: (test, { surfaceCharge }) => [
    'weak',
    surfaceCharge ? 'retestAndReplace' : 'confirmAndReplace',
  ],
  bad_cell: () => ['badCell', 'healthMisleads', 'doNotCharge'],
};

// Any battery of a pack can pull the cranking voltage down.
function startingAdvice(test, standing) {
  if (test.startingVerdict !== 'low') {
    return test.startingVerdict;
  }
  const pack = [...(standing?.batteries ?? []), ...(standing?.findings ?? [])]
    .filter(({ position }) => position)
    .flatMap(each => each.test ?? []);
  return [test, ...pack].every(
    ({ batteryVerdict }) => batteryVerdict === 'good',
  )
    ? 'checkStarter'
    : 'fixBatteryFirst';
}

function chargingAdvice({ chargingVerdict, chargeV, nominalV }) {
  if (chargingVerdict !== 'low' && chargingVerdict !== 'high') {
    return chargingVerdict;
  }
  if (chargeV >= scaleVolts(OVERCHARGING_FROM, nominalV)) {
    return 'overcharging';
  }
  return chargeV < scaleVolts(NOT_CHARGING_BELOW, nominalV)
    ? 'notCharging'
    : 'outOfRange';
}

// Whoever dated a test by the tester's clock has vouched for that clock.
const doubtsClock = test =>
  !isSample(test) &&
  clockInDoubt(test) &&
  effectiveTime(test) !== Date.parse(test.testedAt);

// Names the sentences for a judged test with its `createdAt`. Advice never changes a verdict.
// With the `standing` of the test's visit, it allows for the battery's past and its peers.
export function advise(test, assetKind, standing) {
  const battery = standing?.batteries[positionOf(test) - 1];
  const wrongSetting = settingInDoubt(test);
  // A wrong 6/12 V setting explains a high voltage by itself.
  const raised = !wrongSetting && hasSurfaceCharge(test);
  const surfaceCharge = raised && !isStandby(assetKind);
  return {
    battery: BATTERY_ADVICE[test.batteryVerdict](test, {
      surfaceCharge,
      peersOnFloat: battery?.peers.onFloat,
      watched: battery?.status === 'watch' && battery.test.id === test.id,
    }),
    starting: startingAdvice(test, standing),
    charging: chargingAdvice(test),
    cautions: [
      wrongSetting && 'voltageSetting',
      // A failed battery's advice has this among its own steps.
      surfaceCharge && test.batteryVerdict !== 'replace' && 'surfaceCharge',
      doubtsClock(test) && 'testerClock',
    ].filter(Boolean),
    onFloat: raised && isStandby(assetKind),
    chargePct: wrongSetting ? null : stateOfCharge(test),
  };
}
