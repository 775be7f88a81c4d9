.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 14px 16px;
  border: 1px solid var(--rule);
  border-radius: 16px;
  background: var(--panel);

  h2 {
    display: flex;
    gap: 8px;
    align-items: center;
    font:
      14px Inter-SemiBold,
      sans-serif;
  }
  h2 svg {
    color: var(--brand-ink);
  }
  .hint {
    color: var(--quiet);
  }
  .trouble {
    color: var(--trouble);
  }
}

.logins {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(250px, 1fr));
  gap: 6px;

  button {
    display: grid;
    grid-template-columns: 32px 1fr;
    column-gap: 10px;
    padding: 7px 10px;
    border: 1px solid var(--rule);
    border-radius: 12px;
    background: none;
    color: inherit;
    font: inherit;
    text-align: left;
    cursor: pointer;
  }

  button:hover,
  button[aria-busy='true'] {
    border-color: var(--brand);
    background: var(--brand-wash);
  }
  button:disabled {
    cursor: progress;
  }

  button::before {
    grid-row: span 2;
    align-self: center;
    border-radius: 50%;
    background: var(--brand-wash);
    color: var(--brand-ink);
    content: attr(data-initial);
    font:
      14px/32px Inter-Bold,
      sans-serif;
    text-align: center;
    text-transform: uppercase;
  }

  button:first-child::before {
    background: var(--brand);
    color: white;
  }
  small {
    color: var(--quiet);
    font-size: 12px;
  }
}

.mail {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding: 7px 12px;
  border-radius: 10px;
  background: var(--well);
  color: var(--quiet);
  text-decoration: none;

  &:first-of-type {
    background: var(--brand-wash);
    color: var(--brand-ink);
  }
  & + & {
    margin-top: -4px;
  }
  &:hover span {
    text-decoration: underline;
  }
  span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  b {
    font-size: 16px;
    font-variant-numeric: tabular-nums;
    letter-spacing: 0.1em;
  }
}

.dials {
  display: grid;
  grid-template-columns: repeat(3, 1fr) 1.2fr;
  gap: 8px;

  @container (width < 330px) {
    grid-template-columns: 1fr 1fr;
  }
}
.label-fields {
  display: grid;
  grid-template-columns: 2fr 1fr;
  gap: 8px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.lens-panel {
  grid-template-columns: minmax(0, 1fr) 104px;
  gap: 6px 14px;
}

.snapshot {
  grid-area: 1 / 2 / span 3;
  height: 104px;
  overflow: hidden;
  border-radius: 12px;
  background: repeating-linear-gradient(
    135deg,
    var(--well) 0 8px,
    var(--rule) 8px 9px
  );

  img {
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
}
