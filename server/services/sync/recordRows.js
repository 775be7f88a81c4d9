import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { byKind, KINDS } from '../../../rules/records/kinds.js';
import { SHARED_PARTS } from '../../../rules/sync/views.js';
import { ledgerEntries } from '../../db/schema/ledger.js';
import * as schema from '../../db/schema/records.js';

const SET_ONCE = ['id', 'orgId', 'firstVersion'];

const quoted = field => `"${toSnakeCase(field)}"`;

// The text of a field in a JSON object, with a comma before it. It is null where the field is.
function asJsonPair(field, { dataType, columnType }) {
  const column = quoted(field);
  if (dataType === 'date') {
    return `',"${field}":"' || to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS') || 'Z"'`;
  }
  return columnType === 'PgUUID'
    ? `',"${field}":"' || ${column}::text || '"'`
    : `',"${field}":' || to_json(${column})::text`;
}

// What a shared record takes from its ledger entry.
const FROM_ENTRY = ['assetId', 'withdrawnAt'];
const ENTRY_JSON = sql.raw(
  FROM_ENTRY.map(field => asJsonPair(field, ledgerEntries[field])).join(', '),
);

// Gives the records that each query finds, in one round trip.
async function readEach(tx, queries) {
  const lists = queries.map(
    (query, at) =>
      sql`(select string_agg(found.text, ',') from (${query}) as found) as ${sql.identifier(`list${at}`)}`,
  );
  const { rows } = await tx.execute(sql`select ${sql.join(lists, sql`, `)}`);
  return Object.values(rows[0]).map(text => JSON.parse(`[${text ?? ''}]`));
}

const read = async (tx, query) => (await readEach(tx, [query]))[0];

// Reads and writes sets of records as rules/ takes them: with ISO times, and without nulls. They
// travel as JSON, because mapping each field through Drizzle costs more than the query. That is
// joined as text, since PostgreSQL's own JSON spends most of its time on the nulls.
function rowsOf(kind) {
  const table = schema[kind];
  const columns = getTableColumns(table);
  const listOf = (leftOut, describe) =>
    sql.raw(
      Object.keys(columns)
        .filter(field => !leftOut.includes(field))
        .map(field => describe(field, columns[field]))
        .join(', '),
    );
  const jsonWithout = leftOut =>
    sql`'{"id":"', id, '"', ${listOf(['id', ...leftOut], asJsonPair)}`;
  const asJson = sql`concat(${jsonWithout(['version'])}, '}') as text`;
  const sharedJson = jsonWithout(
    Object.keys(columns).filter(
      field =>
        FROM_ENTRY.includes(field) || !SHARED_PARTS[kind].includes(field),
    ),
  );
  const names = listOf([], quoted);
  const types = listOf([], (field, each) => `"${field}" ${each.getSQLType()}`);
  const replacements = listOf(
    SET_ONCE,
    field => `${quoted(field)} = excluded.${quoted(field)}`,
  );

  const meeting = condition =>
    sql`select ${asJson} from ${table} where ${condition} order by version`;

  return {
    table,
    meeting,

    where: (tx, condition) => read(tx, meeting(condition)),

    // The records in which `key`, which has an index, has one of the values. Told of 250 values,
    // PostgreSQL scans the table or stops to compile the query. The inner select hides their
    // number, and "offset 0" makes it look each one up.
    lookUp: (tx, key, values, condition = sql`true`) =>
      read(
        tx,
        sql`
        select each.*
        from unnest((select ${sql.param(values)}::${sql.raw(key.getSQLType?.() ?? 'text')}[])) as wanted,
          lateral (select ${asJson} from ${table} where ${key} = wanted and ${condition} offset 0) as each`,
      ),

    // The shared parts of the records whose ledger entries meet the condition.
    inLedger: (tx, condition) =>
      read(
        tx,
        sql`
        select concat(each.text, ${ENTRY_JSON}, '}') as text
        from ${ledgerEntries},
          lateral (select concat(${sharedJson}) as text from ${table} where id = record_id offset 0) as each
        where ${ledgerEntries.kind} = ${kind} and ${condition} order by place`,
      ),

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

export const recordRows = byKind(rowsOf);

// Each kind's records that meet the condition, in the order of their versions.
export async function recordsWhere(tx, condition) {
  const queries = KINDS.map(kind => recordRows[kind].meeting(condition));
  const lists = await readEach(tx, queries);
  return byKind(kind => lists[KINDS.indexOf(kind)]);
}
