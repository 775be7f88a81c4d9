import { LIMITS } from '../rules/limits.js';
import { KINDS } from '../rules/records/kinds.js';
import { chunksOf } from '../src/sync/chunks.js';
import { push } from './syncCalls.js';

// Pushes any number of records as a member from accountHelpers, and throws if one is refused.
export async function uploadRecords(user, lists) {
  for (const kind of KINDS) {
    for (const batch of chunksOf(lists[kind] ?? [], LIMITS.pushBatch)) {
      const answer = await push(user, { [kind]: batch });
      const refused = answer[kind].find(({ status }) => status === 'refused');
      if (refused) {
        throw new Error(`The API refused a record: ${JSON.stringify(refused)}`);
      }
    }
  }
}
