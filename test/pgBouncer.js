import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import pg from 'pg';

async function freePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

// PgBouncer on loopback with its default settings, in front of one database.
export async function startPgBouncer(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const folder = await mkdtemp(join(tmpdir(), 'pgbouncer-'));
  const listenPort = await freePort();
  await chmod(folder, 0o711);
  await writeFile(join(folder, 'users'), `"${user}" "${password ?? ''}"\n`);
  await writeFile(
    join(folder, 'pgbouncer.ini'),
    `[databases]
${database} = host=${host} port=${port}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${listenPort}
unix_socket_dir =
auth_type = trust
auth_file = users
`,
  );
  // It refuses to run as root, and Debian installs it outside other users' PATH.
  const asUser = process.getuid() === 0 ? ['--user', 'nobody'] : [];
  const child = spawn('pgbouncer', [...asUser, 'pgbouncer.ini'], {
    cwd: folder,
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
  });
  const ended = once(child, 'close');
  const output = [];
  await new Promise((resolve, reject) => {
    createInterface({ input: child.stderr }).on('line', line =>
      line.includes('process up') ? resolve() : output.push(line),
    );
    ended.then(() => reject(new Error(output.join('\n'))), reject);
  });
  return {
    url: `postgres://${encodeURIComponent(user)}@127.0.0.1:${listenPort}/${database}`,
    async stop() {
      child.kill('SIGKILL');
      await ended;
      await rm(folder, { recursive: true });
    },
  };
}
