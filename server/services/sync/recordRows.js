import { eq, getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

const BOOKKEEPING = ['version', 'purgeAt', 'readingHash'];
const SET_ONCE = ['id', 'orgId', 'firstVersion'];

// One array parameter, where inArray() would bind one for each value.
export const isAnyOf = (column, values) =>
  sql`${column} = any(${sql.param(values)})`;

const asRuleValue = column =>
  column.dataType === 'date'
    ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`${column}`;

// Records as rules/ takes them, with ISO times. PostgreSQL names and formats the fields,
// because Drizzle's mapping of rows would cost more than the query.
export async function readRecords(tx, table, condition, order = table.version) {
  const fields = Object.entries(getTableColumns(table))
    .filter(([name]) => !BOOKKEEPING.includes(name))
    .map(([name, column]) => [name, asRuleValue(column).as(name)]);
  const query = tx
    .select(Object.fromEntries(fields))
    .from(table)
    .where(condition)
    .orderBy(order);
  return (await tx.execute(query)).rows;
}

// Writes the rows as one set, from one JSON parameter. Returns how many were written:
// a row that another organization holds is left alone.
export async function writeRows(tx, table, rows) {
  const columns = Object.entries(getTableColumns(table));
  const shape = columns.map(([name, each]) => `"${name}" ${each.getSQLType()}`);
  const replaced = columns
    .filter(([name]) => !SET_ONCE.includes(name))
    .map(([name]) => [name, sql.raw(`excluded."${toSnakeCase(name)}"`)]);
  const { rowCount } = await tx
    .insert(table)
    .select(
      sql`select * from json_to_recordset(${JSON.stringify(rows)}) as given(${sql.raw(shape.join())})`,
    )
    .onConflictDoUpdate({
      target: table.id,
      set: Object.fromEntries(replaced),
      setWhere: eq(table.orgId, sql`excluded.org_id`),
    });
  return rowCount;
}
