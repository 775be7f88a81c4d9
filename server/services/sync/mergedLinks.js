import { sql } from 'drizzle-orm';

// Each asset that the organization has linked and its owner has merged, as {id, mergedInto}:
// once for every asset that it has become part of.
export async function findMergedLinks(tx, orgId) {
  const { rows } = await tx.execute(sql`
    with recursive merges(id, merged_into) as (
      select id, merged_into from assets
      where merged_into is not null
        and id = any(array(select unnest(linked_asset_ids) from assets where org_id = ${orgId}))
      union
      select merges.id, assets.merged_into
      from merges join assets on assets.id = merges.merged_into
      where assets.merged_into is not null
    )
    select id, merged_into as "mergedInto" from merges`);
  return rows;
}
