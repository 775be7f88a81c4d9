import { weakMapMemoize } from '@reduxjs/toolkit';
import { listsBy } from '../../../rules/support/listsBy.js';
import { countsDiffer } from '../../../rules/standing/joins.js';
import { memoizeIn } from '../../../rules/support/memoize.js';
import { asOneTest, groupScans } from '../../../rules/standing/scans.js';
import { isLive } from '../../sync/rows.js';
import {
  assetKeyFor,
  idOf,
  savedAtOf,
  scanKeyOf,
  testedDayOf,
  unpackTest,
} from '../../sync/cache/testLines.js';
import { sameItems } from '../listSelector.js';
import { assetKeysOf, homeOf, homeOfKey, partsOf } from './assetIndex.js';
import { gather, listAt, lookUp, NONE } from './table.js';
import { linesNear } from './testIndex.js';

// Turns packed lines into tests as screens show them: on their asset, and with two scans of one code as one.

// Remembered beside the short list that holds the line, so that a test keeps its reference while others change.
const unpackOnce = weakMapMemoize((list, line) => unpackTest(line));
const moved = weakMapMemoize((row, assetId, addsOnly) => ({
  ...row,
  assetId,
  ...(addsOnly && { addsOnly }),
}));
const asOneTestOnce = weakMapMemoize(asOneTest);

function placeOnAsset(assets, row) {
  const home = homeOf(assets, row.movedFrom ?? row.assetId, row.sharedBy);
  if (!home || home.id === row.assetId) {
    return row;
  }
  const addsOnly =
    Boolean(row.sharedBy) && countsDiffer(lookUp(assets, row.assetId), home);
  return moved(row, home.id, addsOnly);
}

export const scanOf = ({ assets, tests }, line) =>
  placeOnAsset(assets, unpackOnce(linesNear(tests, idOf(line)), line));

// For work over the whole fleet, whose tests would not fit in memory together.
export const passingScanOf = ({ assets }, line) =>
  placeOnAsset(assets, unpackTest(line));

const byScanKey = memoizeIn(new WeakMap(), lines => listsBy(lines, scanKeyOf));

const repeatsIn = memoizeIn(new WeakMap(), lines => {
  const repeats = new Map();
  listsBy(lines, scanKeyOf).forEach(
    (alike, key) => alike.length > 1 && repeats.set(key, alike),
  );
  return repeats;
});

const testsByScanId = weakMapMemoize((index, lines) => {
  const scans = lines.map(line => scanOf(index, line)).filter(isLive);
  return new Map(
    groupScans(scans).flatMap(group => {
      const test = asOneTestOnce(...group);
      return group.map(({ id }) => [id, test]);
    }),
  );
});

function linesAlike({ tests }, line) {
  const ofDay = listAt(tests.byTestedDay, testedDayOf(line));
  return repeatsIn(ofDay).get(scanKeyOf(line));
}

// The test that this line is a scan of, or undefined if its code cannot be read.
export function testOf(index, line, read = scanOf) {
  const alike = linesAlike(index, line);
  const test = alike
    ? testsByScanId(index, alike).get(idOf(line))
    : read(index, line);
  return isLive(test) ? test : undefined;
}

// False for each scan of a test but the one that stands for it.
export const standsForTest = (index, line) =>
  !linesAlike(index, line) || testOf(index, line)?.id === idOf(line);

export const eachOnce = tests => [...new Set(tests)].filter(isLive);

const listsOfAsset = ({ assets, tests }, asset) =>
  assetKeysOf(assets, asset).map(key => listAt(tests.byAsset, key));

export const linesOfAsset = (index, asset) =>
  NONE.concat(...listsOfAsset(index, asset));

const unattachedLines = ({ tests }, { sharedBy }) =>
  listAt(tests.byAsset, assetKeyFor({ sharedBy }));

// A second scan is on this asset or on none, so most lines need no look at the rest of their day.
export function testsOfAsset(index, asset, read, savedFrom = '') {
  const unattached = byScanKey(unattachedLines(index, asset));
  const all = linesOfAsset(index, asset);
  const lines = savedFrom
    ? all.filter(line => savedAtOf(line) >= savedFrom)
    : all;
  const tests = [];
  listsBy(lines, scanKeyOf).forEach((alike, key) => {
    if (alike.length > 1 || unattached.has(key)) {
      tests.push(...eachOnce(alike.map(line => testOf(index, line, read))));
    } else {
      tests.push(read(index, alike[0]));
    }
  });
  return tests.filter(isLive);
}

const lastAnswers = weakMapMemoize(() => ({ inputs: NONE, tests: NONE }));

// Worked out again only when the asset's own records change, and the same list while its tests are.
export function rememberedTestsOf(index, asset, savedFrom) {
  const last = lastAnswers(asset, savedFrom);
  const inputs = [
    homeOf(index.assets, asset.id, asset.sharedBy),
    unattachedLines(index, asset),
    ...partsOf(index.assets, asset.id),
    ...listsOfAsset(index, asset),
  ];
  if (!sameItems(inputs, last.inputs)) {
    const tests = testsOfAsset(index, asset, scanOf, savedFrom);
    last.inputs = inputs;
    last.tests = sameItems(tests, last.tests) ? last.tests : tests;
  }
  return last.tests;
}

// A key ends in its asset's id, so both tables keep them in buckets of the same number.
const strayKeysIn = weakMapMemoize((lists, assets) =>
  [...lists.keys()].filter(
    key => !isLive(assets.get(key.slice(key.indexOf('\t') + 1))),
  ),
);

// The lines of tests that show "No asset": they name none, or one that is deleted or unknown.
export const linesWithNoAsset = ({ assets, tests }) =>
  gather(tests.byAsset, (lists, number) => strayKeysIn(lists, assets[number]))
    .filter(key => !homeOfKey(assets, key))
    .flatMap(key => listAt(tests.byAsset, key));
