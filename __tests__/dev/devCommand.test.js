import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { get } from 'node:http';
import { createServer } from 'node:net';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { apiClient, bodyOf } from '../../test/apiClient.js';
import { createScratchDatabase, dropDatabase } from '../../test/database.js';

const runs = [];
let databaseUrl;

function runDev(settings) {
  const child = spawn(process.execPath, ['dev/start.js'], {
    env: {
      ...process.env,
      NODE_ENV: undefined,
      DATABASE_URL: databaseUrl,
      PORT: '0',
      ...settings,
    },
  });
  const run = { child, output: '', ended: once(child, 'close') };
  run.started = new Promise(resolve => {
    function hear(text) {
      run.output += text;
      run.url = /Preview +(\S+)\n/.exec(run.output)?.[1];
      return run.url && resolve();
    }
    child.stdout.on('data', hear);
    child.stderr.on('data', hear);
  });
  runs.push(run);
  return run;
}

async function startDev(settings) {
  const run = runDev(settings);
  await Promise.race([run.started, run.ended]);
  expect(run.output).toContain('Voltmark is running');
  return run;
}

async function complaintOf(settings) {
  const run = runDev(settings);
  expect(await run.ended).toEqual([1, null]);
  return run.output.trim().split('\n');
}

async function listenOnFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return { listener, port: listener.address().port };
}

async function logIn({ url }, login) {
  const { token } = await bodyOf(
    apiClient(url).post(`/workbench/logins/${login}`),
  );
  return apiClient(`${url}/api`, token);
}

const changedUrl = parts => Object.assign(new URL(databaseUrl), parts).href;

beforeAll(async () => {
  // The command has to create it.
  databaseUrl = await createScratchDatabase();
  await dropDatabase(databaseUrl);
});

afterAll(async () => {
  runs.forEach(({ child }) => child.kill('SIGKILL'));
  await dropDatabase(databaseUrl);
});

describe('says what to do in two lines', () => {
  test('when PostgreSQL does not answer', async () => {
    const { listener, port } = await listenOnFreePort();
    listener.close();
    const DATABASE_URL = changedUrl({ host: `127.0.0.1:${port}` });

    expect(await complaintOf({ DATABASE_URL })).toEqual([
      `PostgreSQL at 127.0.0.1:${port} doesn't answer.`,
      expect.stringMatching(/^Start it, or set DATABASE_URL/),
    ]);
  });

  test('when PostgreSQL refuses the user, without the password', async () => {
    const lines = await complaintOf({
      DATABASE_URL: changedUrl({ username: 'no_such_role', password: 'k3pt' }),
    });

    expect(lines).toEqual([
      expect.stringMatching(/^PostgreSQL at .* refused: .*no_such_role/),
      expect.stringContaining('createuser'),
    ]);
    expect(lines.join()).not.toContain('k3pt');
  });

  test('when DATABASE_URL is not an address', async () => {
    expect(await complaintOf({ DATABASE_URL: 'voltmark_dev' })).toEqual([
      'DATABASE_URL is not the address of a PostgreSQL database.',
      expect.stringContaining('postgres://user:password@'),
    ]);
  });
});

describe('started on a missing database, with no Chromium', () => {
  let run;
  beforeAll(async () => {
    run = await startDev({ CHROMIUM_PATH: '/no/such/chromium' });
  });

  test('serves the preview and the API on one port', async () => {
    expect(await (await fetch(run.url)).text()).toContain('id="workbench"');
    const ping = await fetch(`${run.url}/api/ping`, { method: 'HEAD' });
    expect(ping.status).toBe(204);
  });

  test('a second copy says that the port is taken', async () => {
    const PORT = new URL(run.url).port;
    expect(await complaintOf({ PORT })).toEqual([
      `Port ${PORT} is in use.`,
      expect.stringContaining('PORT='),
    ]);
  });

  test('a test login works even while its address is throttled', async () => {
    const { email } = TEST_LOGINS.technician;
    const askForCode = () =>
      apiClient(`${run.url}/api`).post('/auth/code', { email });
    await Promise.all(Array.from({ length: 10 }, askForCode));
    expect((await askForCode()).status).toBe(429);

    const users = await Promise.all(
      Array.from({ length: 7 }, () => logIn(run, 'technician')),
    );

    for (const user of users) {
      expect((await bodyOf(user.get('/me'))).member.role).toBe('technician');
    }
  });

  test('keeps the inbox from a site with another name', async () => {
    const request = get(`${run.url}/workbench/inbox`, {
      headers: { host: 'example.com' },
    });
    const [response] = await once(request, 'response');
    expect(response.resume().statusCode).toBe(403);
  });

  test('only making a PDF fails, and it says why', async () => {
    const answer = await fetch(`${run.url}/workbench/pdf`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ html: '<p>Report</p>', paper: 'a4' }),
    });
    expect(answer.status).toBe(501);
    expect(await answer.text()).toMatch(
      /Chromium was not found.*CHROMIUM_PATH/,
    );
  });

  test('Ctrl-C stops it, and the next start keeps the data as it was left', async () => {
    const admin = await logIn(run, 'admin');
    await bodyOf(admin.patch('/org', { name: 'Renamed' }));
    const before = await bodyOf(admin.get('/sync'));
    expect(before.tests.length).toBeGreaterThan(200);

    run.child.kill('SIGINT');
    expect(await run.ended).toEqual([0, null]);
    await expect(fetch(run.url)).rejects.toThrow('fetch failed');

    const again = await logIn(await startDev(), 'admin');
    const after = await bodyOf(again.get('/sync'));
    expect(after.tests).toEqual(before.tests);
    expect(after.assets).toEqual(before.assets);
    expect(after.organization.name).toBe('Renamed');
  });
});
