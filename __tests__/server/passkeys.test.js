import {
  apiClient,
  bodyOf,
  outcomeOf,
  outcomesOf,
  times,
} from '../../test/apiClient.js';
import { startRealServer } from '../../test/loadedServer.js';
import {
  addPasskey,
  signInWithPasskey,
  softwareAuthenticator,
} from '../../test/softwareAuthenticator.js';

const ORIGIN = 'https://api.example.com';
const FINGERPRINT = times(32, () => 'FB').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;

let server;
beforeAll(async () => {
  server = await startRealServer({
    PUBLIC_URL: `${ORIGIN}/`,
    IOS_APP_ID: 'ABCDE12345.com.voltmark.app',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  });
});
afterAll(() => server.stop());

async function userWithPasskey(traits) {
  const user = await server.signIn();
  const authenticator = softwareAuthenticator({ origin: ORIGIN, ...traits });
  const { passkey } = await bodyOf(addPasskey(user, authenticator));
  return { user, authenticator, passkey };
}

async function answerForSignIn(authenticator) {
  const { challengeId, options } = await bodyOf(
    server.stranger.post('/auth/passkey/options'),
  );
  return { challengeId, response: authenticator.get(options) };
}

const send = answer => server.stranger.post('/auth/passkey', answer);

test.each([
  ['iOS', ORIGIN],
  ['Android', ANDROID_ORIGIN],
])(
  'a passkey from %s signs in to the account that added it',
  async (_platform, origin) => {
    const { user, authenticator } = await userWithPasskey({ origin });
    const { token } = await bodyOf(
      signInWithPasskey(server.stranger, authenticator),
    );
    const { account } = await bodyOf(apiClient(server.url, token).get('/me'));
    expect(account.email).toBe(user.email);
  },
);

describe.each([
  ['another origin', { origin: 'https://example.org' }],
  ['another Android app', { origin: `android:apk-key-hash:${'A'.repeat(43)}` }],
  ['another relying party', { rpId: 'example.org' }],
  ['no user verification', { userVerified: false }],
])('an answer with %s', (_fault, changes) => {
  test('adds no passkey', async () => {
    const user = await server.signIn();
    const authenticator = softwareAuthenticator({ origin: ORIGIN });
    expect(await outcomeOf(addPasskey(user, authenticator, changes))).toBe(
      '400 passkey_refused',
    );
    expect(await bodyOf(user.get('/me/passkeys'))).toEqual({ passkeys: [] });
  });

  test('signs nobody in', async () => {
    const { authenticator } = await userWithPasskey();
    expect(
      await outcomeOf(
        signInWithPasskey(server.stranger, authenticator, changes),
      ),
    ).toBe('400 passkey_refused');
  });
});

test('a bad signature and a counter that runs backwards are refused', async () => {
  const { authenticator } = await userWithPasskey();
  const attempt = changes =>
    outcomeOf(signInWithPasskey(server.stranger, authenticator, changes));
  expect(await attempt({ signed: Buffer.from('something else') })).toBe(
    '400 passkey_refused',
  );
  expect(await attempt({ signCount: 5 })).toBe('ok');
  expect(await attempt({ signCount: 4 })).toBe('400 passkey_refused');
});

test('an attestation format with certificates is refused before it is read', async () => {
  const authenticator = softwareAuthenticator({ origin: ORIGIN });
  const adding = addPasskey(await server.signIn(), authenticator, {
    format: 'apple',
  });
  expect(await outcomeOf(adding)).toBe('400 passkey_refused');
  expect(server.logLines.join()).toContain(
    'The attestation carries certificates',
  );
});

describe('a challenge', () => {
  test('works once, even when its answer is sent five times at once', async () => {
    const answer = await answerForSignIn(
      (await userWithPasskey()).authenticator,
    );
    expect(await outcomesOf(times(5, () => send(answer)))).toEqual([
      ...times(4, () => '400 passkey_expired'),
      'ok',
    ]);
  });

  test('lasts five minutes', async () => {
    const answer = await answerForSignIn(
      (await userWithPasskey()).authenticator,
    );
    server.clock.advance(5 * 60_000);
    expect(await outcomeOf(send(answer))).toBe('400 passkey_expired');
  });

  test('does not accept the answer to another', async () => {
    const { authenticator } = await userWithPasskey();
    const { response } = await answerForSignIn(authenticator);
    const { challengeId } = await answerForSignIn(authenticator);
    expect(await outcomeOf(send({ challengeId, response }))).toBe(
      '400 passkey_refused',
    );
  });

  test('for adding belongs to the account that asked for it', async () => {
    const [asker, other] = await Promise.all([
      server.signIn(),
      server.signIn(),
    ]);
    const { challengeId, options } = await bodyOf(
      asker.post('/me/passkeys/options'),
    );
    const answer = {
      challengeId,
      response: softwareAuthenticator({ origin: ORIGIN }).create(options),
    };
    expect(await outcomeOf(other.post('/me/passkeys', answer))).toBe(
      '400 passkey_expired',
    );
    expect(await outcomeOf(send(answer))).toBe('400 passkey_expired');
    expect(await outcomeOf(asker.post('/me/passkeys', answer))).toBe('ok');
  });
});

test('the list names the password manager and the last use', async () => {
  const { user, authenticator, passkey } = await userWithPasskey({
    aaguid: 'ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4',
  });
  expect(passkey).toMatchObject({
    provider: 'Google Password Manager',
    lastUsedAt: null,
  });
  await signInWithPasskey(server.stranger, authenticator);
  expect(await bodyOf(user.get('/me/passkeys'))).toEqual({
    passkeys: [{ ...passkey, lastUsedAt: expect.any(String) }],
  });
});

test('another account can neither take over nor remove a passkey', async () => {
  const { user, authenticator, passkey } = await userWithPasskey();
  const other = await server.signIn();
  expect(await outcomeOf(addPasskey(other, authenticator))).toBe(
    '409 passkey_exists',
  );
  expect(await outcomeOf(other.delete(`/me/passkeys/${passkey.id}`))).toBe(
    '404 passkey_not_found',
  );
  expect(await bodyOf(user.get('/me/passkeys'))).toEqual({
    passkeys: [passkey],
  });
});

test('a removed passkey no longer signs in', async () => {
  const { user, authenticator, passkey } = await userWithPasskey();
  await bodyOf(user.delete(`/me/passkeys/${passkey.id}`));
  expect(
    await outcomeOf(signInWithPasskey(server.stranger, authenticator)),
  ).toBe('400 passkey_unknown');
});

test('an account holds 20 passkeys', async () => {
  const user = await server.signIn();
  await Promise.all(
    times(20, () =>
      bodyOf(addPasskey(user, softwareAuthenticator({ origin: ORIGIN }))),
    ),
  );
  expect(await outcomeOf(user.post('/me/passkeys/options'))).toBe(
    '409 too_many_passkeys',
  );
});

test('both association files come from the settings, as JSON', async () => {
  const apple = await server.stranger.get(
    '/.well-known/apple-app-site-association',
  );
  expect(apple.headers.get('content-type')).toMatch(/^application\/json/);
  expect(apple.body).toEqual({
    webcredentials: { apps: ['ABCDE12345.com.voltmark.app'] },
  });
  expect(
    await bodyOf(server.stranger.get('/.well-known/assetlinks.json')),
  ).toEqual([
    {
      relation: [
        'delegate_permission/common.get_login_creds',
        'delegate_permission/common.handle_all_urls',
      ],
      target: {
        namespace: 'android_app',
        package_name: 'com.voltmark.app',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});
