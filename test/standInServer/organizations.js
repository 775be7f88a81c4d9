import { withReadings } from '../../rules/codes/acceptedCode.js';
import { checkIsNewcomer } from '../../rules/accounts/access.js';
import {
  DEFAULT_TEST_INTERVAL_DAYS,
  readContactLine,
  readDisplayName,
  readOrganizationName,
  readTestInterval,
} from '../../rules/accounts/fields.js';
import {
  CONNECTION_CODE_LENGTH,
  JOIN_CODE_ALPHABET,
  readInviteCode,
} from '../../rules/accounts/joinCodes.js';
import {
  admitted,
  endsByMove,
  inviteNotFound,
} from '../../rules/accounts/team.js';
import { describeOrganization } from '../../rules/accounts/views.js';
import { groupScans } from '../../rules/standing/scans.js';
import { bringRecords } from './bringing.js';
import { fieldsOf, valueOf } from './refusal.js';
import { endMembership, endOtherSessions, isUsable } from './team.js';
import { membershipView, organizationOf, teamOf } from './views.js';

const ORGANIZATION_FIELDS = {
  name: readOrganizationName,
  contactLine: readContactLine,
  testIntervalDays: readTestInterval,
};

function admit({ data, user, member: former, body, now, newId }, orgId, role) {
  const { email } = user;
  const fields = admitted(role, now.toISOString(), {
    displayName: valueOf(readDisplayName(body.displayName)),
    move: body.move,
    former,
  });
  let member = teamOf(data, orgId).find(each => each.email === email);
  if (!member) {
    member = { id: newId(), orgId, email, displayName: null };
    data.members.push(member);
  }
  return Object.assign(member, fields);
}

function createOrganization(call) {
  const { data, body, newId, newCode } = call;
  const name = valueOf(readOrganizationName(body.name));
  checkIsNewcomer(call.member);
  const member = admit(call, newId(), 'admin');
  const wasRestored = data.organizations.some(
    each => each.epoch !== each.firstEpoch,
  );
  data.organizations.push({
    id: member.orgId,
    name,
    contactLine: null,
    testIntervalDays: DEFAULT_TEST_INTERVAL_DAYS,
    connectionCode: newCode(JOIN_CODE_ALPHABET, CONNECTION_CODE_LENGTH),
    version: 0,
    epoch: member.orgId,
    firstEpoch: body.madeAgain && wasRestored ? null : member.orgId,
  });
  return membershipView(data, member);
}

function updateOrganization({ data, member, body }) {
  const organization = organizationOf(data, member.orgId);
  Object.assign(organization, fieldsOf(body, ORGANIZATION_FIELDS));
  return { organization: describeOrganization(organization) };
}

// Its records stay in memory, where nobody can reach them.
export function eraseOrganization({ data, member: { orgId } }) {
  for (const list of ['organizations', 'members', 'invites', 'connections']) {
    data[list] = data[list].filter(
      row => ![row.id, row.orgId, row.fromOrgId, row.toOrgId].includes(orgId),
    );
  }
}

async function join(call) {
  const { data, member: former, body, now } = call;
  const code = valueOf(readInviteCode(body.code));
  const invite = data.invites.find(each => each.code === code);
  if (former && former.id === invite?.usedBy) {
    return membershipView(data, former);
  }
  if (!invite || !isUsable(invite, now)) {
    throw inviteNotFound();
  }
  const { orgId } = invite;
  const formerEnds =
    former &&
    endsByMove(former, teamOf(data, former.orgId), { orgId, move: body.move });
  if (former && !formerEnds) {
    endMembership(call);
  }
  const member = admit(call, orgId, 'technician');
  invite.usedBy = member.id;
  if (former) {
    endOtherSessions(call);
  }
  if (formerEnds && body.move === 'bring') {
    await bringRecords(call, former, member);
  }
  if (formerEnds) {
    eraseOrganization(call);
  }
  return membershipView(data, member);
}

function countRecords({ data, member }) {
  const live = kind =>
    Object.values(data[kind]).filter(
      ({ orgId, deletedAt }) => orgId === member.orgId && !deletedAt,
    );
  const scans = live('tests').map(scan => withReadings(scan));
  return { assets: live('assets').length, tests: groupScans(scans).length };
}

export const ORGANIZATION_ROUTES = [
  ['POST /org', 'user', createOrganization],
  ['POST /org/join', 'user', join],
  ['PATCH /org', 'admin', updateOrganization],
  ['GET /org/totals', 'member', countRecords],
];
