import {
  DEFAULT_TEST_INTERVAL_DAYS,
  readContactLine,
  readOrganizationName,
  readTestInterval,
} from '../../rules/accounts/fields.js';
import { DAY_MS } from '../../rules/history.js';
import {
  CONNECTION_CODE_LENGTH,
  INVITE_CODE_LENGTH,
  INVITE_DAYS,
  JOIN_CODE_ALPHABET,
  readInviteCode,
} from '../../rules/accounts/joinCodes.js';
import { isAdmin, isOnlyAdmin } from '../../rules/accounts/roles.js';
import { refuse, valueOf } from './refusal.js';
import {
  isActive,
  membershipView,
  memberView,
  organizationOf,
  organizationView,
  teamOf,
} from './views.js';

const ORGANIZATION_FIELDS = {
  name: readOrganizationName,
  contactLine: readContactLine,
  testIntervalDays: readTestInterval,
};

// Someone who rejoins gets their old member id.
function admit({ data, user, member: current, now, newId }, orgId, role) {
  if (current) {
    refuse(409, 'already_in_organization');
  }
  const { email } = user;
  let member = teamOf(data, orgId).find(each => each.email === email);
  if (!member) {
    member = { id: newId(), orgId, email, displayName: null };
    data.members.push(member);
  }
  const joinedAt = now.toISOString();
  return Object.assign(member, { role, status: 'active', joinedAt });
}

function createOrganization(call) {
  const { data, body, newId, newCode } = call;
  const name = valueOf(readOrganizationName(body.name));
  const member = admit(call, newId(), 'admin');
  data.organizations.push({
    id: member.orgId,
    name,
    contactLine: null,
    testIntervalDays: DEFAULT_TEST_INTERVAL_DAYS,
    connectionCode: newCode(JOIN_CODE_ALPHABET, CONNECTION_CODE_LENGTH),
    version: 0,
    epoch: newId(),
  });
  return membershipView(data, member);
}

function updateOrganization({ data, member, body }) {
  const changes = Object.entries(ORGANIZATION_FIELDS)
    .filter(([field]) => field in body)
    .map(([field, read]) => [field, valueOf(read(body[field]))]);
  const organization = organizationOf(data, member.orgId);
  Object.assign(organization, Object.fromEntries(changes));
  return { organization: organizationView(organization) };
}

const inviteView = ({ id, code, expiresAt }) => ({ id, code, expiresAt });

const openInvites = ({ data, now }) =>
  data.invites.filter(invite => invite.expiresAt > now.toISOString());

const ownInvites = call =>
  openInvites(call).filter(({ orgId }) => orgId === call.member.orgId);

function dropInvites(data, isDropped) {
  data.invites = data.invites.filter(invite => !isDropped(invite));
}

export function cancelInvitesKnownTo(data, member) {
  dropInvites(data, ({ orgId }) => isAdmin(member) && orgId === member.orgId);
}

function createInvite({ data, member, now, newId, newCode }) {
  const invite = {
    id: newId(),
    code: newCode(JOIN_CODE_ALPHABET, INVITE_CODE_LENGTH),
    orgId: member.orgId,
    expiresAt: new Date(now.getTime() + INVITE_DAYS * DAY_MS).toISOString(),
  };
  data.invites.unshift(invite);
  return inviteView(invite);
}

const listInvites = call => ({ invites: ownInvites(call).map(inviteView) });

function cancelInvite(call) {
  const isThisInvite = invite => invite.id === call.id;
  if (!ownInvites(call).some(isThisInvite)) {
    refuse(404, 'invite_not_found');
  }
  dropInvites(call.data, isThisInvite);
}

function join(call) {
  const code = valueOf(readInviteCode(call.body.code));
  const isThisInvite = invite => invite.code === code;
  const { orgId } =
    openInvites(call).find(isThisInvite) ?? refuse(404, 'invite_not_found');
  const member = admit(call, orgId, 'technician');
  dropInvites(call.data, isThisInvite);
  return membershipView(call.data, member);
}

const activeTeam = ({ data, member }) =>
  teamOf(data, member.orgId).filter(isActive);

const listMembers = call => ({
  members: activeTeam(call).map(({ orgId, status, ...shown }) => shown),
});

function changeTeammate(call, changes) {
  const team = activeTeam(call);
  const teammate =
    team.find(({ id }) => id === call.id) ?? refuse(404, 'member_not_found');
  if (changes.role !== 'admin') {
    if (isOnlyAdmin(teammate, team)) {
      refuse(409, 'last_admin');
    }
    cancelInvitesKnownTo(call.data, teammate);
  }
  return Object.assign(teammate, changes);
}

const changeRole = call => ({
  member: memberView(changeTeammate(call, { role: call.body.role })),
});

function removeMember(call) {
  const { email } = changeTeammate(call, { status: 'removed' });
  for (const session of Object.values(call.data.sessions)) {
    session.removed ||= session.email === email;
  }
}

export const TEAM_ROUTES = [
  ['POST /org', 'user', createOrganization],
  ['POST /org/join', 'user', join],
  ['PATCH /org', 'admin', updateOrganization],
  ['GET /org/members', 'admin', listMembers],
  ['PATCH /org/members/:id', 'admin', changeRole],
  ['DELETE /org/members/:id', 'admin', removeMember],
  ['GET /org/invites', 'admin', listInvites],
  ['POST /org/invites', 'admin', createInvite],
  ['DELETE /org/invites/:id', 'admin', cancelInvite],
];
