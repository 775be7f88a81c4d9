import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { readDisplayName } from '../../../rules/accounts/fields.js';
import FormField from '../../components/ui/FormField.jsx';
import SaveButton from '../../components/ui/SaveButton.jsx';
import { useAction } from '../../hooks/useAction.js';
import { changeMember } from '../../Store/account/team.js';

export default function NameForm({ member, onSaved }) {
  const { t } = useTranslation('team');
  const dispatch = useDispatch();
  const { control, handleSubmit } = useForm({
    defaultValues: { name: member.displayName ?? '' },
  });
  const save = useAction(
    handleSubmit(async ({ name }) => {
      const displayName = readDisplayName(name).value;
      await dispatch(changeMember(member.id, { displayName }));
      await onSaved();
    }),
  );
  return (
    <>
      <FormField
        control={control}
        name="name"
        rule={readDisplayName}
        label={t('rename.label')}
        hint={t('rename.hint')}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => save.run()}
      />
      <SaveButton action={save} />
    </>
  );
}
