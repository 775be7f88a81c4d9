import { like } from 'drizzle-orm';
import { users } from '../../server/db/schema/accounts.js';
import { bodyOf } from '../../test/apiClient.js';
import { uploadRecords } from '../../test/uploadRecords.js';
import { TEST_LOGINS } from '../testLogins.js';
import { HARBOR_FLEET } from './harborFleet.js';
import { recordsOf } from './records.js';
import { NORTHSIDE_MARINE, ONE_CAR } from './smallFleets.js';

async function named(displayName, joining) {
  const user = await joining;
  await bodyOf(user.patch('/me', { displayName }));
  return user;
}

async function seedHarbor({ createAdmin, addTechnician }, email) {
  const desk = await named(
    'Service desk',
    createAdmin('Harbor Fleet Service', email),
  );
  const bay = await named(
    'Bay 2',
    addTechnician(desk, TEST_LOGINS.technician.email),
  );
  const road = await named(
    'Road unit',
    addTechnician(desk, 'road@harbor-fleet.test'),
  );
  await bodyOf(
    desk.patch('/org', { contactLine: 'Pier 4, Harbor Road · (206) 555-0142' }),
  );
  const { groups, assets, tests } = recordsOf(HARBOR_FLEET, 'T0042187');
  await uploadRecords(desk, { groups, assets });
  const technicianOf = { car: bay, ups: road, telecom: road };
  for (const { id, kind } of assets) {
    await uploadRecords(technicianOf[kind] ?? desk, {
      tests: tests.filter(({ assetId }) => assetId === id),
    });
  }
}

async function seedBoatyard({ createAdmin }, email) {
  const desk = await named(
    'Boatyard desk',
    createAdmin('Northside Marine', email),
  );
  await bodyOf(
    desk.patch('/org', { contactLine: 'North Basin · (206) 555-0177' }),
  );
  await uploadRecords(desk, recordsOf(NORTHSIDE_MARINE, 'T0051940'));
}

const SEED_OF_LOGIN = {
  admin: seedHarbor,
  partner: seedBoatyard,
  oneCar: async ({ createAdmin }, email) =>
    uploadRecords(
      await createAdmin('Home garage', email),
      recordsOf(ONE_CAR, 'T0060315'),
    ),
  empty: ({ createAdmin }, email) => createAdmin('Corner Garage', email),
};

// Everything goes through the real API, so the demo holds nothing that a phone could not have made.
// An organization is made only if none of its logins exists, so an older database gains just the new ones.
export async function seedOnce(db, accounts) {
  for (const [login, seed] of Object.entries(SEED_OF_LOGIN)) {
    const { email } = TEST_LOGINS[login];
    const domain = email.slice(email.indexOf('@'));
    if (!(await db.$count(users, like(users.email, `%${domain}`)))) {
      await seed(accounts, email);
    }
  }
}
