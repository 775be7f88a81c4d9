import { startRealServer } from './loadedServer.js';
import { createStandInServer } from './standInServer/index.js';

// Runs the same tests on each, so that the stand-in can't drift from the real server.
// The object that `defineTests` receives is filled in before the first test.
export function describeBothServers(defineTests) {
  describe.each([
    ['the real server', startRealServer],
    ['the stand-in server', createStandInServer],
  ])('%s', (_name, start) => {
    const server = {};
    beforeAll(async () => Object.assign(server, await start()));
    afterAll(() => server.stop?.());
    defineTests(server);
  });
}
