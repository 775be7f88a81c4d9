// Whose report it is. Of a connected organization we know only the name, and lend it nothing of ours.
export function makerOf({ sharedBy }, { organization, members, connections }) {
  if (sharedBy) {
    const { organizationName } = connections.find(({ id }) => id === sharedBy);
    return { name: organizationName, members: [] };
  }
  const { name, contactLine, testIntervalDays } = organization;
  return { name, contactLine, testIntervalDays, members };
}

export function technicianOf({ authorId }, { members }) {
  return members.find(({ id }) => id === authorId)?.displayName;
}
