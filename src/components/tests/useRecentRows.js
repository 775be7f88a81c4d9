import { useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useFormat } from '../../context/LocaleContext.jsx';
import { selectRecentRows } from '../../Store/recentRows.js';
import { withSectionTitles } from '../ui/withSectionTitles.js';

const FIRST_PAGE = 20;

// A <List>'s data for <RecentRow>: the newest tests and visits, by the day they were saved.
// More come as the list nears its end, so that a long history is never gathered whole.
export function useRecentRows({ query, groupId, sharedBy, now }) {
  const format = useFormat();
  const [page, setPage] = useState({ query, groupId, limit: FIRST_PAGE });
  const limit =
    page.query === query && page.groupId === groupId ? page.limit : FIRST_PAGE;
  const found = useSelector(
    state => selectRecentRows(state, { query, groupId, sharedBy, limit }),
    shallowEqual,
  );
  const rows = useMemo(
    () =>
      withSectionTitles(found, ({ test }) => format.day(test.createdAt, now)),
    [found, format, now],
  );

  function showMore() {
    if (found.length === limit) {
      setPage({ query, groupId, limit: 2 * limit });
    }
  }

  return { rows, showMore };
}
