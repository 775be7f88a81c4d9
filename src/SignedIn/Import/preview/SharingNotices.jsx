import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useAudience } from '../../../components/connections/useAudience.js';
import WhoWillSee from '../../../components/connections/WhoWillSee.jsx';
import { selectGroups } from '../../../Store/groups.js';
import { groupIdsByName } from '../../../Store/files/importing.js';

// [{from, to, count}]: how many assets go from each group, or from none, to each other.
function movesIn({ added, changed }, groups) {
  const ids = groupIdsByName(groups);
  const moves = new Map();
  function note(name, from = null) {
    const to = ids.get(name.toLowerCase()) ?? null;
    const count = 1 + (moves.get(`${from} ${to}`)?.count ?? 0);
    moves.set(`${from} ${to}`, { from, to, count });
  }
  added.forEach(({ fields }) => fields.group && note(fields.group));
  for (const { asset, changes } of changed) {
    const move = changes.find(({ field }) => field === 'group');
    if (move) {
      note(move.after, asset.groupId);
    }
  }
  return [...moves.values()];
}

const countOf = moves => moves.reduce((sum, { count }) => sum + count, 0);

// Who will start and who will stop seeing assets, where the plan moves some into or out of a shared group.
export default function SharingNotices({ plan }) {
  const groups = useSelector(selectGroups);
  const audience = useAudience();
  const moves = useMemo(() => movesIn(plan, groups), [plan, groups]);
  const entering = moves.filter(({ to }) => audience.isShared(to));
  const leaving = moves.filter(
    ({ from, to }) => audience.lost([from], [to]).length > 0,
  );
  return (
    <>
      <WhoWillSee
        groupIds={entering.map(({ to }) => to)}
        count={countOf(entering)}
      />
      <WhoWillSee
        groupIds={[null]}
        leftIds={leaving.map(({ from }) => from)}
        count={countOf(leaving)}
      />
    </>
  );
}
