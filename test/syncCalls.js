import { byKind } from '../rules/records/kinds.js';
import { bodyOf } from './apiClient.js';

// `user` is a member from accountHelpers, on either server.
export const push = (user, records) =>
  bodyOf(user.post('/sync', { memberId: user.member.id, ...records }));

// What became of each record: its status, or the reason for a refusal.
const pushKind =
  kind =>
  async (user, ...records) => {
    const answer = await push(user, { [kind]: records });
    return answer[kind].map(({ status, reason }) => reason ?? status);
  };

export const pushGroups = pushKind('groups');
export const pushAssets = pushKind('assets');
export const pushTests = pushKind('tests');

export const pullPage = (user, since = '') =>
  bodyOf(user.get(`/sync?since=${since}`));

// The last page, holding the records of every page.
export async function pullAll(user, since) {
  const pages = [await pullPage(user, since)];
  while (pages.at(-1).more) {
    pages.push(await pullPage(user, pages.at(-1).cursor));
  }
  return {
    ...pages.at(-1),
    ...byKind(kind => pages.flatMap(page => page[kind])),
    pages,
  };
}

export const idsOf = records => records.map(({ id }) => id);

export async function pulledTest(user, { id }) {
  return (await pullAll(user)).tests.find(test => test.id === id);
}
