import { bodyOf } from './apiClient.js';
import { createHeadlessPhone } from './headlessPhone.js';
import { createStandInServer } from './standInServer/index.js';
import { createVirtualTime } from './virtualTime.js';

// An organization on the stand-in server, in virtual time, with its admin's phone signed in.
// `adapters` are added to each phone's own.
export async function createHeadlessTeam(adapters) {
  const time = createVirtualTime();
  const server = createStandInServer({ clock: time });
  const admin = await server.createAdmin();

  async function phoneOf({ email }) {
    const phone = createHeadlessPhone({ server, time, adapters });
    await phone.start();
    await phone.signIn(email);
    return phone;
  }

  return {
    time,
    server,
    admin,
    phone: await phoneOf(admin),
    phoneOf,
    onServer: () => bodyOf(admin.get('/sync')),
    countOf: name => server.requests.filter(each => each === name).length,
  };
}
