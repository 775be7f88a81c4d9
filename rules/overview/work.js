import { ageInMonths, batteryIdentity } from '../batteries/batteryIdentity.js';
import { hasFailed } from '../standing/findings.js';
import {
  batteryLives,
  effectiveTime,
  positionOf,
  timeline,
  VISIT_GAP_MS,
} from '../standing/history.js';
import { isSample } from '../samples.js';
import { toStamp } from '../sync/stamps.js';

// No test happened after it was saved, so this is a quick way past the older ones.
export function savedSince(tests, time) {
  const stamp = toStamp(time);
  return tests.filter(test => test.createdAt >= stamp);
}

// What Overview keeps of one asset's tests in a span, oldest first:
// [{id, assetId, time, authorId, failed, replaced}]. Only a battery's first failure in the span is `failed`.
export function workIn(tests, { from, to }) {
  const failedPositions = new Set();
  return timeline(savedSince(tests, from).filter(test => !isSample(test)))
    .filter(({ time }) => time >= from && time < to)
    .map(({ test, time }) => {
      const position = positionOf(test);
      if (test.newBattery) {
        failedPositions.delete(position);
      }
      const failed = hasFailed(test) && !failedPositions.has(position);
      if (failed) {
        failedPositions.add(position);
      }
      return {
        id: test.id,
        assetId: test.assetId,
        time,
        authorId: test.sharedBy ?? test.authorId ?? '',
        failed,
        replaced: Boolean(test.newBattery),
      };
    });
}

// Nothing says that two tests of no asset are of one battery.
export const looseWorkIn = (tests, span) =>
  tests.flatMap(test => workIn([{ ...test, assetId: null }], span));

export const countVisits = work =>
  work.filter(
    ({ time }, index) =>
      index === 0 || time - work[index - 1].time > VISIT_GAP_MS,
  ).length;

// How long each battery that this work replaced had served, where its fitting date is known.
// Each {id, time, months} names the old battery's last test.
export function livesEndedBy(work, tests) {
  const fittings = work.filter(({ replaced }) => replaced);
  if (fittings.length === 0) {
    return [];
  }
  const ids = new Set(fittings.map(({ id }) => id));
  return batteryLives(tests).flatMap((life, index, lives) => {
    const next = lives[index + 1];
    if (next?.position !== life.position || !ids.has(next.tests[0].id)) {
      return [];
    }
    const time = effectiveTime(next.tests[0]);
    const months = ageInMonths(batteryIdentity(life.tests), time);
    return months === null ? [] : { id: life.tests.at(-1).id, time, months };
  });
}

// Each technician's or connection's share of the work, busiest first.
export function byAuthor(work) {
  const authors = new Map();
  work.forEach(({ authorId: id, assetId, failed, replaced }) => {
    if (!authors.has(id)) {
      authors.set(id, {
        id,
        tests: 0,
        failed: 0,
        replaced: 0,
        assetIds: new Set(),
      });
    }
    const author = authors.get(id);
    author.tests += 1;
    author.failed += failed ? 1 : 0;
    author.replaced += replaced ? 1 : 0;
    if (assetId) {
      author.assetIds.add(assetId);
    }
  });
  return [...authors.values()]
    .map(({ assetIds, ...author }) => ({ ...author, assets: assetIds.size }))
    .sort(
      (one, other) => other.tests - one.tests || (one.id < other.id ? -1 : 1),
    );
}
