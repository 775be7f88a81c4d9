import { readDisplayName } from '../../rules/accounts/fields.js';
import {
  INVITE_CODE_LENGTH,
  INVITE_DAYS,
  JOIN_CODE_ALPHABET,
} from '../../rules/accounts/joinCodes.js';
import { isActive } from '../../rules/accounts/roles.js';
import {
  checkRoomForInvite,
  findOutdated,
  inviteNotFound,
  planMemberChange,
} from '../../rules/accounts/team.js';
import {
  describeForAdmin,
  describeInvite,
  describeMember,
} from '../../rules/accounts/views.js';
import { accepted } from '../../rules/support/checkResult.js';
import { DAY_MS } from '../../rules/standing/history.js';
import { fieldsOf } from './refusal.js';
import { store } from './sync.js';
import { teamOf } from './views.js';

export const isUsable = (invite, now) =>
  !invite.usedBy && invite.expiresAt > now.toISOString();

const openInvites = ({ data, member, now }) =>
  data.invites.filter(
    each => each.orgId === member.orgId && isUsable(each, now),
  );

function createInvite(call) {
  const { data, member, now, newId, newCode } = call;
  checkRoomForInvite(openInvites(call).length);
  const invite = {
    id: newId(),
    code: newCode(JOIN_CODE_ALPHABET, INVITE_CODE_LENGTH),
    orgId: member.orgId,
    expiresAt: new Date(now.getTime() + INVITE_DAYS * DAY_MS).toISOString(),
  };
  data.invites.unshift(invite);
  return describeInvite(invite);
}

const listInvites = call => ({
  invites: openInvites(call).map(describeInvite),
});

function dropInvites({ data }, dropped) {
  data.invites = data.invites.filter(invite => !dropped.includes(invite));
}

function cancelInvite(call) {
  const invite = openInvites(call).find(({ id }) => id === call.id);
  if (!invite) {
    throw inviteNotFound();
  }
  dropInvites(call, [invite]);
}

const listMembers = ({ data, member }) => ({
  members: teamOf(data, member.orgId).filter(isActive).map(describeForAdmin),
});

function changeMember(call, id, wanted) {
  const team = teamOf(call.data, call.member.orgId);
  const plan = planMemberChange(team, id, wanted, call.now.toISOString());
  if (plan.cancelsInvites) {
    dropInvites(call, openInvites(call));
  }
  return Object.assign(plan.member, plan.changes);
}

export const endMembership = (call, id = call.member.id) =>
  Object.assign(changeMember(call, id, { status: 'removed' }), {
    digest: null,
  });

export function endSessions({ data }, email, reason, spared) {
  for (const [token, session] of Object.entries(data.sessions)) {
    if (session.email === email && token !== spared) {
      data.sessions[token] = { reason };
    }
  }
}

export const endOtherSessions = call =>
  endSessions(call, call.user.email, 'member_left', call.token);

export function erasePersonalData({ data, now }, member) {
  const changedAt = now.toISOString();
  Object.assign(member, { email: null, displayName: null, changedAt });
  Object.values(data.tests)
    .filter(test => test.authorId === member.id && (test.lat ?? null) !== null)
    .forEach(test => store(data, 'tests', { ...test, lat: null, lng: null }));
}

const update = (call, id, checks) => ({
  member: describeMember(changeMember(call, id, fieldsOf(call.body, checks))),
});

const rename = call =>
  update(call, call.member.id, { displayName: readDisplayName });

const updateTeammate = call =>
  update(call, call.id, { role: accepted, displayName: readDisplayName });

function leaveTeam(call) {
  endMembership(call);
  endOtherSessions(call);
}

function removeTeammate(call) {
  endSessions(call, endMembership(call, call.id).email, 'member_removed');
}

function repeatChange(call) {
  const { data, id, body: known, now } = call;
  const member = findOutdated(teamOf(data, call.member.orgId), id, known, now);
  const backdated = { ...call, now: new Date(known.changedAt) };
  if (isActive(member)) {
    (isActive(known) ? updateTeammate : removeTeammate)(backdated);
  }
  if (member && !isActive(known) && known.accountDeleted) {
    erasePersonalData(backdated, member);
  }
}

export const TEAM_ROUTES = [
  ['PATCH /me', 'member', rename],
  ['POST /org/leave', 'member', leaveTeam],
  ['GET /org/members', 'admin', listMembers],
  ['PATCH /org/members/:id', 'admin', updateTeammate],
  ['DELETE /org/members/:id', 'admin', removeTeammate],
  ['POST /org/members/:id/repeat', 'admin', repeatChange],
  ['GET /org/invites', 'admin', listInvites],
  ['POST /org/invites', 'admin', createInvite],
  ['DELETE /org/invites/:id', 'admin', cancelInvite],
];
