import { positionOf } from '../../../../rules/history.js';
import { assetFacts } from '../assetFacts.js';

const LISTED_VERDICTS = {
  replace: ['replace', 'bad_cell'],
  retest: ['charge_retest'],
};
const MOST_NAMED = 4;

function dueReason(t, format, { latest, stalestTime, lastTestedTime }) {
  if (stalestTime !== null) {
    return t('fleet:work.testedOn', { date: format.date(stalestTime) });
  }
  if (lastTestedTime === null) {
    return t('fleet:work.neverTested');
  }
  const some = latest.filter(test => !test).length;
  return t('fleet:work.untested', { some, all: latest.length });
}

// Why an asset is on a work list: which of its batteries, or since when.
export function workReason(t, format, { list, asset, standing }) {
  if (list === 'due') {
    return dueReason(t, format, standing);
  }
  const all = standing.latest.length;
  if (all === 1) {
    return assetFacts(t, asset)[0];
  }
  const positions = standing.latest
    .filter(test => LISTED_VERDICTS[list].includes(test?.batteryVerdict))
    .map(positionOf);
  return positions.length > MOST_NAMED
    ? t('fleet:work.several', { some: positions.length, all })
    : t('fleet:work.positions', {
        count: positions.length,
        positions: positions.join(', '),
      });
}
