import { v4 as newId } from 'uuid';
import { AppError } from '../../../rules/support/appError.js';
import { uniqueKey } from '../../../rules/records/kinds.js';
import { selectGroupById, selectGroups } from '../groups.js';
import {
  creation,
  creationOrEdit,
  deletion,
  edit,
  restoration,
  write,
} from './writing.js';

function namesakeOf(state, change) {
  const key = uniqueKey('groups', change);
  return selectGroups(state).find(
    group =>
      key && group.id !== change.id && uniqueKey('groups', group) === key,
  );
}

// A field that is left out keeps its value, and null clears it. Resolves to the group.
// A new group with the name of an existing one is that one, and fills its blanks.
export const saveGroup = fields => async (dispatch, getState) => {
  let id = fields.id ?? newId();
  await dispatch(
    write((save, state) => {
      const groups = creationOrEdit(save, 'groups', { ...fields, id });
      const namesake = namesakeOf(state, groups[0]);
      if (!namesake) {
        return { groups };
      }
      if (fields.id) {
        throw new AppError('group_name_taken', { field: 'name' });
      }
      ({ id } = namesake);
      return {
        groups: creationOrEdit(save, 'groups', { ...fields, ...namesake }),
      };
    }),
  );
  return selectGroupById(getState(), id);
};

// A new group that holds just these assets. Resolves to its id.
export const makeGroupOf = (name, assets) => async dispatch => {
  const groupId = newId();
  await dispatch(
    write(save => ({
      groups: creation(save, 'groups', { id: groupId, name }),
      assets: assets.flatMap(({ id }) => edit(save, 'assets', { id, groupId })),
    })),
  );
  return groupId;
};

// Its assets keep its id, so they are in no group until it is restored.
export const deleteGroup = id =>
  write(save => ({ groups: deletion(save, 'groups', id) }));

export const restoreGroup = id =>
  write(save => ({ groups: restoration(save, 'groups', id) }));
