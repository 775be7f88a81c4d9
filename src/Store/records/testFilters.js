import { positionOf } from '../../../rules/standing/history.js';
import { memoizeIn } from '../../../rules/support/memoize.js';
import { wordsOf, wordsOfQuery } from '../../../rules/search.js';
import en from '../../locales/en/battery.js';
import es from '../../locales/es/battery.js';
import fr from '../../locales/fr/battery.js';
import {
  assetKeyOf,
  idOf,
  isTombstone,
  isWaiting,
  unpackTest,
} from '../../sync/cache/testLines.js';
import { assetsInGroup, homeOfKey } from './assetIndex.js';
import { gather, NONE } from './table.js';
import { lineWithId } from './testIndex.js';
import { linesOfAsset, linesWithNoAsset } from './testReader.js';
import { withReportNumber, withWords } from './testSearch.js';

// Filters for newestTests().

const LARGE_GROUP = 1000;

export const narrowed = (filter, passes) => ({
  ...filter,
  passes: line => filter.passes(line) && passes(line),
});

// Tests with no asset, those that wait to be sent and the one just saved show under every group.
export function showsInGroup({ assets }, groupId, justSavedId) {
  const isOfGroup = memoizeIn(new Map(), key => {
    const asset = homeOfKey(assets, key);
    return !asset || asset.groupId === groupId;
  });
  return line =>
    isOfGroup(assetKeyOf(line)) ||
    isWaiting(line) ||
    idOf(line) === justSavedId;
}

// Those same lines, or null for a group so large that the newest days are sure to have enough.
export function fewLinesOfGroup(index, groupId, justSavedId) {
  const assets = assetsInGroup(index.assets, groupId);
  if (assets.length > LARGE_GROUP) {
    return null;
  }
  return gather(index.tests.waiting, lists => [...lists.values()].flat())
    .concat((justSavedId && lineWithId(index.tests, justSavedId)) ?? NONE)
    .filter(line => !isTombstone(line))
    .concat(
      linesWithNoAsset(index),
      ...assets.map(asset => linesOfAsset(index, asset)),
    );
}

const withNoAsset = index => ({
  passes: line => !homeOfKey(index.assets, assetKeyOf(line)),
  few: linesWithNoAsset(index),
});

// A row's title is "No asset", or such as "Truck 7 · Battery 2", in the phone's language.
const inEachLanguage = key =>
  [en, es, fr].map(words =>
    wordsOf(words[key].replace(/{{.*}}/, '')).join(' '),
  );
const NO_ASSET = inEachLanguage('noAsset');
const BATTERY = inEachLanguage('position');

function withTitle(index, words) {
  if (NO_ASSET.includes(words.join(' '))) {
    return [withNoAsset(index)];
  }
  const at = words.findLastIndex(
    (word, place) => BATTERY.includes(word) && Number(words[place + 1]) > 0,
  );
  if (at < 1) {
    return NONE;
  }
  const others = [...words.slice(0, at), ...words.slice(at + 2)];
  const isOfBattery = line =>
    positionOf(unpackTest(line)) === Number(words[at + 1]);
  return [narrowed(withWords(index, others), isOfBattery)];
}

// A test matches a query when it passes any of these. A query with no letter or digit has none.
export function filtersFor(index, query) {
  const words = wordsOfQuery(query);
  return words.length === 0
    ? NONE
    : [
        withWords(index, words),
        withReportNumber(index, query),
        ...withTitle(index, words),
      ].filter(({ few, moreOn }) => moreOn || few?.length !== 0);
}
