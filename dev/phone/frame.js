import { world } from '../world.js';
import { scrollByDragging } from './dragScroll.js';

// react-native-web takes the root element's size for the window's.
function reportFrameAsWindow(screen) {
  for (const side of ['clientWidth', 'clientHeight']) {
    Object.defineProperty(document.documentElement, side, {
      get: () => screen[side],
    });
  }
  new ResizeObserver(() =>
    window.visualViewport.dispatchEvent(new Event('resize')),
  ).observe(screen);
}

// An open Modal pulls focus back into itself, which would lock the workbench's fields.
function exemptFromFocusTrap(outsiders) {
  const hideFromModal = event => {
    if (outsiders.some(outsider => outsider.matches(':focus-within'))) {
      event.stopPropagation();
    }
  };
  window.addEventListener('focus', hideFromModal, { capture: true });
}

export function keepAppInFrame(screen, outsiders) {
  const applySize = ({ phoneSize }) => {
    document.documentElement.dataset.phoneSize = phoneSize;
  };
  applySize(world.read());
  world.subscribe(applySize);
  reportFrameAsWindow(screen);
  exemptFromFocusTrap(outsiders);
  scrollByDragging();
}

// In a narrow window the phone and the workbench take turns.
export function bringIntoView(id) {
  document.getElementById(id).scrollIntoView({ block: 'nearest' });
  // Safe areas are measured wrongly if the window changed size while the phone was out of view.
  window.dispatchEvent(new Event('resize'));
}
