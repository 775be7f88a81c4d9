export const isActive = member => member.status === 'active';

export const teamOf = (data, orgId) =>
  data.members.filter(member => member.orgId === orgId);

export const organizationOf = (data, orgId) =>
  data.organizations.find(({ id }) => id === orgId);

export const otherSideOf = (data, { fromOrgId, toOrgId }, orgId) =>
  organizationOf(data, fromOrgId === orgId ? toOrgId : fromOrgId);

export const connectionsOf = (data, orgId) =>
  data.connections.filter(
    ({ fromOrgId, toOrgId }) => fromOrgId === orgId || toOrgId === orgId,
  );

export const isOpen = ({ status }) =>
  status === 'pending' || status === 'accepted';

export const memberView = ({ id, role, displayName }) => ({
  id,
  role,
  displayName,
});

export const organizationView = ({ version, epoch, ...shown }) => shown;

export const membershipView = (data, member) => ({
  organization: organizationView(organizationOf(data, member.orgId)),
  member: memberView(member),
});

export const connectionView = (data, connection, orgId) => ({
  id: connection.id,
  status: connection.status,
  direction: connection.toOrgId === orgId ? 'incoming' : 'outgoing',
  organizationName: otherSideOf(data, connection, orgId).name,
  acceptedAt: connection.acceptedAt,
  updatedAt: connection.updatedAt,
});
