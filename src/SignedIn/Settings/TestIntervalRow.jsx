import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { readTestInterval } from '../../../rules/accounts/fields.js';
import Button from '../../components/ui/Button.jsx';
import Chips from '../../components/ui/Chips.jsx';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import FormField from '../../components/ui/FormField.jsx';
import MenuRow from '../../components/ui/MenuRow.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import Text from '../../components/ui/Text.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useIsAdmin } from '../../components/account/useIsAdmin.js';
import { selectOrganization, updateOrganization } from '../../Store/session.js';

const USUAL_INTERVALS = [30, 90, 180];

// The form outlives the sheet, so closing it keeps what was typed.
export default function TestIntervalRow() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const admin = useIsAdmin();
  const { testIntervalDays } = useSelector(selectOrganization);
  const [editing, setEditing] = useState(false);
  const { control, handleSubmit, setValue } = useForm({
    values: { days: String(testIntervalDays) },
  });
  const typed = useWatch({ control, name: 'days' });

  const save = useAction(
    handleSubmit(async ({ days }) => {
      await dispatch(
        updateOrganization({ testIntervalDays: readTestInterval(days).value }),
      );
      setEditing(false);
    }),
  );

  function open() {
    save.clearError();
    setEditing(true);
  }

  return (
    <>
      <MenuRow
        icon={CalendarClock}
        title={t('interval.title')}
        subtitle={[
          t('interval.every', { count: testIntervalDays }),
          !admin && t('interval.setByAdmin'),
        ]
          .filter(Boolean)
          .join(' · ')}
        onPress={admin ? open : undefined}
      />
      <Sheet
        visible={editing}
        title={t('interval.title')}
        onClose={() => save.busy || setEditing(false)}
      >
        <Text color="muted">{t('interval.lead')}</Text>
        <Chips
          label={t('interval.usual')}
          options={USUAL_INTERVALS.map(count => ({
            value: String(count),
            label: t('interval.days', { count }),
          }))}
          value={typed}
          onChange={days => setValue('days', days, { shouldValidate: true })}
        />
        <FormField
          control={control}
          name="days"
          rule={readTestInterval}
          label={t('interval.label')}
          inputMode="numeric"
          enterKeyHint="done"
          onSubmitEditing={() => save.run()}
        />
        <ErrorNotice error={save.error} />
        <Button label={t('common:save')} busy={save.busy} onPress={save.run} />
      </Sheet>
    </>
  );
}
