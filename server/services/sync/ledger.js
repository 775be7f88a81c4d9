// Keeps each ledger equal to recordsInScope (rules/sync/sharing.js). It needs the owner's lock.
import { sql } from 'drizzle-orm';
import { groupIdsOf } from '../../../rules/accounts/shares.js';
import { SHARED_KINDS, windowsOn } from '../../../rules/sync/sharing.js';

// The inner select hides how many ids there are, or PostgreSQL would scan whole tables for them.
const listed = ids => sql`select unnest((select ${sql.param(ids)}::uuid[]))`;

// "offset 0" makes it look each id up.
const rowsWhere = (table, column, ids) => sql`
  select each.* from (${ids}) as wanted(id),
    lateral (select * from ${sql.raw(table)} where ${sql.raw(column)} = wanted.id offset 0) as each`;

const IS_SHAREABLE_TEST = sql`
  test.deleted_at is null
  and test.first_version > windows."acceptedVersion" and test.created_at >= windows."acceptedAt"`;

const IS_COVERED = sql`(windows.shares_all or asset.group_id = any(windows.group_ids))`;

// Each gives the entries that some of the organization's records should have.
const ENTRIES_IN_SCOPE = {
  assets: sql`
    select windows."connectionId", asset.id, asset.version, null::uuid
    from candidates as asset
    join windows on asset.deleted_at is null and ${IS_COVERED},
    lateral (
      select from (select * from tests where asset_id = asset.id offset 0) as test
      where test.org_id = asset.org_id and ${IS_SHAREABLE_TEST} limit 1
    ) as tested`,
  tests: sql`
    select windows."connectionId", test.id, test.version, asset.id
    from candidates as test
    left join lateral (select * from assets where id = test.asset_id offset 0) as asset
      on asset.org_id = test.org_id and asset.deleted_at is null
    join windows on ${IS_SHAREABLE_TEST} and ${IS_COVERED}`,
};

// `records` selects the rows to look at, and `entries` those that these have in the ledgers.
const enterDifferences = (
  tx,
  kind,
  { orgId, windows, now, records, entries },
) =>
  tx.execute(sql`
    with windows as materialized (
      select given.*, share = '"all"' as shares_all,
        array(
          select id from groups
          where id = any(array(select jsonb_array_elements_text(share -> 'groupIds')::uuid))
            and deleted_at is null
        ) as group_ids,
        (
          select coalesce(max(place), 0) from ledger_entries
          where connection_id = given."connectionId" and org_id = ${orgId}
        ) as last_place
      from unnest(${sql.param(windows.map(each => JSON.stringify(each)))}::jsonb[]) as each,
        jsonb_to_record(each) as given("connectionId" uuid, share jsonb, "acceptedVersion" bigint, "acceptedAt" timestamptz)
    ),
    candidates as (select * from (${records}) as found where org_id = ${orgId}),
    wanted(connection_id, record_id, version, asset_id) as (${ENTRIES_IN_SCOPE[kind]}),
    held as (
      select * from (${entries}) as found
      where kind = ${kind} and org_id = ${orgId} and withdrawn_at is null
        and connection_id in (select "connectionId" from windows)
    )
    insert into ledger_entries (record_id, connection_id, kind, org_id, place, version, asset_id, withdrawn_at)
    select record_id, connection_id, ${kind}::text, ${orgId}::uuid,
      last_place + row_number() over (partition by connection_id order by wanted.version, held.version),
      wanted.version, wanted.asset_id,
      case when wanted.version is null then ${now}::timestamptz end
    from wanted
    full join held using (connection_id, record_id)
    join windows on "connectionId" = connection_id
    where (wanted.version, wanted.asset_id) is distinct from (held.version, held.asset_id)
    on conflict (record_id, connection_id, kind) do update
    set place = excluded.place, version = excluded.version,
      asset_id = excluded.asset_id, withdrawn_at = excluded.withdrawn_at`);

// Looks at every record, as after a change of share.
export async function reviseLedger(tx, { orgId, window, now }) {
  for (const kind of SHARED_KINDS) {
    // A test's version is never below its first.
    const after = kind === 'tests' ? window.acceptedVersion : 0;
    await enterDifferences(tx, kind, {
      orgId,
      windows: [window],
      now,
      records: sql`select * from ${sql.raw(kind)} where version > ${after}`,
      entries: sql`select * from ledger_entries where connection_id = ${window.connectionId}`,
    });
  }
}

// The ids of the records whose entries these writes may change.
function idsTouchedBy({ assets, tests }) {
  const assetIds = listed(assets.map(({ id }) => id));
  const testIds = listed(tests.map(({ id }) => id));
  return {
    assets: sql`
      ${assetIds} union ${listed(tests.flatMap(test => test.assetId ?? []))}
      union select asset_id from (${rowsWhere('ledger_entries', 'record_id', testIds)}) as former`,
    tests: sql`
      ${testIds} union select id from (${rowsWhere('tests', 'asset_id', assetIds)}) as theirs`,
  };
}

// Follows the writes of a plan, once they are stored.
export async function updateLedgers(tx, { orgId, connections, now }, writes) {
  const groupIds = new Set(writes.groups.map(({ id }) => id));
  const windows = [];
  for (const window of windowsOn(orgId, connections)) {
    if (groupIdsOf(window.share).some(id => groupIds.has(id))) {
      await reviseLedger(tx, { orgId, window, now });
    } else if (window.share && window.share !== 'none') {
      windows.push(window);
    }
  }
  if (
    windows.length === 0 ||
    SHARED_KINDS.every(kind => !writes[kind].length)
  ) {
    return;
  }
  const ids = idsTouchedBy(writes);
  for (const kind of SHARED_KINDS) {
    await enterDifferences(tx, kind, {
      orgId,
      windows,
      now,
      records: rowsWhere(kind, 'id', ids[kind]),
      entries: rowsWhere('ledger_entries', 'record_id', ids[kind]),
    });
  }
}
