import { useNavigation } from '@react-navigation/native';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { TEST_FIELDS } from '../../../rules/records/checks.js';
import { useAction } from '../../hooks/useAction.js';
import { positionText } from '../../present/wording.js';
import { positionsUpTo } from '../../Store/rounds/roundProgress.js';
import { startRound } from '../../Store/rounds/roundEdits.js';
import ScannedField from '../scanner/ScannedField.jsx';
import Button from '../ui/Button.jsx';
import DiscardDialog from '../ui/DiscardDialog.jsx';
import ErrorNotice from '../ui/ErrorNotice.jsx';
import Fold from '../ui/Fold.jsx';
import { modalGone } from '../ui/modalGone.js';
import NumberChips from '../ui/NumberChips.jsx';
import Rows from '../ui/Rows.jsx';
import Sheet from '../ui/Sheet.jsx';
import PositionChoice from './PositionChoice.jsx';

const USUAL_MONTHS = ['12', '24', '36'];

const serialField = position => `serial${position}`;

const fittingOf = (typed, positions) => ({
  warrantyMonths: TEST_FIELDS.warrantyMonths(typed.warrantyMonths).value,
  batteryCode: TEST_FIELDS.batteryCode(typed.batteryCode).value,
  serials: Object.fromEntries(
    positions.map(position => [
      position,
      TEST_FIELDS.batterySerial(typed[serialField(position)]).value,
    ]),
  ),
});

// Starts a round whose tests are of new batteries. `positions` are chosen at first. Mount it only while it is open.
export default function FitNewSheet({ asset, positions = [], onClose }) {
  const { t } = useTranslation('rounds');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const hasSeveral = asset.batteryCount > 1;
  const [chosen, setChosen] = useState(() =>
    positionsUpTo(asset.batteryCount).filter(
      position => !hasSeveral || positions.includes(position),
    ),
  );
  const [leaving, setLeaving] = useState(false);
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
    defaultValues: { warrantyMonths: '' },
  });
  const isCode = name => name !== 'warrantyMonths';
  const hasCodes = () =>
    Object.entries(getValues()).some(([name, text]) => isCode(name) && text);
  const scanned = (name, kind) => ({
    control,
    name,
    kind,
    onScanned: text => setValue(name, text, { shouldValidate: true }),
  });

  const start = useAction(async typed => {
    const fitting = fittingOf(typed, chosen);
    await dispatch(startRound(asset.id, { positions: chosen, fitting }));
    onClose();
    await modalGone();
    navigation.navigate('Round', { assetId: asset.id, started: true });
  });

  return (
    <Sheet
      visible
      title={t('fit.title', { count: asset.batteryCount })}
      onClose={() => (hasCodes() ? setLeaving(true) : onClose())}
      footer={
        <>
          <ErrorNotice error={start.error} />
          <Button
            icon={ScanLine}
            label={
              chosen.length > 0
                ? t('fit.start', { count: chosen.length })
                : t('fit.noneChosen')
            }
            disabled={chosen.length === 0}
            busy={start.busy}
            onPress={handleSubmit(start.run)}
          />
        </>
      }
    >
      {hasSeveral && (
        <PositionChoice
          asset={asset}
          label={t('fit.which')}
          value={chosen}
          onChange={setChosen}
        />
      )}
      <NumberChips
        control={control}
        name="warrantyMonths"
        rule={TEST_FIELDS.warrantyMonths}
        title={t('fit.warranty')}
        label={t('fit.months')}
        otherLabel={t('fit.otherWarranty')}
        options={[
          { value: '', label: t('fit.noWarranty') },
          ...USUAL_MONTHS.map(value => ({ value, label: value })),
        ]}
      />
      <Rows>
        <Fold
          icon={ScanBarcode}
          title={t('fit.codes')}
          subtitle={t('fit.codesHint')}
          mustOpen={Object.keys(formState.errors).some(isCode)}
        >
          <ScannedField
            {...scanned('batteryCode', 'battery')}
            rule={TEST_FIELDS.batteryCode}
            label={t('battery:batteryCode')}
            hint={chosen.length > 1 && t('fit.barcodeHint')}
          />
          {chosen.map(position => (
            <ScannedField
              key={position}
              {...scanned(serialField(position), 'serial')}
              rule={TEST_FIELDS.batterySerial}
              label={t(hasSeveral ? 'fit.serialOf' : 'fit.serial', {
                battery: positionText(t, { position }, asset),
              })}
            />
          ))}
        </Fold>
      </Rows>
      <DiscardDialog
        guard={{
          asking: leaving,
          stay: () => setLeaving(false),
          leave: () => {
            setLeaving(false);
            return modalGone().then(onClose);
          },
        }}
      />
    </Sheet>
  );
}
