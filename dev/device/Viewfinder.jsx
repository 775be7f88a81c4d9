import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { readCodes } from '../scene/barcodes.js';
import { FRAME, openFeed } from '../scene/feed.js';
import { useWorld, world } from '../world.js';

const FRAME_MS = 80;
// A camera that has just opened is blurred for a moment, and reads nothing.
const FOCUS_MS = 800;

const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

async function film({ canvas, inView, kind, optics, signal, onFrame }) {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  const feed = await openFeed(inView);
  let codes = null;
  try {
    while (!signal.aborted) {
      // A still scene has the same pixels in every frame, so it is decoded once.
      if (feed.moving || !codes) {
        feed.paint(context, optics);
        const pixels = context.getImageData(0, 0, FRAME.width, FRAME.height);
        codes = inView ? await readCodes(pixels, kind) : [];
      }
      await pause(FRAME_MS);
      if (!signal.aborted) {
        onFrame(codes);
      }
    }
  } finally {
    feed.close();
  }
}

// As a person would after a scan, so that the next scan does not read the same code.
function putDown(subject) {
  if (subject && subject.kind !== 'webcam' && world.read().inView === subject) {
    world.change({ inView: null });
  }
}

export default function Viewfinder({
  kind,
  active,
  torch,
  zoom,
  onCodes,
  onReady,
  onUnavailable,
}) {
  const { lens, inView } = useWorld();
  const canvas = useRef(null);
  const focusedAt = useRef(0);
  const lastRead = useRef(null);
  const [tap, setTap] = useState(null);
  const running = active && lens !== 'none';

  const fail = useEffectEvent(cause => onUnavailable?.(cause));
  const announce = useEffectEvent(fixedFocus =>
    onReady?.({ hasTorch: !fixedFocus, canZoom: true, fixedFocus }),
  );
  const report = useEffectEvent((codes, subject) => {
    if (codes.length > 0 && performance.now() >= focusedAt.current) {
      lastRead.current = subject;
      onCodes(codes);
    }
  });

  useEffect(() => {
    if (lens === 'none') {
      fail('missing');
    } else {
      announce(lens === 'fixed');
    }
  }, [lens]);

  useEffect(() => {
    focusedAt.current = performance.now() + FOCUS_MS;
  }, [running]);

  useEffect(() => {
    if (!running) {
      return undefined;
    }
    const stop = new AbortController();
    film({
      canvas: canvas.current,
      inView,
      kind,
      optics: { torch, zoom },
      signal: stop.signal,
      onFrame: codes => report(codes, inView),
    }).catch(error => {
      console.warn('The stand-in camera stopped.', error);
      fail('failed');
    });
    return () => stop.abort();
  }, [running, inView, kind, torch, zoom]);

  useEffect(() => () => putDown(lastRead.current), []);

  function focusOn({ nativeEvent: { offsetX, offsetY, timeStamp } }) {
    setTap({ at: timeStamp, place: { left: offsetX, top: offsetY } });
  }

  return (
    <div className="viewfinder" data-lens={lens} aria-hidden>
      {running && (
        <canvas
          ref={canvas}
          {...FRAME}
          style={{ animationDuration: `${FOCUS_MS}ms` }}
          onPointerDown={lens === 'autofocus' ? focusOn : undefined}
        />
      )}
      {tap && <i key={tap.at} className="focus-ring" style={tap.place} />}
    </div>
  );
}
