import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { readTestInterval } from '../../../rules/accounts/fields.js';
import { useIsAdmin } from '../../components/account/useIsAdmin.js';
import IntervalField from '../../components/groups/IntervalField.jsx';
import MenuRow from '../../components/ui/MenuRow.jsx';
import SaveButton from '../../components/ui/SaveButton.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import Text from '../../components/ui/Text.jsx';
import { useAction } from '../../hooks/useAction.js';
import {
  selectOrganization,
  updateOrganization,
} from '../../Store/account/session.js';

function IntervalSheet({ saved, onClose }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { control, handleSubmit } = useForm({
    defaultValues: { days: String(saved) },
  });
  const save = useAction(
    handleSubmit(async ({ days }) => {
      await dispatch(
        updateOrganization({ testIntervalDays: readTestInterval(days).value }),
      );
      onClose();
    }),
  );
  return (
    <Sheet
      visible
      title={t('groups:interval.title')}
      onClose={() => save.busy || onClose()}
      footer={<SaveButton action={save} />}
    >
      <Text color="muted">{t('interval.lead')}</Text>
      <IntervalField
        control={control}
        name="days"
        rule={readTestInterval}
        label={null}
        enterKeyHint="done"
        onSubmitEditing={() => save.run()}
      />
    </Sheet>
  );
}

export default function TestIntervalRow() {
  const { t } = useTranslation('account');
  const admin = useIsAdmin();
  const count = useSelector(selectOrganization).testIntervalDays;
  const [editing, setEditing] = useState(false);
  const interval = t(`groups:interval.${count ? 'every' : 'never'}`, { count });
  return (
    <>
      <MenuRow
        icon={CalendarClock}
        title={t('groups:interval.title')}
        subtitle={
          admin ? interval : `${interval} · ${t('interval.setByAdmin')}`
        }
        onPress={admin ? () => setEditing(true) : undefined}
      />
      {editing && (
        <IntervalSheet saved={count} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
