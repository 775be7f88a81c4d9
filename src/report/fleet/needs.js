import { rankOfStatus } from '../../../rules/standing/findings.js';
import { statusWord } from '../../present/findings.js';
import { batteriesText } from '../batteriesText.js';
import { joined, labelled } from '../labelled.js';
import { alike } from '../runs.js';

const MOST_IN_A_MAIL = 40;
const MOST_IN_A_TEXT = 5;

// What a message keeps of an asset's findings: one need for each type.
export const needsOf = (asset, findings) =>
  alike(findings, ({ type, declined }) => type + declined).map(same => ({
    asset,
    type: same[0].type,
    declined: same[0].declined,
    positions: same.flatMap(({ position }) => position ?? []),
  }));

// "Truck 14 · Battery 2 (Declined)". Where every battery needs the same, none is named.
function needText(t, { asset, positions, declined }) {
  const which =
    positions.length < asset.batteryCount && batteriesText(t, positions, asset);
  return joined([
    asset.name,
    which && `· ${which}`,
    declined && `(${t('standing:declined')})`,
  ]);
}

// [finding's word, its assets] for each type, worst first.
const byType = (t, needs, most) =>
  alike(needs, ({ type }) => type)
    .sort(([one], [other]) => rankOfStatus(one.type) - rankOfStatus(other.type))
    .map(same => [
      statusWord(t, same[0].type),
      [
        ...same.slice(0, most).map(need => needText(t, need)),
        same.length > most &&
          t('fleetReport:more', { count: same.length - most }),
      ].filter(Boolean),
    ]);

export const bulleted = (t, heading, items) =>
  items.length > 0
    ? [labelled(t, heading, '').trim(), ...items.map(item => `- ${item}`)]
    : [];

export const needParagraphs = (t, needs) =>
  byType(t, needs, MOST_IN_A_MAIL).map(([word, assets]) =>
    bulleted(t, word, assets),
  );

export const needLines = (t, needs) =>
  byType(t, needs, MOST_IN_A_TEXT).map(([word, assets]) =>
    labelled(t, word, assets.join('; ')),
  );
