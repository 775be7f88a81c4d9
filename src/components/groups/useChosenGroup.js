import { useSelector } from 'react-redux';
import { selectChosenGroupId, selectGroupById } from '../../Store/groups.js';

// The group that narrows Home, Assets and the work lists, if any.
export const useChosenGroup = () =>
  useSelector(state => selectGroupById(state, selectChosenGroupId(state)));
