import { useForm } from 'react-hook-form';
import Button from '../components/ui/Button.jsx';
import ErrorNotice from '../components/ui/ErrorNotice.jsx';
import FormField from '../components/ui/FormField.jsx';
import { useAction } from '../hooks/useAction.js';

// A field on the teal panel with its own button. `onSubmit` gets the value that `rule` cleaned.
export default function OneFieldForm({
  rule,
  onSubmit,
  submitLabel,
  variant = 'onBrand',
  ...field
}) {
  const { control, handleSubmit } = useForm({
    defaultValues: { typed: '' },
  });
  const submit = useAction(
    handleSubmit(({ typed }) => onSubmit(rule(typed).value)),
  );
  return (
    <>
      <FormField
        control={control}
        name="typed"
        rule={rule}
        skin="brand"
        enterKeyHint="go"
        onSubmitEditing={() => submit.run()}
        {...field}
      />
      <ErrorNotice error={submit.error} />
      <Button
        variant={variant}
        label={submitLabel}
        busy={submit.busy}
        onPress={submit.run}
      />
    </>
  );
}
