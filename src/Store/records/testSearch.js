import { listsBy } from '../../../rules/support/listsBy.js';
import { memoizeIn } from '../../../rules/support/memoize.js';
import {
  reportNumber,
  reportNumberIn,
} from '../../../rules/codes/reportCode.js';
import {
  compact,
  searchTextOfTest,
  matchersFor,
  SHORTEST_CODE_PART,
  wordsOfQuery,
} from '../../../rules/search.js';
import {
  assetKeyOf,
  idOf,
  isTombstone,
  searchedOf,
} from '../../sync/cache/testLines.js';
import { homeOfKey } from './assetIndex.js';
import { descriptionOf, matchesIn } from './assetSearch.js';
import { gather, NONE } from './table.js';
import { linesNear } from './testIndex.js';
import { linesOfAsset } from './testReader.js';

// With more matching tests than this, the newest days soon have enough.
const FEW_MATCHES = 1000;
const FIELD_NAMES = /"\w+":/g;
const describeSearched = json => searchTextOfTest(json ? JSON.parse(json) : {});

// What people typed on one day's tests. `text` has all of it, so that most days are ruled out at a glance.
const typedOn = memoizeIn(new WeakMap(), lines => {
  const byJson = listsBy(lines, searchedOf);
  byJson.delete('');
  // A zero before each field lets a UPC-A be found as its EAN-13.
  const text = compact([...byJson.keys()].join().replace(FIELD_NAMES, '0'));
  return { text, byJson };
});

const describedOn = memoizeIn(new WeakMap(), lines =>
  [...typedOn(lines).byJson].map(([json, alike]) => ({
    ...describeSearched(json),
    lines: alike,
  })),
);

// The lines of one day whose own fields have any of the words.
function linesWithAny(matchers, lines) {
  const { text } = typedOn(lines);
  const isInText = spelling => text.includes(spelling);
  const likely = matchers.filter(({ spellings }) => spellings.some(isInText));
  return likely.length === 0
    ? NONE
    : describedOn(lines)
        .filter(description => likely.some(({ isIn }) => isIn(description)))
        .flatMap(description => description.lines);
}

// Each word may be in the test's own fields or in its asset's.
function lineMatcher({ assets, groups }, matchers) {
  const lackedBy = memoizeIn(new Map(), key => {
    const asset = homeOfKey(assets, key);
    const description = asset && descriptionOf(asset, groups);
    return asset ? matchers.filter(({ isIn }) => !isIn(description)) : matchers;
  });
  const describe = memoizeIn(new Map(), describeSearched);
  return line =>
    lackedBy(assetKeyOf(line)).every(({ isIn }) =>
      isIn(describe(searchedOf(line))),
    );
}

// The lines of the assets that have every word, or null as soon as they prove to be many.
function fewLinesOfAssets(index, matchers) {
  let lines = NONE;
  for (const bucket of index.assets) {
    for (const asset of matchesIn(bucket, index.groups, matchers)) {
      lines = lines.concat(linesOfAsset(index, asset));
      if (lines.length > FEW_MATCHES) {
        return null;
      }
    }
  }
  return lines;
}

// These two give a filter, as newestTests.js describes it.
export function withWords(index, words) {
  const matchers = matchersFor(words);
  return {
    passes: lineMatcher(index, matchers),
    few: fewLinesOfAssets(index, matchers),
    moreOn: lines => linesWithAny(matchers, lines),
  };
}

export function withReportNumber(index, query) {
  const number = reportNumberIn(query);
  const passes = line => reportNumber({ id: idOf(line) }) === number;
  const near = number ? linesNear(index.tests, number.toLowerCase()) : NONE;
  return {
    passes,
    few: near.filter(line => !isTombstone(line) && passes(line)),
  };
}

// The ids of the assets that match by their own fields, or with the help of one of their tests.
export function matchingAssetIds(index, query) {
  const words = wordsOfQuery(query);
  if (words.length === 0) {
    return new Set();
  }
  const matchers = matchersFor(words);
  // A letter or two is in nearly every note.
  const telling = matchers.filter(
    (_, at) => words[at].length >= SHORTEST_CODE_PART,
  );
  const byTests = gather(
    telling.length > 0 ? index.tests.bySavedDay : NONE,
    days => [...days.values()].flatMap(lines => linesWithAny(telling, lines)),
  )
    .filter(lineMatcher(index, matchers))
    .concat(withReportNumber(index, query).few)
    .map(line => homeOfKey(index.assets, assetKeyOf(line)));
  const byFields = gather(index.assets, bucket =>
    matchesIn(bucket, index.groups, matchers),
  );
  return new Set(byFields.concat(byTests).map(asset => asset?.id));
}
