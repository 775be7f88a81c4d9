import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

// Screens that are open together ask with different arguments.
const REMEMBERED_CALLS = 6;

export function sameItems(first, second) {
  return (
    first.length === second.length &&
    first.every((item, index) => item === second[index])
  );
}

// A selector whose list keeps its reference while it holds the same items.
export const createListSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { maxSize: REMEMBERED_CALLS, resultEqualityCheck: sameItems },
  argsMemoize: lruMemoize,
  // This check calls `sameItems` with things that are not lists.
  devModeChecks: { inputStabilityCheck: 'never' },
});
