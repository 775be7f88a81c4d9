.system-scrim {
  z-index: 2;
  display: flex;
  flex-direction: column;
  background: #00000073;
  color: var(--ink);
  font:
    15px/1.45 Inter-Regular,
    sans-serif;

  button {
    min-height: 48px;
    padding: 0 16px;
    border: 0;
    background: none;
    color: light-dark(#1d4ed8, #93c5fd);
    font:
      16px Inter-SemiBold,
      sans-serif;
    cursor: pointer;
  }
}

.system-sheet {
  box-sizing: border-box;
  max-height: calc(100% - var(--inset-top) - 12px);
  margin-top: auto;
  padding: 8px 20px calc(var(--inset-bottom) + 8px);
  overflow-y: auto;
  border-radius: 20px 20px 0 0;
  background: var(--panel);
  overflow-wrap: anywhere;
  animation: rise 200ms ease-out;

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    margin-right: -16px;
  }
  h2 {
    margin: 0;
    font:
      18px Inter-Bold,
      sans-serif;
  }
  dl {
    display: grid;
    grid-template-columns: max-content 1fr;
    margin: 0;
  }
  dt,
  dd {
    margin: 0;
    padding: 10px 0;
    border-bottom: 1px solid var(--rule);
  }
  dt {
    padding-right: 12px;
    color: var(--quiet);
  }
  .setting {
    min-height: 48px;
  }
  .message {
    white-space: pre-wrap;
  }
  .footnote {
    margin: 14px 0 0;
    color: var(--quiet);
    font-size: 12px;
  }
}

.attachment {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 12px;
  align-items: center;
  padding: 14px;
  border: 1px solid var(--rule);
  border-radius: 12px;
  background: var(--well);
  color: var(--brand-ink);
  font-family: Inter-Medium, sans-serif;
}

.system-prompt {
  display: grid;
  grid-template-columns: 1fr 1fr;
  width: 270px;
  margin: auto;
  border-radius: 16px;
  background: var(--panel);

  p {
    grid-column: span 2;
    margin: 0;
    padding: 22px 28px;
    border-bottom: 1px solid var(--rule);
    font:
      17px/1.35 Inter-SemiBold,
      sans-serif;
    text-align: center;
  }
}

@keyframes rise {
  from {
    translate: 0 100%;
  }
}

.date-picker {
  align-self: stretch;
  min-height: 48px;
  padding: 0 12px;
  border: 1px dashed gray;
  border-radius: 12px;
  color-scheme: light;
  font:
    16px Inter-Regular,
    sans-serif;

  &[data-dark='true'] {
    color-scheme: dark;
  }

  &:invalid {
    outline: 2px solid #dc2626;
  }
}
