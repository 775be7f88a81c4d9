// Prints the seeded year's figures. It is a program of its own, because a process has one time zone.
import { surveyFleet } from '../../src/report/fleet/survey.js';
import { selectFleetRecords } from '../../src/Store/files/fleetRecords.js';
import { overviewIn, stateWith } from './fleetState.js';
import { NOW as now, PERIODS, seededYear } from './seededYear.js';

const figuresOf = ({ assets, work, ...overview }) => ({
  assets: overview.assetCount,
  withFailure: assets.failed.length,
  onTime: assets.onTime.length,
  late: assets.late.length,
  tests: work.tests.length,
  failed: work.failed.length,
  replaced: work.replaced.length,
  lives: overview.lives.map(({ months }) => months).sort(),
  toOrder: Object.fromEntries(
    overview.orders.map(order => [order.rating, order.now.length]),
  ),
  authors: Object.fromEntries(
    overview.authors.map(({ id, ...rest }) => [id, rest]),
  ),
});

const { groups, assets, tests, members } = seededYear();
const state = stateWith({ groups, assets, tests, members });
const results = [];
for (const groupId of [null, groups[0].id]) {
  for (const period of PERIODS) {
    const subject = { groupId, period, now, contents: 'summary' };
    const survey = await surveyFleet(selectFleetRecords(state, subject), {});
    results.push({
      groupId,
      period,
      onScreen: figuresOf(await overviewIn(state, subject)),
      inReport: figuresOf(survey.overview),
      trend: survey.trend,
    });
  }
}
console.log(JSON.stringify(results));
