import { setTimeout as sleep } from 'node:timers/promises';

export async function until(isTrue) {
  while (!(await isTrue())) {
    await sleep(10, undefined, { ref: false });
  }
}

// Holds what a statement locks, so that a test can stop requests midway.
export async function holdLock(server, statement, values) {
  const client = await server.db.$client.connect();
  await client.query('begin');
  await client.query(statement, values);
  const waiting = () =>
    server.query(
      `select from pg_stat_activity
       where datname = current_database() and wait_event_type = 'Lock'`,
    );
  return {
    untilWaiting: count => until(async () => (await waiting()).length >= count),
    async release() {
      await client.query('commit');
      client.release();
    },
  };
}

// Pushes then wait with their organization locked and their versions taken.
export const holdTestWrites = server =>
  holdLock(server, 'lock table tests in share mode');
