import { batteryStatusOf } from '../../../rules/standing/findings.js';
import { findingsOfTest, watchFindingOf } from '../../../rules/standing.js';
import { STATUS_TONES } from '../../look/tokens.js';
import {
  describeFinding,
  healthText,
  statusWord,
} from '../../present/findings.js';
import { describeTest } from '../../present/wording.js';

// `standing` is that of the round's visit, worked out once for all of its scans.
export const findingsOfScan = (test, standing) =>
  findingsOfTest(test).concat(watchFindingOf(test, standing) ?? []);

// A round has no Review, so each scan says all that Review would: its worst finding, then the rest in `lines`.
export function describeScan(test, { asset, standing }, words) {
  const { t } = words;
  const findings = findingsOfScan(test, standing);
  const status = findings[0]?.type ?? 'good';
  const [worst, ...others] = findings.map(finding =>
    describeFinding(finding, { asset, standing }, words),
  );
  const { cautions } = describeTest(test, { ...words, assetKind: asset.kind });
  const saysHealth = batteryStatusOf(test) === 'good' && status !== 'watch';
  return {
    status,
    tone: STATUS_TONES[status],
    word: statusWord(t, status),
    needsAttention: findings.length + cautions.length > 0,
    lines: [
      worst?.reading,
      saysHealth &&
        t('battery:healthFigure', { percent: healthText(test, words) }),
      ...others.map(({ word, reading }) =>
        t('rounds:alsoFound', { word, reading }),
      ),
      ...cautions.map(({ title }) => title),
    ].filter(Boolean),
  };
}
