export default function PermissionPrompt({ name, onClose }) {
  const question = `Let Voltmark use your ${name}?`;
  return (
    <div className="system-prompt" role="alertdialog" aria-label={question}>
      <p>{question}</p>
      <button type="button" onClick={() => onClose(false)}>
        Refuse
      </button>
      <button type="button" autoFocus onClick={() => onClose(true)}>
        Allow
      </button>
    </div>
  );
}
