import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../rules/limits.js';
import { TEST_FIELDS } from '../../../rules/records/checks.js';
import DiscardDialog from '../../components/ui/DiscardDialog.jsx';
import FormField from '../../components/ui/FormField.jsx';
import SaveButton from '../../components/ui/SaveButton.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useLeaveGuard } from '../../components/ui/useLeaveGuard.js';

const COUNT_FROM = 0.8 * LIMITS.notes;

// The frame that Review and editing share: notes, Save, and the question before leaving unsaved.
export default function TestFormPage({
  form,
  unsaved,
  discard,
  onSave,
  onSaved,
  scrollProps,
  onShowQuestion,
  children,
}) {
  const { t } = useTranslation('capture');
  const guard = useLeaveGuard(unsaved);
  const save = useAction(async () => {
    if (await form.validate()) {
      const saved = await onSave(form.changes);
      guard.release();
      onSaved(saved);
    }
  });
  const length = [...form.values.notes].length;

  return (
    <Screen
      scrollProps={scrollProps}
      footer={
        <SaveButton
          action={save}
          onShowQuestion={onShowQuestion}
          waitsFor={form.waitsFor && t(`review:waiting.${form.waitsFor}`)}
        />
      }
    >
      {children}
      <FormField
        multiline
        control={form.control}
        name="notes"
        rule={TEST_FIELDS.notes}
        label={t('notes.label')}
        placeholder={t('notes.placeholder')}
        hint={
          length > COUNT_FROM ? `${length} / ${LIMITS.notes}` : t('notes.hint')
        }
      />
      <DiscardDialog guard={guard} {...discard} />
    </Screen>
  );
}
