import { useController } from 'react-hook-form';
import { useErrorText } from './useErrorText.js';
import Field from './Field.jsx';

// `rule` is a check from rules/: text to {ok} or {ok: false, reason, details?}. The form keeps the text as typed.
export default function FormField({ control, name, rule, error, ...props }) {
  const errorText = useErrorText();

  function validate(text) {
    const { ok, reason, details } = rule(text ?? '');
    return ok || errorText({ code: reason, details });
  }

  const { field, fieldState } = useController({
    control,
    name,
    rules: rule && { validate },
  });
  return (
    <Field
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? error}
      {...props}
    />
  );
}
