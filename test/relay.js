import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

// A loopback relay in front of a service, which can then go away and come back without being stopped.
// `target` is what net.connect() takes.
export async function startRelay(target) {
  const sockets = new Set();
  const greetings = [];
  let state = 'open';

  function forward(from, to) {
    sockets.add(from);
    from
      .setNoDelay()
      .on('data', chunk => {
        // One lost chunk spoils the connection for good.
        if (state === 'silent') {
          from.pause();
        } else {
          to.write(chunk);
        }
      })
      .on('error', () => to.destroy())
      .on('close', () => {
        sockets.delete(from);
        if (state !== 'silent') {
          to.end();
        }
      });
  }

  const listener = createServer(client => {
    if (state === 'cut') {
      client.destroy();
      return;
    }
    client.once('data', chunk => greetings.push(chunk));
    const service = connect(target);
    forward(client, service);
    forward(service, client);
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');

  function cut() {
    state = 'cut';
    sockets.forEach(socket => socket.destroy());
  }

  return {
    host: `127.0.0.1:${listener.address().port}`,
    // What each client sent first.
    greetings,
    // As when the service stops: every connection closes.
    cut,
    // As when its network fails: nothing arrives, and nothing closes.
    silence() {
      state = 'silent';
    },
    mend() {
      state = 'open';
    },
    async stop() {
      cut();
      await once(listener.close(), 'close');
    },
  };
}

// A relay in front of PostgreSQL, with the `url` that reaches the same database through it.
export async function startDatabaseRelay(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const relay = await startRelay(
    host.startsWith('/')
      ? { path: `${host}/.s.PGSQL.${port}` }
      : { host, port },
  );
  const login = [user, password ?? ''].map(encodeURIComponent).join(':');
  return { ...relay, url: `postgres://${login}@${relay.host}/${database}` };
}
