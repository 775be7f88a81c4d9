import { getTableColumns } from 'drizzle-orm';
import { DECLARATIONS, FIELDS, KINDS } from '../../rules/records/kinds.js';
import * as schema from '../../server/db/schema/records.js';

const OF_EVERY_KIND = [
  'id',
  'orgId',
  'version',
  'updatedAt',
  'stamps',
  'claimed',
  'deletedAt',
  'restoredAt',
  'mergedInto',
  'purgeAt',
];

test.each(KINDS)(
  'the %s table has the declared columns, and no others',
  kind => {
    const { unique, parent, hasAuthor } = DECLARATIONS[kind];
    const columns = getTableColumns(schema[kind]);
    const fields = FIELDS[kind].map(({ name }) => name);

    expect(Object.keys(columns).sort()).toEqual(
      [
        ...OF_EVERY_KIND,
        ...fields,
        ...(unique ? ['replaced'] : []),
        ...(parent ? ['movedFrom'] : []),
        ...(hasAuthor ? ['authorId', 'firstVersion'] : []),
      ].sort(),
    );
    // The purge has to erase them.
    expect(fields.filter(name => columns[name].notNull)).toEqual([]);
  },
);

test('a connection sees only these fields', () => {
  const sharedOf = kind =>
    FIELDS[kind]
      .filter(field => field.shared)
      .map(({ name }) => name)
      .join(' ');

  expect(KINDS.map(sharedOf)).toEqual([
    '',
    'name kind vin make model year batteryCode batteryCount batteryLabels',
    'rawCode createdAt datedBy assetId position newBattery batteryCode',
  ]);
});
