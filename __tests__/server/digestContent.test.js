import { getAdapter } from 'axios';
import { WORK_LISTS } from '../../rules/standing/findings.js';
import { LIMITS } from '../../rules/limits.js';
import { tallyFleet } from '../../server/services/digests/tally.js';
import { findOrganization } from '../../server/services/organizationSummary.js';
import { mergeAssets } from '../../src/Store/edits/assetEdits.js';
import { selectWorkList } from '../../src/Store/fleet.js';
import { bodyOf, times } from '../../test/apiClient.js';
import {
  MIDWEEK,
  MONDAY,
  serverForDigests,
  subscribe,
} from '../../test/digests.js';
import { createHeadlessPhone } from '../../test/headlessPhone.js';
import {
  buildAsset,
  buildFleet,
  buildGroup,
  deleted,
} from '../../test/records.js';
import { uploadRecords } from '../../test/uploadRecords.js';
import {
  FRIDAY,
  THURSDAY,
  WORN,
  secondScanOf,
  testOn,
  variedFleet,
} from './digestFleet.js';

// Gmail cuts a longer message short, and its unsubscribe link with it.
const GMAIL_CLIPS_AT = 102_000;

const server = serverForDigests();

async function mailFor(records, wish, sentAt = MONDAY) {
  const admin = await server.createAdmin();
  server.setTime(FRIDAY);
  await uploadRecords(admin, records);
  await subscribe(admin, wish);
  return (await server.sendAt(sentAt))[0];
}

test('it names what failed, what is open and what is due', async () => {
  const depot = buildGroup({ name: 'North depot', testIntervalDays: 7 });
  const truck = buildAsset({
    name: 'Truck 14',
    batteryCount: 2,
    batteryLabels: ['', 'Rear'],
  });
  const van = buildAsset({ name: 'Van 3', groupId: depot.id });
  const car = buildAsset({ name: 'Pool car' });
  const worn = testOn(truck, THURSDAY, WORN, { position: 2 });
  const { subject, text } = await mailFor({
    groups: [depot],
    assets: [truck, van, car],
    tests: [
      testOn(truck, THURSDAY, { chargeV: 15.4 }),
      worn,
      secondScanOf(worn),
      secondScanOf(worn, { assetId: null, position: null }),
      testOn(van, MIDWEEK, WORN),
      testOn(van, THURSDAY, {}, { newBattery: true }),
      testOn(car, '2026-06-01T12:00:00.000Z'),
      testOn(null, '2026-10-06T12:00:00.000Z', WORN),
    ],
  });

  expect(subject).toBe(
    'Dockside Garage: 3 batteries failed, 1 to replace, 1 to check, 1 due, 1 due soon',
  );
  expect(
    text
      .replace(/[^\S\n]/g, ' ')
      .split('\n\n')
      .slice(0, -2),
  ).toEqual([
    'Dockside Garage\nWeekly summary · October 5 – 11, 2026',
    `BATTERIES THAT FAILED (3)
- Truck 14
  Replace · Battery 2 (Rear) · 448 of 700 CCA, 64% · Oct 8
- Van 3 (North depot)
  Replace · 448 of 700 CCA, 64% · Oct 7 (Replaced since)
- No asset
  Replace · 448 of 700 CCA, 64% · Oct 6`,
    'TO REPLACE (1)\n- Truck 14\n  Replace · Battery 2 (Rear) · 448 of 700 CCA, 64%',
    'TO CHECK (1)\n- Truck 14\n  Charging high · 15.40 V while charging',
    'DUE FOR A TEST (1)\n- Pool car\n  Overdue · Last tested Jun 1, 2026',
    'DUE BEFORE THE NEXT SUMMARY (1)\n- Van 3 (North depot)\n  Thursday, October 15',
  ]);
});

test('nothing is sent of good, declined and archived assets', async () => {
  const [good, declined, archived] = times(3, () => buildAsset());
  const refusal = testOn(declined, '2026-09-20T12:00:00.000Z', WORN);
  const mail = await mailFor({
    assets: [
      good,
      { ...declined, declinedTestIds: [refusal.id] },
      { ...archived, archivedAt: MIDWEEK },
    ],
    tests: [testOn(good, THURSDAY), refusal],
  });
  expect(mail).toBeUndefined();
  expect(await server.query('select due_at from digests')).toEqual([
    { due_at: new Date('2026-10-19T07:00Z') },
  ]);
});

