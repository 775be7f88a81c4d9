:root {
  --screen-width: 390px;
  --tallest: 844px;
  --screen-height: min(var(--tallest), 100dvh - 48px);
  --screen-top: round((100dvh - var(--screen-height)) / 2, 1px);
  --screen-left: max(36px, round((100vw - 1290px) / 2, 1px));
  --screen-radius: 44px;
  --inset-top: 47px;
  --inset-bottom: 26px;
}

:root[data-phone-size='small'] {
  --screen-width: 320px;
  --tallest: 600px;
  --screen-radius: 32px;
  --inset-top: 38px;
  --inset-bottom: 20px;
}

/* The last selector is a Modal: react-native-web appends each to the body. */
#phone,
.over-screen,
body > div:not([id], [style*='safe-area-inset']) {
  position: absolute;
  top: var(--screen-top);
  left: var(--screen-left);
  width: var(--screen-width);
  height: var(--screen-height);
  border-radius: var(--screen-radius);
  /* Makes the screen, not the window, the box that fixed children fill. */
  contain: strict;
}

body > div:not([id]) {
  z-index: 1;
  pointer-events: none;
}

:where(body > div:not([id]) > *) {
  pointer-events: auto;
}

/* A desktop has no notch, so the element that measures env(safe-area-inset-*) is given one. */
body > div[style*='safe-area-inset'] {
  padding-top: calc(var(--screen-top) + var(--inset-top)) !important;
  padding-bottom: calc(
    100dvh - var(--screen-top) - var(--screen-height) + var(--inset-bottom)
  ) !important;
}

#phone {
  display: flex;
  flex-direction: column;
  outline: 2px solid #0b0d11;
  outline-offset: -0.5px;
  box-shadow:
    0 0 0 9px #0b0d11,
    0 0 0 11px #59616d,
    0 24px 56px 8px #0f172a4d;
}

/* A phone's scroll bars take no room. */
body > :not(#workbench) * {
  scrollbar-width: none;
}

.system-bars {
  z-index: 3;
  color: #0b0d11;
  pointer-events: none;

  &[data-on-dark='true'] {
    color: white;
  }
}

.status-bar {
  display: flex;
  gap: 7px;
  align-items: center;
  height: var(--inset-top);
  padding: 0 7% 0 9%;

  &::before {
    flex: 1;
    content: attr(data-time);
    font:
      15px Inter-SemiBold,
      sans-serif;
  }
}

.home-bar {
  position: absolute;
  inset: auto 33% 7px;
  height: 5px;
  border-radius: 3px;
  background: #98a1ae;
}

.island {
  position: absolute;
  top: calc(var(--inset-top) / 2 - 14px);
  left: calc(50% - 52px);
  width: 104px;
  height: 28px;
  border-radius: 14px;
  background: #0b0d11;

  button {
    display: none;
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: inherit;
    background: var(--brand);
    color: white;
    font:
      12px Inter-SemiBold,
      sans-serif;
    cursor: pointer;
    pointer-events: auto;
  }
}

.viewfinder {
  position: absolute;
  inset: 0;
  overflow: hidden;
  background: black;

  &[data-lens='fixed'] canvas {
    filter: blur(0.7px);
  }

  canvas {
    width: 100%;
    height: 100%;
    object-fit: cover;
    /* In steps, because a browser with no GPU is slow to blur each frame. */
    animation: pull-focus steps(5, jump-start);
  }
}

.focus-ring {
  position: absolute;
  width: 64px;
  height: 64px;
  margin: -34px;
  border: 2px solid white;
  border-radius: 50%;
  opacity: 0;
  pointer-events: none;
  animation: focus-ring 700ms;
}

.report-view {
  position: absolute;
  border: 0;
  background: white;
  color-scheme: light;
  transform-origin: 0 0;
}

@keyframes pull-focus {
  from {
    filter: blur(10px) brightness(0.5);
  }
}
@keyframes focus-ring {
  from {
    opacity: 1;
    scale: 1.4;
  }
  50% {
    opacity: 1;
    scale: 1;
  }
}

@media (width < 820px) {
  :root,
  :root[data-phone-size] {
    --screen-width: 100vw;
    --screen-height: 100dvh;
    --screen-left: 0px;
    --screen-radius: 0px;
    --inset-top: 38px;
    --inset-bottom: 20px;
  }

  #phone {
    outline: none;
    box-shadow: none;
  }

  .island button {
    display: block;
  }
}
