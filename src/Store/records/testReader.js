import { weakMapMemoize } from '@reduxjs/toolkit';
import { memoizeIn } from '../../../rules/memoize.js';
import { asOneTest, groupScans } from '../../../rules/scans.js';
import { isLive } from '../../sync/rows.js';
import {
  assetKeyFor,
  idOf,
  scanKeyOf,
  testedDayOf,
  unpackTest,
} from '../../sync/testLines.js';
import { sameItems } from '../listSelector.js';
import { assetKeysOf, homeOf, homeOfKey } from './assetIndex.js';
import { gather, listAt, listsBy, lookUp, NONE } from './table.js';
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
  const countsDiffer =
    Boolean(row.sharedBy) &&
    lookUp(assets, row.assetId).batteryCount !== home.batteryCount;
  return moved(row, home.id, countsDiffer);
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

export const linesOfAsset = ({ assets, tests }, asset) =>
  NONE.concat(
    ...assetKeysOf(assets, asset).map(key => listAt(tests.byAsset, key)),
  );

// A second scan is on this asset or on none, so most lines need no look at the rest of their day.
export function testsOfAsset(index, asset, read = scanOf) {
  const unattached = byScanKey(
    listAt(index.tests.byAsset, assetKeyFor({ sharedBy: asset.sharedBy })),
  );
  const tests = [];
  listsBy(linesOfAsset(index, asset), scanKeyOf).forEach((alike, key) => {
    if (alike.length > 1 || unattached.has(key)) {
      tests.push(...eachOnce(alike.map(line => testOf(index, line, read))));
    } else {
      tests.push(read(index, alike[0]));
    }
  });
  return tests.filter(isLive);
}

const lastTestsOf = new WeakMap();

// The list keeps its reference while its tests do, so that a standing is not worked out again.
export const rememberedTestsOf = weakMapMemoize((index, asset) => {
  const tests = testsOfAsset(index, asset);
  const last = lastTestsOf.get(asset);
  if (!last || !sameItems(last, tests)) {
    lastTestsOf.set(asset, tests);
  }
  return lastTestsOf.get(asset);
});

// A key ends in its asset's id, so both tables keep them in buckets of the same number.
const strayKeysIn = weakMapMemoize((lists, assets) =>
  [...lists.keys()].filter(key => !isLive(assets.get(key.split('\t')[1]))),
);

// The lines of tests that show "No asset": they name none, or one that is deleted or unknown.
export const linesWithNoAsset = ({ assets, tests }) =>
  gather(tests.byAsset, (lists, number) => strayKeysIn(lists, assets[number]))
    .filter(key => !homeOfKey(assets, key))
    .flatMap(key => listAt(tests.byAsset, key));
