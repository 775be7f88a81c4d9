import { useSelector } from 'react-redux';
import { technicianName } from '../../../rules/accounts/technicianName.js';
import {
  selectConnections,
  selectMembers,
} from '../../Store/account/session.js';

// Gives a function that names who made a test: a connected organization or a teammate.
// It gives null for a teammate with no name, and for someone who works alone.
export function useAuthorName() {
  const connections = useSelector(selectConnections);
  const members = useSelector(selectMembers);
  return ({ sharedBy, authorId }) => {
    if (sharedBy) {
      return connections.find(({ id }) => id === sharedBy)?.organizationName;
    }
    return members.length > 1
      ? technicianName(members.find(({ id }) => id === authorId))
      : null;
  };
}
