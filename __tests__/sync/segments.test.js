import { createSegments } from '../../src/sync/segments.js';

test('a frozen finder gives the rows as they were, after edits, additions and drops', () => {
  const rows = [{ id: 'a', sharedBy: 'ended' }, { id: 'b' }, { id: 'c' }];
  const segments = createSegments([rows]);
  const find = segments.freeze();
  const later = [{ id: 'b', notes: 'Edited' }, { id: 'd' }];
  const ids = ['a', 'b', 'c', 'd'];

  segments.plan(later).commit();
  segments.plan([], row => row.sharedBy).commit();

  expect(ids.map(find)).toEqual([...rows, undefined]);
  expect(ids.map(segments.get)).toEqual([
    undefined,
    later[0],
    rows[2],
    later[1],
  ]);
});
