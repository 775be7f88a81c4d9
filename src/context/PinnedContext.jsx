import { createContext, useContext } from 'react';
import { MOST_GROWTH, PINNED_GROWTH } from '../look/textScale.js';

const PinnedContext = createContext(Infinity);

// Wraps what stays put while the page scrolls, such as a footer.
export default function Pinned({ children }) {
  return <PinnedContext value={PINNED_GROWTH}>{children}</PinnedContext>;
}

// Wraps a sheet or dialog, which scrolls even when a pinned control opened it.
export function Unpinned({ children }) {
  return <PinnedContext value={Infinity}>{children}</PinnedContext>;
}

export function useMostGrowth(size) {
  return Math.min(MOST_GROWTH[size], useContext(PinnedContext));
}
