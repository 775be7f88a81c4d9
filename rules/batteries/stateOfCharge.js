import { scaleVolts } from '../verdicts.js';

const STEP_PCT = 25;
const ROUND_TO_PCT = 5;

// Resting voltage of a 12 V battery at 0, 25, 50, 75 and 100% charge.
const RESTING_VOLTS = {
  flooded: [11.6, 12.0, 12.2, 12.4, 12.6],
  agm: [11.8, 12.0, 12.3, 12.6, 12.8],
};
const SURFACE_CHARGE_ABOVE = { flooded: 12.9, agm: 13.2 };

export function hasSurfaceCharge({ ocv, batteryType, nominalV }) {
  return ocv > scaleVolts(SURFACE_CHARGE_ABOVE[batteryType], nominalV);
}

// Approximate, and null under surface charge, when voltage says nothing about charge.
export function stateOfCharge(reading) {
  if (hasSurfaceCharge(reading)) {
    return null;
  }
  const steps = RESTING_VOLTS[reading.batteryType].map(volts =>
    scaleVolts(volts, reading.nominalV),
  );
  const above = steps.findIndex(volts => reading.ocv < volts);
  if (above <= 0) {
    return above === 0 ? 0 : 100;
  }
  const [from, to, at] = [steps[above - 1], steps[above], reading.ocv].map(
    volts => Math.round(volts * 100),
  );
  const percent =
    STEP_PCT * (above - 1) + (STEP_PCT * (at - from)) / (to - from);
  return Math.round(percent / ROUND_TO_PCT) * ROUND_TO_PCT;
}
