import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { choosersOf, coversGroup } from '../../../rules/accounts/shares.js';
import { selectOpenConnections } from '../../Store/connections/connections.js';
import { selectClosedGroupIds } from '../../Store/connections/sharing.js';

export const namesOf = connections =>
  connections.map(({ organizationName }) => organizationName).join(', ');

// Which connections see a group's assets. A null id stands for the assets in no group.
export function useAudience() {
  const { t } = useTranslation('sharing');
  const connections = useSelector(selectOpenConnections);
  const closedIds = useSelector(selectClosedGroupIds);
  const of = id => connections.filter(({ share }) => coversGroup(share, id));
  const isShared = id => choosersOf(connections, id).length > 0;
  const isClosed = id => closedIds.includes(id);
  const seesAny = (connection, ids) =>
    ids.some(id => coversGroup(connection.share, id));

  return {
    of,
    isShared,
    isClosed,
    // Whether only an admin may merge these two assets, or undo that.
    keepsApart: ({ groupId: first }, { groupId: second }) =>
      first !== second && [first, second].some(isClosed),
    // "Shared with …", for a group that was chosen for a connection.
    text: id =>
      isShared(id) ? t('sharedWith', { names: namesOf(of(id)) }) : undefined,
    // Those that stop seeing assets which move between these groups.
    lost: (fromIds, toIds) =>
      connections.filter(
        each => seesAny(each, fromIds) && !seesAny(each, [null, ...toIds]),
      ),
  };
}
