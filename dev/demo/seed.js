import { inArray } from 'drizzle-orm';
import { users } from '../../server/db/schema/accounts.js';
import { bodyOf } from '../../test/apiClient.js';
import { uploadRecords } from '../../test/uploadRecords.js';
import { TEST_LOGINS } from '../testLogins.js';
import { HARBOR_FLEET, NORTHSIDE_MARINE } from './fleets.js';
import { recordsOf } from './records.js';

async function fillIn(user, { displayName, contactLine, plans, serial }) {
  await bodyOf(user.patch('/me', { displayName }));
  if (contactLine) {
    await bodyOf(user.patch('/org', { contactLine }));
  }
  await uploadRecords(user, recordsOf(plans, serial));
}

// Everything goes through the real API, so the demo holds nothing that a phone could not have made.
export async function seedOnce(db, { createAdmin, addTechnician }) {
  const addresses = Object.values(TEST_LOGINS).map(login => login.email);
  if (await db.$count(users, inArray(users.email, addresses))) {
    return;
  }
  const { admin, technician, partner, empty } = TEST_LOGINS;
  const isCar = plan => plan.kind === 'car';

  const harbor = await createAdmin('Harbor Fleet Service', admin.email);
  await fillIn(harbor, {
    displayName: 'Service desk',
    contactLine: 'Pier 4, Harbor Road · (206) 555-0142',
    plans: HARBOR_FLEET.filter(plan => !isCar(plan)),
    serial: 'T0042187',
  });
  await fillIn(await addTechnician(harbor, technician.email), {
    displayName: 'Bay 2',
    plans: HARBOR_FLEET.filter(isCar),
    serial: 'T0042203',
  });
  await fillIn(await createAdmin('Northside Marine', partner.email), {
    displayName: 'Boatyard desk',
    contactLine: 'North Basin · (206) 555-0177',
    plans: NORTHSIDE_MARINE,
    serial: 'T0051940',
  });
  await createAdmin('Corner Garage', empty.email);
}
