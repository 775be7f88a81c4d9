// For screens and exports. Only an admin's phone is given the address of a member with no name.
// Reports go to customers, so they print `displayName` alone.
export const technicianName = member =>
  member?.displayName ?? member?.email ?? null;
