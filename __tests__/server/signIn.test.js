import { randomUUID } from 'node:crypto';
import { keepHouse } from '../../server/services/housekeeping.js';
import {
  bodyOf,
  newAddress,
  outcomeOf,
  outcomesOf,
  times,
} from '../../test/apiClient.js';
import { startInbox } from '../../test/inbox.js';
import { startRealServer } from '../../test/realServer.js';
import {
  addPasskey,
  signInWithPasskey,
  softwareAuthenticator,
} from '../../test/softwareAuthenticator.js';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

let server;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stop());

const askForCode = (email, language) =>
  server.stranger.post('/auth/code', { email, language });

async function newRequest(email = newAddress()) {
  const { requestId } = await bodyOf(askForCode(email));
  return { requestId, code: server.inbox.messages.at(-1).code };
}

const verify = request => server.stranger.post('/auth/verify', request);

const verifyWrongly = ({ requestId, code }) =>
  verify({ requestId, code: code === '000000' ? '000001' : '000000' });

async function failTenTimes(email) {
  for (const spelling of [email, ` ${email.toUpperCase()} `]) {
    const request = await newRequest(spelling);
    await Promise.all(times(5, () => verifyWrongly(request)));
  }
}

describe('a sign-in code', () => {
  test('opens one account however the address is typed', async () => {
    const first = await server.signIn();
    const { code, requestId } = await newRequest(
      `Desk <${first.email.toUpperCase()}> `,
    );
    await bodyOf(
      verify({ requestId, code: ` ${code.slice(0, 3)} ${code.slice(3)}` }),
    );
    const { account } = await bodyOf(first.get('/me'));
    expect(
      await server.query('select 1 from sessions where user_id = $1', [
        account.id,
      ]),
    ).toHaveLength(2);
  });

  test('works only with the request that it was sent for', async () => {
    const email = newAddress();
    const first = await newRequest(email);
    const second = await newRequest(email);
    expect(await outcomeOf(verify({ ...second, code: first.code }))).toBe(
      '400 sign_in_code_wrong',
    );
    expect(await outcomeOf(verify({ ...first, requestId: randomUUID() }))).toBe(
      '400 sign_in_code_expired',
    );
    expect(await outcomeOf(verify(first))).toBe('ok');
  });

  test('works once, even when sent five times at once', async () => {
    const request = await newRequest();
    const outcomes = await outcomesOf(times(5, () => verify(request)));
    expect(outcomes.filter(outcome => outcome === 'ok')).toHaveLength(1);
  });

  test('lasts ten minutes', async () => {
    const [early, late] = [await newRequest(), await newRequest()];
    server.clock.advance(9 * MINUTE);
    expect(await outcomeOf(verify(early))).toBe('ok');
    server.clock.advance(MINUTE);
    expect(await outcomeOf(verify(late))).toBe('400 sign_in_code_expired');
  });

  test('is accepted on the fifth try', async () => {
    const request = await newRequest();
    await Promise.all(times(4, () => verifyWrongly(request)));
    expect(await outcomeOf(verify(request))).toBe('ok');
  });

  test('allows five tries, even of twenty sent at once', async () => {
    const request = await newRequest();
    expect(await outcomesOf(times(20, () => verifyWrongly(request)))).toEqual([
      ...times(15, () => '400 sign_in_code_expired'),
      '400 sign_in_code_spent',
      ...times(4, () => '400 sign_in_code_wrong'),
    ]);
    expect(await outcomeOf(verify(request))).toBe('400 sign_in_code_expired');
  });

  test('is stored only as an HMAC under the server’s secret', async () => {
    const request = await newRequest();
    const [row] = await server.query(
      'select * from sign_in_codes where id = $1',
      [request.requestId],
    );
    expect(Object.values(row)).not.toContain(request.code);

    const { settings } = server.context;
    const { authSecret } = settings;
    settings.authSecret = 'another secret';
    const underAnotherSecret = await outcomeOf(verify(request));
    settings.authSecret = authSecret;
    expect(underAnotherSecret).toBe('400 sign_in_code_wrong');
    expect(await outcomeOf(verify(request))).toBe('ok');
  });

  test('is answered and worded alike for known and unknown addresses', async () => {
    async function observe(email) {
      const { status, body } = await askForCode(email);
      const { text, code } = server.inbox.lastTo(email);
      return [status, Object.keys(body), text.replace(code, '')];
    }
    const known = await server.signIn();
    expect(await observe(newAddress())).toEqual(await observe(known.email));
  });

  test.each([
    [undefined, 'en', 'is your Voltmark sign-in code'],
    ['es-MX', 'es', 'es tu código de acceso a Voltmark'],
    ['fr_CA', 'fr', 'est votre code d’accès Voltmark'],
    ['constructor', 'en', 'is your Voltmark sign-in code'],
  ])(
    'asked for in %s is mailed in %s, as text and HTML',
    async (locale, language, words) => {
      await askForCode(newAddress(), locale);
      const { subject, html, code } = server.inbox.messages.at(-1);
      expect(subject).toBe(`${code} ${words}`);
      expect(html).toContain(`<html lang="${language}">`);
      expect(html).toContain(`>${code}<`);
      expect(html).not.toMatch(/https?:/);
    },
  );

  test.each([
    'desk',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('is not mailed to %j', async email => {
    const before = server.inbox.messages.length;
    expect(await outcomeOf(askForCode(email))).toBe('400 email_invalid');
    expect(server.inbox.messages).toHaveLength(before);
  });

  test('that the mail server refuses gets its own answer, and no address in the log', async () => {
    const inbox = await startInbox({
      onRcptTo: ({ address }, _session, done) =>
        done(new Error(`No mailbox for ${address}`)),
    });
    const refusing = await startRealServer({ SMTP_URL: inbox.url });
    const email = newAddress();
    const outcome = await outcomeOf(
      refusing.stranger.post('/auth/code', { email }),
    );
    await Promise.all([refusing.stop(), inbox.stop()]);
    expect(outcome).toBe('400 email_undeliverable');
    expect(refusing.logLines.join()).toContain('No mailbox for [address]');
    expect(refusing.logLines.join()).not.toContain(email);
  });
});

describe('throttling', () => {
  test('an address gets five unused codes in 15 minutes', async () => {
    const email = newAddress();
    const outcomes = await outcomesOf(times(7, () => askForCode(email)));
    expect(outcomes.filter(outcome => outcome === 'ok')).toHaveLength(5);

    const { status, headers, body } = await askForCode(email.toUpperCase());
    expect(status).toBe(429);
    expect(body.error).toMatchObject({
      code: 'too_many_codes',
      details: { minutes: 15 },
    });
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(14 * 60);

    server.clock.advance(15 * MINUTE);
    expect(await outcomeOf(askForCode(email))).toBe('ok');
  });

  test('wrong codes count for the address across resends and spellings', async () => {
    const email = newAddress();
    await failTenTimes(email);
    expect(await outcomeOf(verify(await newRequest(email)))).toBe(
      '429 too_many_guesses',
    );
    expect(await outcomeOf(verify(await newRequest()))).toBe('ok');

    server.clock.advance(60 * MINUTE);
    expect(await outcomeOf(verify(await newRequest(email)))).toBe('ok');
  });

  test('waiting out the hour gives at most 30 guesses a day', async () => {
    const email = newAddress();
    for (let hour = 0; hour < 3; hour++) {
      await failTenTimes(email);
      server.clock.advance(60 * MINUTE);
    }
    expect(await outcomeOf(verify(await newRequest(email)))).toBe(
      '429 too_many_guesses',
    );
  });

  test('never blocks a passkey or a live token', async () => {
    const user = await server.signIn();
    const passkey = softwareAuthenticator({
      origin: server.environment.PUBLIC_URL,
    });
    await bodyOf(addPasskey(user, passkey));
    await failTenTimes(user.email);
    await Promise.all(times(3, () => askForCode(user.email)));
    expect(await outcomeOf(askForCode(user.email))).toBe('429 too_many_codes');

    expect(await outcomeOf(user.get('/me'))).toBe('ok');
    expect(await outcomeOf(signInWithPasskey(server.stranger, passkey))).toBe(
      'ok',
    );
  });

  test('one network can ask 300 times in an hour', async () => {
    server.clock.advance(60 * MINUTE);
    const email = newAddress();
    for (let asked = 0; asked < 299; asked++) {
      await askForCode(email);
    }
    expect(await outcomeOf(askForCode(newAddress()))).toBe('ok');
    expect(await outcomeOf(askForCode(newAddress()))).toBe(
      '429 too_many_codes',
    );
    server.clock.advance(60 * MINUTE);
    expect(await outcomeOf(askForCode(newAddress()))).toBe('ok');
  });
});

describe('a token', () => {
  test('is 256 bits, and is not stored', async () => {
    const { token } = await server.signIn();
    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
    expect(
      JSON.stringify(await server.query('select * from sessions')),
    ).not.toContain(token);
  });

  test('lives while it is used, and ends after 30 days unused', async () => {
    const user = await server.signIn();
    for (let month = 0; month < 2; month++) {
      server.clock.advance(29 * DAY);
      expect(await outcomeOf(user.get('/me'))).toBe('ok');
    }
    server.clock.advance(30 * DAY);
    expect(await outcomeOf(user.get('/me'))).toBe('401 signed_out');
  });

  test('ends at sign-out, which leaves other phones signed in', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.email);
    await bodyOf(phone.post('/auth/signout'));
    expect(await outcomeOf(phone.get('/me'))).toBe('401 signed_out');
    expect(await outcomeOf(tablet.get('/me'))).toBe('ok');
  });
});

test('housekeeping deletes what has expired and keeps the rest', async () => {
  await server.signIn();
  await newRequest();
  await server.stranger.post('/auth/passkey/options');
  server.clock.advance(30 * DAY);
  const user = await server.signIn();
  const { requestId } = await newRequest();

  await keepHouse(server.context);

  expect(await server.query('select id from sign_in_codes')).toEqual([
    { id: requestId },
  ]);
  expect(await server.query('select 1 from passkey_challenges')).toEqual([]);
  expect(await server.query('select 1 from sessions')).toHaveLength(1);
  expect(await outcomeOf(user.get('/me'))).toBe('ok');
});
