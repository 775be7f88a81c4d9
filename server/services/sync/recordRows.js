import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { assets, tests } from '../../db/schema/records.js';

const NEVER_READ = ['version', 'purgeAt', 'readingHash'];
const SET_ONCE = ['id', 'orgId', 'firstVersion'];

const quoted = field => `"${toSnakeCase(field)}"`;

function asRuleValue(field, { dataType }) {
  if (dataType === 'date') {
    return `to_char(${quoted(field)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  }
  // pg would give a bigint as text.
  return dataType === 'number' ? `${quoted(field)}::float8` : quoted(field);
}

// Reads and writes sets of records as rules/ takes them, with ISO times. PostgreSQL names and
// converts the fields, because mapping each one through Drizzle costs more than the query.
function rowsOf(table) {
  const columns = getTableColumns(table);
  const listOf = (leftOut, describe) =>
    sql.raw(
      Object.keys(columns)
        .filter(field => !leftOut.includes(field))
        .map(field => describe(field, columns[field]))
        .join(', '),
    );
  const fields = listOf(
    NEVER_READ,
    (field, column) => `${asRuleValue(field, column)} as "${field}"`,
  );
  const names = listOf([], quoted);
  const types = listOf([], (field, each) => `"${field}" ${each.getSQLType()}`);
  const replacements = listOf(
    SET_ONCE,
    field => `${quoted(field)} = excluded.${quoted(field)}`,
  );

  // Told of 250 values, PostgreSQL scans the table or stops to compile the query. The inner
  // select hides their number, and "offset 0" makes it look each one up in the index.
  const lookUp = ([field, values]) => sql`
    select found.*
    from unnest((select ${sql.param(values)}::${sql.raw(columns[field].getSQLType())}[])) as wanted,
      lateral (select ${fields} from ${table} where ${columns[field]} = wanted offset 0) as found`;

  return {
    async withVersions(tx, orgId, after, upTo) {
      const { rows } = await tx.execute(sql`
        select ${fields} from ${table}
        where org_id = ${orgId} and version > ${after} and version <= ${upTo}
        order by version`);
      return rows;
    },

    // The records in which any field of `wanted` has one of its listed values.
    async matching(tx, wanted) {
      const lookUps = Object.entries(wanted).map(lookUp);
      return (await tx.execute(sql.join(lookUps, sql` union `))).rows;
    },

    // Returns how many were written: a row that another organization holds is left alone.
    async write(tx, rows) {
      const { rowCount } = await tx.execute(sql`
        insert into ${table} (${names})
        select * from json_to_recordset(${JSON.stringify(rows)}) as given(${types})
        on conflict (id) do update set ${replacements}
        where ${table}.org_id = excluded.org_id`);
      return rowCount;
    },
  };
}

export const assetRows = rowsOf(assets);
export const testRows = rowsOf(tests);
