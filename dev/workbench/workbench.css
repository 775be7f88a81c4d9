#workbench {
  position: absolute;
  top: 0;
  right: 0;
  left: calc(var(--screen-left) + var(--screen-width) + 24px);
  display: grid;
  grid-template-columns: minmax(0, 856px);
  gap: 16px;
  align-content: safe center;
  box-sizing: border-box;
  height: 100dvh;
  padding: 16px 20px;
  overflow-y: auto;
  container-type: inline-size;
  color: var(--ink);
  font:
    13px/1.4 Inter-Regular,
    sans-serif;
  scrollbar-width: thin;

  h1,
  h2,
  p {
    margin: 0;
  }
  b {
    font-family: Inter-SemiBold, sans-serif;
  }
  :focus-visible {
    outline: 2px solid var(--brand-ink);
    outline-offset: 1px;
  }
}

.masthead {
  display: grid;
  grid-template-columns: auto 1fr auto;
  gap: 12px;
  align-items: center;

  h1 {
    font:
      18px/1.3 Inter-Bold,
      sans-serif;
  }
  p {
    color: var(--quiet);
  }
  .to-phone {
    display: none;
  }
}

.columns,
.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  align-items: start;
}
.columns {
  grid-template-columns: minmax(0, 4fr) minmax(0, 5fr);
}

@container (width < 680px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
  .column {
    display: contents;
  }
  .inbox-panel,
  .phone-panel {
    order: 1;
  }
}

@media (width < 820px) {
  /* Focus can nudge the page, which must never rest between the two. */
  html {
    scroll-snap-type: y mandatory;
  }

  #phone,
  #workbench {
    scroll-snap-align: start;
  }

  #workbench {
    top: 100dvh;
    left: 0;
    gap: 0;
    padding: 0 12px 16px;
  }

  .masthead {
    position: sticky;
    z-index: 1;
    top: 0;
    padding: 10px 0;
    background: var(--desk);

    p {
      display: none;
    }
    .to-phone {
      display: flex;
      min-height: 44px;
    }
  }
}
