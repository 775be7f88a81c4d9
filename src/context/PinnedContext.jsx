import { createContext, useContext } from 'react';
import { MOST_GROWTH, PINNED_GROWTH } from '../look/textScale.js';

const PinnedContext = createContext(Infinity);

// Wraps what stays put while the page scrolls, such as a footer.
export default function Pinned({ children }) {
  return <PinnedContext value={PINNED_GROWTH}>{children}</PinnedContext>;
}

export function useMostGrowth(size) {
  return Math.min(MOST_GROWTH[size], useContext(PinnedContext));
}
