.action {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 36px;
  padding: 0 14px;
  border: 1px solid var(--rule);
  border-radius: 10px;
  background: var(--panel);
  color: var(--brand-ink);
  font:
    13px Inter-SemiBold,
    sans-serif;
  cursor: pointer;

  &:enabled:hover {
    border-color: var(--brand);
  }
  &:enabled:active {
    opacity: 0.8;
  }
  &:disabled {
    color: var(--quiet);
    cursor: default;
    opacity: 0.6;
  }
  &.main {
    min-height: 42px;
    border: 0;
    background: var(--brand);
    color: white;
    font-size: 14px;
  }
}

.presets {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(96px, 30%), 1fr));
  gap: 6px;

  button {
    display: flex;
    gap: 6px;
    align-items: center;
    height: 28px;
    padding: 0 8px;
    border: 1px solid var(--rule);
    border-radius: 8px;
    white-space: nowrap;
    background: none;
    color: inherit;
    font:
      12px Inter-Medium,
      sans-serif;
    cursor: pointer;
  }

  button::before {
    width: 7px;
    height: 7px;
    border-radius: 50%;
    background: var(--tone, #94a3b8);
    content: '';
  }
  [data-tone='good'] {
    --tone: #22a559;
  }
  [data-tone='warn'] {
    --tone: #e5a00d;
  }
  [data-tone='bad'] {
    --tone: #e5484d;
  }
  button:hover {
    border-color: var(--brand);
  }
  button[aria-pressed='true'] {
    border-color: var(--brand);
    background: var(--brand-wash);
    color: var(--brand-ink);
  }
}

.entry {
  display: grid;
  gap: 3px;

  label {
    color: var(--quiet);
    font-size: 12px;
    white-space: nowrap;
  }
}

.setting {
  display: grid;
  grid-template-columns: 1fr 128px;
  align-items: center;
  min-height: 38px;
}

.entry :is(input, select, textarea),
.setting select {
  box-sizing: border-box;
  width: 100%;
  min-height: 32px;
  padding: 0 8px;
  border: 1px solid var(--rule);
  border-radius: 8px;
  background: var(--well);
  color: inherit;
  font: inherit;
}

.entry textarea {
  padding: 6px 8px;
  font:
    12px/1.45 ui-monospace,
    Menlo,
    'DejaVu Sans Mono',
    monospace;
  field-sizing: content;
  resize: none;
  word-break: break-all;
}

.toggle {
  justify-self: end;
  width: 44px;
  height: 26px;
  margin: 0;
  appearance: none;
  border-radius: 13px;
  background: radial-gradient(circle, white 10px, transparent 10.5px) left /
    26px no-repeat #8792a2;
  cursor: pointer;
  transition: background 150ms;

  &:checked {
    background-color: var(--brand);
    background-position: right;
  }
}
