import { useRef } from 'react';
import { GUTTER } from '../../look/tokens.js';

// The footer gains a line when Save starts to wait, which may be measured after the page is.
const END_MARGIN = 2.5 * GUTTER;

// Scrolls a part of the page into view when it grows, so that a warning never appears below the fold.
// If it is taller than the page its start shows, unless the form waits for a question at its end.
export function useKeepInView({ waitsFor, attachment }) {
  const scroller = useRef(null);
  const seen = useRef({ offset: 0, pageHeight: 0, height: null }).current;
  const endFirst = waitsFor && !attachment.isDraft;

  function target() {
    const toBottom = seen.y + seen.height + END_MARGIN - seen.pageHeight;
    return endFirst ? toBottom : Math.min(seen.y, toBottom);
  }
  const show = () => scroller.current.scrollTo({ y: target() });

  function onLayout({ nativeEvent: { layout } }) {
    const grew = seen.height !== null && layout.height > seen.height;
    // The button that adds a battery must stay under the user's finger.
    const isCounting = seen.isDraft && attachment.isDraft && waitsFor;
    Object.assign(seen, {
      height: layout.height,
      y: layout.y,
      isDraft: attachment.isDraft,
    });
    if (grew && target() > seen.offset && !isCounting) {
      show();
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
  return { scrollProps, onLayout, show };
}
