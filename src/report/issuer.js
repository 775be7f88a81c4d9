// Whose report it is. Of a connected organization we know only the name, and lend it nothing of ours.
// A revoked connection's records have no issuer, while they wait for the next sync to drop them.
export function issuerOf(
  { sharedBy },
  { organization, members, connections, logo },
) {
  if (sharedBy) {
    const connection = connections.find(({ id }) => id === sharedBy);
    return (
      connection && {
        name: connection.organizationName,
        members: [],
        connections: [],
      }
    );
  }
  const { name, contactLine } = organization;
  return { name, contactLine, logo, members, connections };
}

// Only ever a display name: a member's address is not for customers.
export function technicianOf({ authorId }, { members }) {
  return members.find(({ id }) => id === authorId)?.displayName;
}

// "Tested by Quayside Batteries" for a connection's test in our own report, and otherwise nothing.
export function testedByText(t, { sharedBy }, { connections }) {
  const name = connections.find(({ id }) => id === sharedBy)?.organizationName;
  return name && t('report:testedBy', { replace: { name } });
}
