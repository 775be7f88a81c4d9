import { bodyOf, outcomeOf, times } from '../../test/apiClient.js';
import { startRealServer } from '../../test/loadedServer.js';

let server;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stop());

const ask = body => server.stranger.post('/auth/code', body);
const verify = (requestId, code) =>
  outcomeOf(server.stranger.post('/auth/verify', { requestId, code }));

async function knownPhone(address) {
  const { email, get } = await server.signIn(address);
  return { email, phoneKey: (await bodyOf(get('/me'))).phoneKey };
}

async function useUpAllowances(phone) {
  for (let asked = 0; asked < 5; asked += 1) {
    const { requestId } = await bodyOf(ask(phone));
    const wrong =
      server.inbox.lastTo(phone.email).code === '000000' ? '111111' : '000000';
    await Promise.all(times(4, () => verify(requestId, wrong)));
  }
}

async function signIn(phone) {
  const { requestId } = await bodyOf(ask(phone));
  return verify(requestId, server.inbox.lastTo(phone.email).code);
}

test('a stranger’s requests and guesses don’t lock out a phone that has signed in before', async () => {
  const phone = await knownPhone();
  const { email } = phone;
  await useUpAllowances({ email });

  expect(await outcomeOf(ask({ email }))).toBe('429 too_many_codes');
  expect(await signIn(phone)).toBe('ok');
});

test('a known phone has limits too, which another known phone doesn’t share', async () => {
  const first = await knownPhone();
  const second = await knownPhone(first.email);
  await useUpAllowances(first);

  expect(await outcomeOf(ask(first))).toBe('429 too_many_codes');
  expect(await signIn(second)).toBe('ok');
});

test('a made-up key, or another address’s, counts as a stranger’s', async () => {
  const [{ email }, other] = [await knownPhone(), await knownPhone()];
  await useUpAllowances({ email });

  for (const phoneKey of [other.phoneKey, 'made.up', '\0é']) {
    expect(await outcomeOf(ask({ email, phoneKey }))).toBe(
      '429 too_many_codes',
    );
  }
});
