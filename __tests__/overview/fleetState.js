import { spanOf } from '../../rules/overview/periods.js';
import { REPORT_KINDS } from '../../src/components/reports/reportKinds.js';
import { recordsChanged, summingWentOn } from '../../src/Store/actions.js';
import { loadOverview, selectFleetState } from '../../src/Store/overview.js';
import { recordsReducer } from '../../src/Store/records/reducer.js';
import { toRow } from '../../src/sync/rows.js';
import { packTest } from '../../src/sync/cache/testLines.js';
import { buildTest } from '../../test/records.js';
import { ISSUER, settingsFor } from '../report/subjects.js';

export const DECEMBER = { first: '2026-12-01', last: '2026-12-31' };
export const NOW = new Date('2027-01-08T12:00').getTime();

// Periods are cut in this process's time zone, so their dates are worded in it too.
export function localSettings(locale, paper) {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return settingsFor(locale, { paper, timeZone });
}

// The state of a phone that has pulled these records.
export function stateWith({ groups = [], assets, tests, ...session }) {
  const rowsOf = (kind, list) => list.map(each => toRow(kind, each, 'synced'));
  let records = recordsReducer(
    undefined,
    recordsChanged({
      opens: true,
      groups: rowsOf('groups', groups),
      assets: rowsOf('assets', assets),
      tests: rowsOf('tests', tests).map(packTest),
    }),
  );
  while (records.summaries.missing.length > 0) {
    records = recordsReducer(records, summingWentOn());
  }
  const { members, connections, ...organization } = ISSUER;
  return {
    records,
    session: { organization, members, connections, ...session },
  };
}

export const overviewIn = (state, { groupId = null, period, now }) =>
  loadOverview(selectFleetState(state), { groupId, span: spanOf(period, now) });

export function reportIn(state, kind, subject, settings = localSettings()) {
  const { select, build } = REPORT_KINDS[kind];
  return build(select(state, subject), settings);
}

// A test at a local time such as '2026-12-31T23:30', of a 1,000 CCA battery at `pct` health.
export const testAt = (time, asset, pct, { reading, ...fields } = {}) =>
  buildTest({
    assetId: asset?.id,
    authorId: ISSUER.members[0].id,
    createdAt: new Date(
      time.includes('T') ? time : `${time}T12:00`,
    ).toISOString(),
    datedBy: 'phone',
    reading: { ratedCca: 1000, measuredCca: 10 * pct, ...reading },
    ...fields,
  });
