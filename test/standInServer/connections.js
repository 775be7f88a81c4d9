import {
  checkCodeOwner,
  CONNECTION_CALLS,
  connectionNotFound,
  planRequest,
} from '../../rules/accounts/connections.js';
import { readConnectionCode } from '../../rules/accounts/joinCodes.js';
import { readShare } from '../../rules/accounts/shares.js';
import { describeConnection } from '../../rules/accounts/views.js';
import { updateLedgers } from './ledger.js';
import { valueOf } from './refusal.js';
import { connectionsOf, openConnectionsOf, organizationOf } from './views.js';

const groupIdsIn = (data, orgId) =>
  Object.values(data.groups)
    .filter(group => group.orgId === orgId && !group.deletedAt)
    .map(({ id }) => id);

const shareIn = (body, need) =>
  need === 'required' || (need && 'share' in body)
    ? valueOf(readShare(body.share))
    : undefined;

function request({ data, member: { orgId }, body, now, newId }) {
  const code = valueOf(readConnectionCode(body.code));
  const share = shareIn(body, 'optional');
  const other = data.organizations.find(each => each.connectionCode === code);
  checkCodeOwner(other, orgId);
  const connection = {
    id: newId(),
    ...planRequest({
      orgId,
      other,
      ours: openConnectionsOf(data, orgId),
      theirs: openConnectionsOf(data, other.id),
      share,
      groupIds: groupIdsIn(data, orgId),
      now: now.toISOString(),
    }),
  };
  connectionsOf(data, orgId)
    .filter(row => row.other === other && row.connection.status === 'declined')
    .forEach(row => (row.connection.dismissedAt ??= now.toISOString()));
  data.connections.push(connection);
  return { connection: describeConnection({ connection, other }) };
}

const take =
  ({ plan, share: need }) =>
  ({ data, member: { orgId }, id, body, now }) => {
    const share = shareIn(body, need);
    const found = connectionsOf(data, orgId).find(
      ({ connection }) => connection.id === id,
    );
    if (!found) {
      throw connectionNotFound();
    }
    const { connection } = found;
    const versionOf = side => organizationOf(data, side).version;
    Object.assign(
      connection,
      plan({
        connection,
        orgId,
        share,
        groupIds: groupIdsIn(data, orgId),
        now: now.toISOString(),
        versionOf,
      }),
    );
    updateLedgers({ data, now }, orgId);
    return { connection: describeConnection(found) };
  };

export const CONNECTION_ROUTES = [
  ['POST /connections', 'admin', request],
  ...CONNECTION_CALLS.map(call => [
    `${call.method.toUpperCase()} /connections/:id${call.path}`,
    'admin',
    take(call),
  ]),
];
