import { bundledPages } from '../../../dev/server/pages.js';
import { startPreview } from '../../../dev/server/preview.js';
import { createScratchDatabase, dropDatabase } from '../../../test/database.js';

// A run gets its own preview, database and port, unless PREVIEW_URL names one that is running.
export default async function servePreview() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const databaseUrl = await createScratchDatabase();
  const preview = await startPreview({
    databaseUrl,
    port: 0,
    servePages: bundledPages,
  }).catch(async error => {
    await dropDatabase(databaseUrl);
    throw error;
  });
  process.env.PREVIEW_URL = preview.url;
  return async () => {
    await preview.stop();
    await dropDatabase(databaseUrl);
  };
}
