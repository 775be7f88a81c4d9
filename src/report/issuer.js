// Whose report it is. Of a connected organization we know only the name, and lend it nothing of ours.
// A revoked connection's records have no issuer, while they wait for the next sync to drop them.
export function issuerOf({ sharedBy }, { organization, members, connections }) {
  if (sharedBy) {
    const connection = connections.find(({ id }) => id === sharedBy);
    return connection && { name: connection.organizationName, members: [] };
  }
  const { name, contactLine, testIntervalDays } = organization;
  return { name, contactLine, testIntervalDays, members };
}

export function technicianOf({ authorId }, { members }) {
  return members.find(({ id }) => id === authorId)?.displayName;
}
