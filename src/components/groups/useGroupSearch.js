import { useDeferredValue, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectChosenGroupId } from '../../Store/groups.js';

// A search box over a list that the chosen group narrows. `widen` takes this one search to every group.
export function useGroupSearch(start = {}) {
  const chosenGroupId = useSelector(selectChosenGroupId);
  const [typed, setText] = useState(start.typed ?? '');
  const [widenedFrom, setWidenedFrom] = useState(
    start.widened ? chosenGroupId : null,
  );
  const query = useDeferredValue(typed.trim());
  const widened = widenedFrom !== null && widenedFrom === chosenGroupId;

  function setTyped(text) {
    setText(text);
    if (!text.trim()) {
      setWidenedFrom(null);
    }
  }

  return {
    typed,
    setTyped,
    query,
    groupId: widened ? null : chosenGroupId,
    widened,
    widen: () => setWidenedFrom(chosenGroupId),
    narrow: () => setWidenedFrom(null),
  };
}
