import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TEST_FIELDS } from '../../../rules/records/checks.js';
import FormField from '../../components/ui/FormField.jsx';
import SaveButton from '../../components/ui/SaveButton.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import { useAction } from '../../hooks/useAction.js';

// `onSave` gets the job number, or null for none.
export default function JobNumberSheet({ value, onSave, onClose }) {
  const { t } = useTranslation('rounds');
  const { control, handleSubmit } = useForm({
    defaultValues: { jobNumber: value ?? '' },
  });
  const save = useAction(async ({ jobNumber }) => {
    await onSave(TEST_FIELDS.jobNumber(jobNumber).value);
    onClose();
  });
  const submit = handleSubmit(save.run);
  return (
    <Sheet
      visible
      title={t('job.title')}
      onClose={onClose}
      footer={<SaveButton action={save} onPress={submit} />}
    >
      <FormField
        control={control}
        name="jobNumber"
        rule={TEST_FIELDS.jobNumber}
        label={t('job.label')}
        hint={t('job.hint')}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
