export const GOOD_HEALTH_PCT = 70;

const LIMITS_AT_12_V = {
  badCellBelow: 10,
  chargedFrom: 12.4,
  crankingFrom: 9.6,
  chargingFrom: 13.2,
  chargingTo: 14.8,
};

// Halving is exact in binary, so 9.6 / 2 equals a reading of 4.8.
export function scaleVolts(voltsAt12, nominalV) {
  return nominalV === 6 ? voltsAt12 / 2 : voltsAt12;
}

const LIMITS_AT_6_V = Object.fromEntries(
  Object.entries(LIMITS_AT_12_V).map(([name, volts]) => [
    name,
    scaleVolts(volts, 6),
  ]),
);

export function voltageLimits(nominalV) {
  return nominalV === 6 ? LIMITS_AT_6_V : LIMITS_AT_12_V;
}

// Whole-number arithmetic: Math.round(460 / 800 * 100) gives 57, not 58.
function stateOfHealth({ measuredCca, ratedCca }) {
  const rounded = Math.floor((200 * measuredCca + ratedCca) / (2 * ratedCca));
  return Math.min(100, rounded);
}

function judgeBattery(ocv, sohPct, limits) {
  if (ocv < limits.badCellBelow) {
    return 'bad_cell';
  }
  if (ocv < limits.chargedFrom) {
    return 'charge_retest';
  }
  return sohPct >= GOOD_HEALTH_PCT ? 'good' : 'replace';
}

function judgeStarting(crankV, limits) {
  if (crankV === null) {
    return 'not_tested';
  }
  return crankV >= limits.crankingFrom ? 'ok' : 'low';
}

function judgeCharging(chargeV, limits) {
  if (chargeV === null) {
    return 'not_tested';
  }
  if (chargeV < limits.chargingFrom) {
    return 'low';
  }
  return chargeV > limits.chargingTo ? 'high' : 'ok';
}

export function judge(reading) {
  const limits = voltageLimits(reading.nominalV);
  const sohPct = stateOfHealth(reading);
  return {
    sohPct,
    batteryVerdict: judgeBattery(reading.ocv, sohPct, limits),
    startingVerdict: judgeStarting(reading.crankV ?? null, limits),
    chargingVerdict: judgeCharging(reading.chargeV ?? null, limits),
  };
}

// These two describe the other kind of battery, so they are not halved.
const TOO_HIGH_FOR_6_V = 8;
const TYPICAL_OF_6_V = { from: 5.5, to: 7 };

// True when the voltage suggests that the tester's 6/12 V switch was set wrongly.
export function settingInDoubt({ nominalV, ocv }) {
  return nominalV === 6
    ? ocv > TOO_HIGH_FOR_6_V
    : ocv >= TYPICAL_OF_6_V.from && ocv <= TYPICAL_OF_6_V.to;
}
