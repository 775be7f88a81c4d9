import { sendDigests } from '../server/services/digests/sending.js';
import { bodyOf } from './apiClient.js';
import { startRealServer } from './realServer.js';

// A Wednesday, and the morning of the Monday after it.
export const MIDWEEK = '2026-10-07T12:00:00.000Z';
export const MONDAY = '2026-10-12T07:00:00.000Z';

// A real server whose clock stands still, at MIDWEEK when each test starts.
export function serverForDigests() {
  const server = {
    setTime(time) {
      server.clock.now = () => new Date(time);
    },
    // Gives the mail that went out. `changes` replace parts of the server's context.
    async sendAt(time, changes) {
      const { messages } = server.inbox;
      const before = messages.length;
      server.setTime(time);
      await sendDigests({ ...server.context, ...changes });
      return messages.slice(before);
    },
  };
  beforeAll(async () => Object.assign(server, await startRealServer()));
  beforeEach(async () => {
    server.setTime(MIDWEEK);
    await server.query('delete from digests');
  });
  afterAll(() => server.stop());
  return server;
}

export async function subscribe(user, wish) {
  const call = user.post('/me/digest', { frequency: 'weekly', ...wish });
  return (await bodyOf(call)).digest;
}
