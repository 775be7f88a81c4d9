const SLOP = 8;

function scrollerAround(element, axis) {
  const [overflow, whole, shown] =
    axis === 'left'
      ? ['overflowX', 'scrollWidth', 'clientWidth']
      : ['overflowY', 'scrollHeight', 'clientHeight'];
  for (let box = element; box; box = box.parentElement) {
    if (
      /auto|scroll/.test(getComputedStyle(box)[overflow]) &&
      box[whole] > box[shown]
    ) {
      return box;
    }
  }
  return null;
}

function follow(press) {
  const release = new AbortController();
  const untilRelease = { signal: release.signal, capture: true };
  let last = press;
  let axis = null;
  let scroller = null;

  function drag(move) {
    const by = { left: last.x - move.x, top: last.y - move.y };
    if (!axis && Math.hypot(by.left, by.top) > SLOP) {
      axis = Math.abs(by.left) > Math.abs(by.top) ? 'left' : 'top';
      scroller = scrollerAround(press.target, axis);
    }
    if (scroller) {
      scroller.scrollBy({ [axis]: by[axis] });
      getSelection().empty();
      last = move;
    }
  }

  window.addEventListener('pointermove', drag, untilRelease);
  // A drag ends in a click, which must not press the row under it.
  window.addEventListener(
    'click',
    click => scroller && click.stopPropagation(),
    untilRelease,
  );
  for (const ending of ['pointerup', 'pointercancel']) {
    window.addEventListener(
      ending,
      () => setTimeout(() => release.abort()),
      untilRelease,
    );
  }
}

// Lets a mouse drag the app's lists as a finger would.
export function scrollByDragging() {
  window.addEventListener('pointerdown', press => {
    const isLeftButton = press.pointerType === 'mouse' && press.button === 0;
    if (isLeftButton && !press.target.closest('#workbench, input, textarea')) {
      follow(press);
    }
  });
}
