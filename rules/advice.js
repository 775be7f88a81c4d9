import { isStandby } from './assetKinds.js';
import { clockInDoubt } from './history.js';
import { isSample } from './samples.js';
import { hasSurfaceCharge, stateOfCharge } from './stateOfCharge.js';
import { scaleVolts, settingInDoubt } from './verdicts.js';

const AGEING_BELOW_PCT = 80;
const AGM_TOP_UP_BELOW = 12.6;
const SHORTED_CELL_UP_TO = 10.8;

function batteryAdvice({ batteryVerdict, batteryType, sohPct, ocv, nominalV }) {
  if (batteryVerdict === 'good') {
    const needsTopUp =
      batteryType === 'agm' && ocv < scaleVolts(AGM_TOP_UP_BELOW, nominalV);
    return [
      'good',
      sohPct < AGEING_BELOW_PCT && 'ageing',
      needsTopUp && 'topUp',
    ].filter(Boolean);
  }
  if (batteryVerdict === 'charge_retest') {
    return ocv <= scaleVolts(SHORTED_CELL_UP_TO, nominalV)
      ? ['tooFlat', 'chargeRetest', 'shortedCell']
      : ['tooFlat', 'chargeRetest'];
  }
  return batteryVerdict === 'replace'
    ? ['weak', 'confirmAndReplace']
    : ['badCell', 'doNotCharge'];
}

function startingAdvice({ startingVerdict, batteryVerdict }) {
  if (startingVerdict !== 'low') {
    return startingVerdict;
  }
  return batteryVerdict === 'good' ? 'checkStarter' : 'fixBatteryFirst';
}

function chargingAdvice({ chargingVerdict }) {
  const outOfRange = chargingVerdict === 'low' || chargingVerdict === 'high';
  return outOfRange ? 'outOfRange' : chargingVerdict;
}

// A wrong 6/12 V setting explains a high voltage by itself, so it hides the surface-charge caution.
function voltageCaution(test, assetKind) {
  if (settingInDoubt(test)) {
    return 'voltageSetting';
  }
  if (hasSurfaceCharge(test)) {
    return isStandby(assetKind) ? 'floatCharge' : 'surfaceCharge';
  }
  return null;
}

// Names the sentences for a judged test with its `createdAt`. Advice never changes a verdict.
export function advise(test, assetKind) {
  return {
    battery: batteryAdvice(test),
    starting: startingAdvice(test),
    charging: chargingAdvice(test),
    cautions: [
      voltageCaution(test, assetKind),
      !isSample(test) && clockInDoubt(test) && 'testerClock',
    ].filter(Boolean),
    chargePct: settingInDoubt(test) ? null : stateOfCharge(test),
  };
}
