import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  changeableFacts,
  editsOfBattery,
} from '../../../rules/batteries/batteryEdits.js';
import { dayOf } from '../../../rules/support/dates.js';
import { TEST_FIELDS } from '../../../rules/records/checks.js';
import { useAssetOrLeave } from '../../components/assets/useAssetOrLeave.js';
import DateField from '../../components/dates/DateField.jsx';
import ScannedField from '../../components/scanner/ScannedField.jsx';
import DiscardDialog from '../../components/ui/DiscardDialog.jsx';
import FormField from '../../components/ui/FormField.jsx';
import Notice from '../../components/ui/Notice.jsx';
import SaveButton from '../../components/ui/SaveButton.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useLeaveGuard } from '../../components/ui/useLeaveGuard.js';
import { useToast } from '../../context/ToastContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useNow } from '../../hooks/useNow.js';
import { assetAndBatteryText } from '../../present/wording.js';
import { selectStanding } from '../../Store/fleet.js';
import { selectMember } from '../../Store/account/session.js';
import { editTest } from '../../Store/edits/testEdits.js';
import { useBatteryForm } from './battery/useBatteryForm.js';

// A teammate may take the position away while the form is open.
const NO_BATTERY = { life: [], time: null };

function BatteryForm({ asset, position, navigation }) {
  const { t } = useTranslation('history');
  const dispatch = useDispatch();
  const toast = useToast();
  const now = useNow();
  const member = useSelector(selectMember);
  const { batteries } = useSelector(state =>
    selectStanding(state, asset.id, now),
  );
  const battery = batteries[position - 1] ?? NO_BATTERY;
  const form = useBatteryForm(battery);
  const guard = useLeaveGuard(form.isDirty);
  const open = changeableFacts(battery.life, member);
  useHeader({
    title: t('battery.details'),
    subtitle: assetAndBatteryText(t, { position }, asset),
  });

  const save = useAction(() =>
    form.submit(async changes => {
      for (const [id, edit] of editsOfBattery(battery.life, changes, member)) {
        await dispatch(editTest(id, edit));
      }
      guard.release();
      navigation.goBack();
      toast({ message: t('form.saved') });
    }),
  );

  const fields = {
    fittedOn: (
      <DateField
        key="date"
        optional
        label={t('form.fittedOn')}
        hint={t('form.dateHint')}
        value={form.fittedOn}
        latest={dayOf(new Date(battery.time ?? now))}
        onChange={form.setFittedOn}
      />
    ),
    warrantyMonths: (
      <FormField
        key="warranty"
        control={form.control}
        name="warrantyMonths"
        rule={TEST_FIELDS.warrantyMonths}
        label={t('form.warrantyMonths')}
        hint={t('form.warrantyHint')}
        inputMode="numeric"
      />
    ),
    batterySerial: (
      <ScannedField
        key="serial"
        kind="serial"
        control={form.control}
        name="batterySerial"
        rule={TEST_FIELDS.batterySerial}
        label={t('battery.serial')}
        autoCapitalize="characters"
        onScanned={form.setSerial}
      />
    ),
  };

  return (
    <Screen footer={<SaveButton action={save} />}>
      {open.map(fact => fields[fact])}
      {open.length < Object.keys(fields).length && (
        <Notice
          tone="neutral"
          title={t('form.someLocked')}
          body={t('battery.locked')}
        />
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}

export default function EditBatteryScreen({ route: { params }, navigation }) {
  const asset = useAssetOrLeave(params.assetId);
  return asset ? (
    <BatteryForm
      asset={asset}
      position={params.position}
      navigation={navigation}
    />
  ) : null;
}
