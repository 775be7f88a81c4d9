import { randomInt } from 'node:crypto';
import { accountHelpers } from '../../../test/apiClient.js';
import { createBuilders } from '../../../test/records.js';
import { uploadRecords } from '../../../test/uploadRecords.js';

// Sets things up behind the app's back, through the preview's real API and inbox.
export function cloudAt(previewUrl) {
  async function codeFor(to) {
    const query = new URLSearchParams({ to });
    const answer = await fetch(`${previewUrl}/workbench/inbox?${query}`);
    return (await answer.json())[0]?.code;
  }

  return {
    ...accountHelpers(`${previewUrl}/api`, codeFor),
    // Tests share a database, where no two records may have one id.
    ...createBuilders(randomInt(2 ** 30)),
    codeFor,
    seed: uploadRecords,
  };
}
