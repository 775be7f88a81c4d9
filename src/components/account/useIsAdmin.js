import { useSelector } from 'react-redux';
import { isAdmin } from '../../../rules/accounts/roles.js';
import { selectMember } from '../../Store/account/session.js';

export function useIsAdmin() {
  return useSelector(state => isAdmin(selectMember(state)));
}
