import { positionOf } from '../../../../rules/history.js';
import { positionsText } from '../../../present/wording.js';
import { assetFacts, untestedText } from '../assetFacts.js';

const LISTED_VERDICTS = {
  replace: ['replace', 'bad_cell'],
  retest: ['charge_retest'],
};

function dueReason(t, format, standing) {
  const { stalestTime } = standing;
  return stalestTime === null
    ? (untestedText(t, standing) ?? t('fleet:work.neverTested'))
    : t('fleet:work.testedOn', { date: format.date(stalestTime) });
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
  return (
    positionsText(t, positions) ??
    t('fleet:work.several', { some: positions.length, all })
  );
}
