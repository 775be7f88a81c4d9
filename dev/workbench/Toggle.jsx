export default function Toggle({ label, on, onChange }) {
  return (
    <label className="setting">
      {label}
      <input
        type="checkbox"
        role="switch"
        className="toggle"
        checked={on}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
