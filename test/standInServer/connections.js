import {
  checkCodeOwner,
  CONNECTION_STEPS,
  connectionNotFound,
  planRequest,
  planStep,
} from '../../rules/accounts/connections.js';
import { readConnectionCode } from '../../rules/accounts/joinCodes.js';
import { describeConnection } from '../../rules/accounts/views.js';
import { valueOf } from './refusal.js';
import { connectionsOf, openConnectionsOf, organizationOf } from './views.js';

function request({ data, member: { orgId }, body, now, newId }) {
  const code = valueOf(readConnectionCode(body.code));
  const other = data.organizations.find(each => each.connectionCode === code);
  checkCodeOwner(other, orgId);
  const connection = {
    id: newId(),
    ...planRequest({
      orgId,
      other,
      ours: openConnectionsOf(data, orgId),
      theirs: openConnectionsOf(data, other.id),
      now: now.toISOString(),
    }),
  };
  data.connections.push(connection);
  return { connection: describeConnection({ connection, other }) };
}

const take =
  step =>
  ({ data, member: { orgId }, id, now }) => {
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
      planStep(step, { connection, orgId, now: now.toISOString(), versionOf }),
    );
    return { connection: describeConnection(found) };
  };

export const CONNECTION_ROUTES = [
  ['POST /connections', 'admin', request],
  ...CONNECTION_STEPS.map(step => [
    `POST /connections/:id/${step}`,
    'admin',
    take(step),
  ]),
];
