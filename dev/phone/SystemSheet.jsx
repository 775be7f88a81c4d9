// The sheet starts below the screen, where autoFocus would scroll the page to reach it.
const focusInPlace = button => button?.focus({ preventScroll: true });

export default function SystemSheet({ title, footnote, onClose, children }) {
  return (
    <div
      className="system-sheet"
      role="dialog"
      aria-label={title}
      onKeyDown={event => event.key === 'Escape' && onClose()}
    >
      <header>
        <h2>{title}</h2>
        <button type="button" ref={focusInPlace} onClick={() => onClose()}>
          Done
        </button>
      </header>
      {children}
      <p className="footnote">{footnote}</p>
    </div>
  );
}