test.each([
  ['fr-FR', 'Europe/Paris', '\u00a0: 1 batterie en échec, 1 à remplacer'],
  ['es-MX', 'America/Mexico_City', ': 1 por sustituir'],
  ['de-DE', 'UTC', ': 1 to replace'],
])(
  'in %s and %s, the week starts at that zone’s midnight',
  async (locale, timeZone, figures) => {
    const van = buildAsset();
    const tests = [testOn(van, '2026-10-04T22:30:00.000Z', WORN)];
    const mail = await mailFor(
      { assets: [van], tests },
      { locale, timeZone },
      '2026-10-12T14:00Z',
    );
    expect(mail.subject).toBe(`Dockside Garage${figures}`);
  },
);

test('users’ text stays text, and a long fleet makes no longer mail', async () => {
  const name = '<img src=x> $t(why) {{figure}}';
  const longest = length => name.slice(0, length).padEnd(length, 'W');
  const group = buildGroup({ name: longest(LIMITS.groupName) });
  const assets = times(300, () =>
    buildAsset({
      name: longest(LIMITS.assetName),
      plate: longest(LIMITS.plate),
      groupId: group.id,
      batteryCount: 4,
      batteryLabels: [name, name],
    }),
  );
  const tests = assets.flatMap(asset =>
    [WORN, { ocv: 12.1 }, { chargeV: 15.4, crankV: 8 }].map((reading, index) =>
      testOn(asset, THURSDAY, reading, { position: index + 1 }),
    ),
  );
  const { html, text } = await mailFor({ groups: [group], assets, tests });

  expect(text).toContain(`Battery 1 (${name})`);
  expect(text.match(/And 290 more/g)).toHaveLength(5);
  expect(html).not.toMatch(/<img/i);
  expect(Buffer.byteLength(html)).toBeLessThan(GMAIL_CLIPS_AT);
});

test('a connection’s tests count only while they are shared', async () => {
  const [admin, provider] = [
    await server.createAdmin(),
    await server.createAdmin(),
  ];
  const group = buildGroup();
  const { assets } = buildFleet({ testCount: 0, assetCount: 12 });
  const ours = assets
    .filter(({ vin }) => vin)
    .slice(0, 2)
    .map(({ vin }, index) =>
      buildAsset({
        name: ['Shared van', 'Private van'][index],
        vin,
        testIntervalDays: 0,
      }),
    );
  const theirs = ours.map(({ vin }, index) =>
    buildAsset({ vin, groupId: index ? null : group.id }),
  );
  await uploadRecords(admin, { assets: ours });
  await uploadRecords(provider, { groups: [group], assets: theirs });
  const { id } = await server.connect(provider, admin, {
    groupIds: [group.id],
  });
  server.setTime(FRIDAY);
  await uploadRecords(provider, {
    tests: theirs.map(asset => testOn(asset, THURSDAY, WORN)),
  });
  await subscribe(admin);

  const [{ subject, text }] = await server.sendAt(MONDAY);
  expect(subject).toMatch(/: 1 battery failed, 1 to replace$/);
  expect(text).toContain('Shared van');

  await bodyOf(provider.post(`/connections/${id}/revoke`));
  expect(await server.sendAt('2026-10-19T07:00Z')).toEqual([]);
});

test('its work lists are the phone’s', async () => {
  const [admin, provider] = [
    await server.createAdmin(),
    await server.createAdmin(),
  ];
  const { ours, theirs } = variedFleet();
  await server.connect(admin, provider);
  server.setTime(MONDAY);
  await uploadRecords(admin, ours);
  await uploadRecords(provider, theirs);
  const survivors = theirs.assets.slice(0, 10).map(() => buildAsset());
  await uploadRecords(provider, {
    assets: survivors.flatMap((survivor, index) => [
      survivor,
      { ...deleted(theirs.assets[index]), vin: null, mergedInto: survivor.id },
    ]),
  });
  await uploadRecords(admin, {
    groups: ours.groups.slice(-1).map(deleted),
    assets: ours.assets.slice(50, 55).map(deleted),
    tests: ours.tests.slice(2600, 2650).map(deleted),
  });
  const now = Date.parse(MONDAY);
  const phone = createHeadlessPhone({
    server: { ...server, adapter: getAdapter('http') },
    time: { now: () => now, after: () => () => {} },
  });
  await phone.start();
  await phone.signIn(admin.email);
  await phone.sync();
  await phone.dispatch(mergeAssets(ours.assets[100].id, ours.assets[101].id));
  await phone.sync();

  const organization = await findOrganization(server.db, admin.organization.id);
  const spans = [{ from: now, to: now, until: now }];
  const [tally] = await tallyFleet(server.db, organization, { spans, now });

  for (const list of WORK_LISTS) {
    const names = phone
      .select(selectWorkList, { list, now })
      .map(({ name }) => name);
    const { count, rows } = tally[list];
    expect(count).toBeGreaterThan(10);
    expect([list, count, rows.map(({ asset }) => asset.name)]).toEqual([
      list,
      names.length,
      names.slice(0, 10),
    ]);
  }
});
