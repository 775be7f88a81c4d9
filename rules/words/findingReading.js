import { effectiveTime } from '../standing/history.js';

function watchReading({ test, reasons }, battery, { t, format }) {
  const { previous, change, peers } = battery;
  const values = {
    falling: () => ({
      count: -change,
      date: format.date(effectiveTime(previous)),
    }),
    weak: () => ({ median: format.percent(peers.medianPct) }),
    voltage: () => ({
      median: format.volts(peers.medianV),
      context: peers.onFloat ? 'float' : undefined,
    }),
  };
  // A fall explains why it is weaker than the others.
  return reasons
    .filter(reason => reason !== 'weak' || !reasons.includes('falling'))
    .map(reason =>
      t(`standing:reading.${reason}`, {
        percent: format.percent(test.sohPct),
        volts: format.volts(test.ocv),
        ...values[reason](),
      }),
    )
    .join(' · ');
}

// What was measured, such as "448 of 700 CCA, 64%".
export function readingText(finding, standing, { t, format }) {
  const { type, position, test } = finding;
  if (type === 'watch') {
    return watchReading(finding, standing.batteries[position - 1], {
      t,
      format,
    });
  }
  return t(
    `standing:reading.${type}`,
    test && {
      percent: format.percent(test.sohPct),
      measured: format.integer(test.measuredCca),
      rated: format.integer(test.ratedCca),
      nominal: test.nominalV,
      volts: format.volts(test.ocv),
      cranking: format.volts(test.crankV),
      charging: format.volts(test.chargeV),
      date: format.date(effectiveTime(test)),
    },
  );
}
