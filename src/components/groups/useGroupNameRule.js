import { useSelector } from 'react-redux';
import { refused } from '../../../rules/support/checkResult.js';
import { GROUP_FIELDS } from '../../../rules/records/checks.js';
import { uniqueKey } from '../../../rules/records/kinds.js';
import { selectGroups } from '../../Store/groups.js';

// Checks a name for this group, or with none, for a new one. A group may keep its name even where
// another has it too, as when sharing kept the two from merging.
export function useGroupNameRule(group) {
  const groups = useSelector(selectGroups);
  return text => {
    const result = GROUP_FIELDS.name(text);
    const key = result.ok && uniqueKey('groups', { name: result.value });
    const isTaken =
      key !== uniqueKey('groups', group) &&
      groups.some(other => uniqueKey('groups', other) === key);
    return isTaken ? refused('group_name_taken') : result;
  };
}
