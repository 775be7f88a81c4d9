import { useSelector } from 'react-redux';
import { selectConnections } from '../../Store/account/session.js';

// The connected organization that a record came from, or undefined for our own.
export function useSharerName({ sharedBy }) {
  return useSelector(
    state =>
      selectConnections(state).find(({ id }) => id === sharedBy)
        ?.organizationName,
  );
}
