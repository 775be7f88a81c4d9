import { sql } from 'drizzle-orm';
import { hasFailed } from '../../../rules/standing/findings.js';
import { groupScans } from '../../../rules/standing/scans.js';
import { isLiveIn } from '../../db/conditions.js';
import { assets, testerMinute, tests } from '../../db/schema/records.js';
import { recordRows } from '../sync/recordRows.js';
import { readable } from './histories.js';

const VERSIONS_AT_ONCE = 5000;

// Leaves out each scan that is a second one of another test.
async function eachOnce(db, orgId, scans) {
  const alike = await recordRows.tests.lookUp(
    db,
    testerMinute(tests.rawCode),
    [...new Set(scans.map(({ testedAt }) => testedAt.slice(0, 16)))],
    isLiveIn(tests, orgId),
  );
  const firstIds = new Set(groupScans(readable(alike)).map(([{ id }]) => id));
  return scans.filter(({ id }) => firstIds.has(id));
}

// An organization's failed tests that show "No asset", saved from this time on.
export async function* looseFailuresOf(db, { id: orgId, version }, from) {
  for (let after = 0; after < version; after += VERSIONS_AT_ONCE) {
    const records = await recordRows.tests.where(
      db,
      sql`${isLiveIn(tests, orgId)} and created_at >= ${new Date(from)}
        and version > ${after} and version <= ${after + VERSIONS_AT_ONCE}
        and not exists (select from ${assets} where ${assets.id} = ${tests.assetId} and ${isLiveIn(assets, orgId)})`,
    );
    const failed = readable(records).filter(hasFailed);
    if (failed.length > 0) {
      yield* await eachOnce(db, orgId, failed);
    }
  }
}
