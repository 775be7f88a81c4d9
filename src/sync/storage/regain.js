import { memberKeys } from './keys.js';
import { addressTag, findLeftBy, handOver } from './leftBehind.js';

export const hasName = (organization, name) =>
  organization.name?.toLowerCase() === name.toLowerCase();

// An organization that was made after the backup is lost whole, and its admin creates it again.
async function wasMadeAgain({ api }, token, former, organization) {
  if (!hasName(former, organization.name)) {
    return false;
  }
  const answer = await api
    .getWith(token, `/organizations/${former.id}`)
    .catch(() => null);
  return answer?.exists === false;
}

// Gives a member what their address left on this phone in the same organization, or in the one
// whose records they brought. Resolves to the team as the phone last knew it.
export async function regainKeys(services, token, membership) {
  const { account, member, organization, broughtFrom } = membership;
  if (!member) {
    return [];
  }
  const keys = memberKeys(account.id, member.id);
  let team;
  for (const left of await findLeftBy(services, addressTag(account.email))) {
    const former = left.label.organization;
    if (
      former.id === organization.id ||
      left.memberId === broughtFrom ||
      (await wasMadeAgain(services, token, former, organization))
    ) {
      if (left.keys.prefix !== keys.prefix) {
        await handOver(services, left, keys);
      }
      team ??= left.label.team;
    }
  }
  return team ?? [];
}
