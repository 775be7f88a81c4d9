import { selectStanding, selectWorkList } from './fleet.js';

// Due lists the overdue first and the never tested after them. This finds the boundary by halving.
export function selectOverdueCount(state, filter) {
  const assets = filter.list === 'due' ? selectWorkList(state, filter) : [];
  let [low, high] = [0, assets.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    const { findings } = selectStanding(state, assets[middle].id, filter.now);
    const isOverdue = findings.some(({ type }) => type === 'overdue');
    [low, high] = isOverdue ? [middle + 1, high] : [low, middle];
  }
  return low;
}
