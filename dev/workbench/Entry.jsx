import { useId } from 'react';

// A labelled text box, or a list when `options` maps values to their names.
export default function Entry({
  label,
  options,
  onChange,
  className = 'entry',
  ...rest
}) {
  const id = useId();
  const shared = { id, onChange: e => onChange(e.target.value), ...rest };
  const TextBox = rest.rows ? 'textarea' : 'input';

  return (
    <div className={className}>
      <label htmlFor={id}>{label}</label>
      {options ? (
        <select {...shared}>
          {Object.entries(options).map(([value, name]) => (
            <option key={value} value={value} label={name} />
          ))}
        </select>
      ) : (
        <TextBox {...shared} spellCheck={false} autoComplete="off" />
      )}
    </div>
  );
}
