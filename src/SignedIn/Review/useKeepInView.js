import { useRef } from 'react';
import { GUTTER } from '../../look/tokens.js';

// Scrolls a part of the page into view when it grows, so that a warning never appears below the fold.
// If it is taller than the page, its start shows, unless the form waits for the question at its end.
export function useKeepInView({ waitsFor, attachment }) {
  const endFirst = waitsFor && !attachment.editing;
  const scroller = useRef(null);
  const seen = useRef({ offset: 0, pageHeight: 0, height: null }).current;

  function onLayout({ nativeEvent: { layout } }) {
    const grew = seen.height !== null && layout.height > seen.height;
    const toBottom = layout.y + layout.height + GUTTER - seen.pageHeight;
    const y = endFirst ? toBottom : Math.min(layout.y, toBottom);
    seen.height = layout.height;
    if (grew && y > seen.offset) {
      scroller.current.scrollTo({ y });
    }
  }

  const scrollProps = {
    ref: scroller,
    scrollEventThrottle: 100,
    onScroll({ nativeEvent }) {
      seen.offset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      seen.pageHeight = nativeEvent.layout.height;
    },
  };
  return { scrollProps, onLayout };
}
