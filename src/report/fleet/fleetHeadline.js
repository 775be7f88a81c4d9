import { CONDITIONS } from '../../../rules/overview/condition.js';
import { joined } from '../labelled.js';

const SIGNS = {
  failed: 'replace',
  check: 'check_setting',
  due: 'overdue',
  untested: 'untested',
  good: 'good',
  none: 'untested',
};

function figuresOf({ onTimePct, work, medianLife }, { t, format }) {
  const counted = (name, count) => ({
    value: format.integer(count),
    label: t(`fleetReport:figures.${name}`, { count }),
    none: count === 0,
  });
  return [
    onTimePct !== null && {
      value: format.percent(onTimePct),
      label: t('overview:onTime'),
    },
    ...Object.entries(work).map(([name, { length }]) => counted(name, length)),
    medianLife !== null && counted('life', medianLife),
  ].filter(Boolean);
}

// The worst that any asset needs, then what the others need.
export function fleetHeadline(overview, context) {
  const { assets, assetCount: total, span } = overview;
  const { t, format } = context;
  const [worst = 'none', ...others] = CONDITIONS.filter(
    name => assets[name].length > 0,
  );
  const also = others
    .filter(name => name !== 'good')
    .map(name => t(`fleetReport:also.${name}`, { count: assets[name].length }));
  return {
    sign: SIGNS[worst],
    title: t(`fleetReport:${total === 1 ? 'only' : 'headline'}.${worst}`, {
      count: assets[worst]?.length,
      total,
    }),
    text: joined([
      ...also,
      t('fleetReport:asOf', { date: format.longDate(span.asOf) }),
    ]),
    figures: figuresOf(overview, context),
  };
}
