import { localDatabaseUrl } from '../test/database.js';
import { livePages } from './server/pages.js';
import { startPreview } from './server/preview.js';
import { SetupProblem } from './server/setupProblem.js';

// Heard from the start, so that Ctrl-C never leaves the demo data half written.
const stopSignal = new Promise(resolve => {
  process.on('SIGINT', resolve).on('SIGTERM', resolve);
});

try {
  const preview = await startPreview({
    databaseUrl: localDatabaseUrl(),
    port: Number(process.env.PORT || 5173),
    servePages: livePages,
  });
  console.log(`
  Voltmark is running. Ctrl-C stops it.

  Preview  ${preview.url}
  API      ${preview.url}/api
`);
  await stopSignal;
  await preview.stop();
  process.exit(0);
} catch (error) {
  console.error(error instanceof SetupProblem ? error.message : error);
  process.exit(1);
}
