import { setStampLocation } from '../../src/Store/preferences.js';
import { deleteAccount } from '../../src/Store/account/membership.js';
import {
  selectSignOutReason,
  selectStage,
  updateDisplayName,
} from '../../src/Store/account/session.js';
import { saveUnsent } from '../../test/headlessPhone.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';

let time, server, admin, phone, phoneOf;

beforeEach(async () => {
  ({ time, server, admin, phone, phoneOf } = await createHeadlessTeam());
});

describe('deleting an account', () => {
  let bay;

  beforeEach(async () => {
    bay = await phoneOf(await server.addTechnician(admin));
  });

  test('clears everything of it from the phone, the outbox too', async () => {
    await saveUnsent(bay);
    await bay.dispatch(deleteAccount());

    expect([bay.token, ...bay.stored.keys()]).toEqual([null, 'format']);
    expect(bay.select(selectStage)).toBe('signedOut');
  });

  test('does so too when a sync meets the 401 before the answer arrives', async () => {
    await saveUnsent(bay);
    bay.link = (send, { method }) =>
      method === 'delete' ? send().finally(() => time.sleep(5000)) : send();
    await Promise.all([bay.dispatch(deleteAccount()), time.advance(5000)]);

    expect([...bay.stored.keys()]).toEqual(['format']);
    expect(bay.select(selectSignOutReason)).toBeNull();
  });

  test('is not taken for done when a Wi-Fi sign-in page answers', async () => {
    const { id } = await saveUnsent(phone);
    server.fail('portal');

    await expect(phone.dispatch(deleteAccount())).rejects.toThrow('bad_answer');
    expect(phone.test(id)).toBeDefined();
  });

  test('that is refused loses nothing', async () => {
    const unsent = await saveUnsent(phone);

    await expect(phone.dispatch(deleteAccount())).rejects.toThrow('last_admin');
    expect(phone.test(unsent.id)).toBeDefined();
  });

  test('takes the name and coordinates off the team’s phones', async () => {
    bay.locate = async () => ({ lat: 47.123456, lng: -3.654321 });
    await bay.dispatch(setStampLocation(true));
    await bay.dispatch(updateDisplayName('Night shift'));
    const { id } = await bay.save();
    await time.advance(15_000);
    expect([...phone.stored].join()).toMatch(/Night shift.*47\.123456/);

    await bay.dispatch(deleteAccount());
    await phone.sync();
    expect(phone.test(id).lat).toBeUndefined();
    expect([...phone.stored].join()).not.toMatch(/Night shift|47\.123456/);
  });
});
