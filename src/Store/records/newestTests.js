import { listsBy } from '../../../rules/support/listsBy.js';
import { memoizeIn } from '../../../rules/support/memoize.js';
import { savedAtOf, savedDayOf } from '../../sync/cache/testLines.js';
import { gather, lookUp, NONE } from './table.js';
import { testOf } from './testReader.js';

// With more candidates than this, walking back from the newest day soon finds enough.
const FEW_LINES = 5000;

// [day, lines] for each day on which a test was saved, newest first.
export const savedDays = memoizeIn(new WeakMap(), ({ bySavedDay }) =>
  gather(bySavedDay, days => [...days.keys()])
    .sort()
    .reverse()
    .map(day => [day, lookUp(bySavedDay, day)]),
);

export const newestLinesFirst = memoizeIn(new WeakMap(), lines =>
  lines
    .map(line => ({ line, createdAt: savedAtOf(line), id: line }))
    .sort(newestFirst)
    .map(({ line }) => line),
);

export function newestFirst(first, second) {
  if (first.createdAt === second.createdAt) {
    return first.id < second.id ? 1 : -1;
  }
  return first.createdAt < second.createdAt ? 1 : -1;
}

// The newest tests whose lines pass a filter, which has:
//   passes(line)
//   few: the only lines that can pass, or null when every line has to be tried
//   moreOn(lines), optionally: those of one day's lines that can pass besides
export function newestTests(index, { passes, few, moreOn }, limit, read) {
  const fewByDay = few?.length <= FEW_LINES && listsBy(few, savedDayOf);
  const candidatesOn = (day, lines) => {
    const more = moreOn?.(lines) ?? NONE;
    return fewByDay.get(day)?.concat(more) ?? more;
  };
  const found = new Set();
  const isEnough = line => {
    const test = passes(line) && testOf(index, line, read);
    return test && found.add(test).size >= limit;
  };
  savedDays(index.tests).some(entry => {
    const lines = fewByDay ? candidatesOn(entry[0], entry[1]) : entry[1];
    return (
      lines.length > 0 &&
      newestLinesFirst(fewByDay ? [...new Set(lines)] : lines).some(isEnough)
    );
  });
  return [...found];
}
