import {
  GOOD_HEALTH_PCT,
  scaleVolts,
  voltageLimits,
} from '../../rules/verdicts.js';

// The ends of each voltage gauge, for a 12 V battery.
const SPANS = { ocv: [9, 13.6], crankV: [7, 12], chargeV: [12, 16] };

// `zones` and `marker` are fractions of the bar's width. An untested value has no marker.
function geometry([min, max], boundaries, tones, value) {
  const place = at => Math.min(1, Math.max(0, (at - min) / (max - min)));
  const edges = [0, ...boundaries.map(place), 1];
  return {
    zones: tones.map((tone, index) => ({
      tone,
      from: edges[index],
      to: edges[index + 1],
    })),
    marker: value === null ? null : place(value),
  };
}

// Each reading against its limit: [{key, label, limit, value, zones, marker}].
export function gaugesOf(test, { t, format }) {
  const limits = voltageLimits(test.nominalV);
  const atLeast = volts =>
    t('battery:limits.atLeast', { volts: format.limit(volts) });

  function voltageGauge(key, limit, boundaries, tones) {
    const volts = test[key] ?? null;
    const span = SPANS[key].map(end => scaleVolts(end, test.nominalV));
    return {
      key,
      label: t(`battery:fields.${key}`),
      limit,
      value:
        volts === null ? t('battery:verdicts.not_tested') : format.volts(volts),
      ...geometry(span, boundaries, tones, volts),
    };
  }

  return [
    {
      key: 'measuredCca',
      label: t('battery:fields.measuredCca'),
      limit: t('battery:limits.ofRated', {
        percent: format.percent(GOOD_HEALTH_PCT),
      }),
      value: t('battery:cca', { cca: test.measuredCca }),
      ...geometry([0, 100], [GOOD_HEALTH_PCT], ['bad', 'good'], test.sohPct),
    },
    voltageGauge(
      'ocv',
      atLeast(limits.chargedFrom),
      [limits.badCellBelow, limits.chargedFrom],
      ['bad', 'warn', 'good'],
    ),
    voltageGauge(
      'crankV',
      atLeast(limits.crankingFrom),
      [limits.crankingFrom],
      ['bad', 'good'],
    ),
    voltageGauge(
      'chargeV',
      t('battery:limits.between', {
        from: format.limit(limits.chargingFrom),
        to: format.limit(limits.chargingTo),
      }),
      [limits.chargingFrom, limits.chargingTo],
      ['bad', 'good', 'bad'],
    ),
  ];
}
