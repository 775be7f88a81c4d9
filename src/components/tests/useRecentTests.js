import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectRecentTests } from '../../Store/tests.js';

const FIRST_PAGE = 40;

// The newest tests, with more as the list nears its end, so that a long history is never gathered whole.
export function useRecentTests({ query, sharedBy } = {}) {
  const [shown, setShown] = useState({ query, limit: FIRST_PAGE });
  const limit = shown.query === query ? shown.limit : FIRST_PAGE;
  const tests = useSelector(state =>
    selectRecentTests(state, { limit, query, sharedBy }),
  );

  function showMore() {
    if (tests.length === limit) {
      setShown({ query, limit: 2 * limit });
    }
  }

  return { tests, showMore };
}
