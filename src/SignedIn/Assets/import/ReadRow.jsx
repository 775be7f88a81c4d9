import { useTranslation } from 'react-i18next';
import { readVin } from '../../../../rules/vin.js';
import { kindIcon } from '../../../components/ui/icons.js';
import Pill from '../../../components/ui/Pill.jsx';
import RecordRow from '../../../components/ui/RecordRow.jsx';
import { assetFacts } from '../assetFacts.js';

const joined = parts => parts.filter(Boolean).join(' · ');

// A good row of the file, as it was understood.
export default function ReadRow({
  entry: { row, fields, zeroRestored },
  isNew,
}) {
  const { t } = useTranslation('csv');
  const kind =
    (fields.make || fields.model) && t(`battery:kinds.${fields.kind}`);
  const lines = [
    joined([kind, ...assetFacts(t, fields)]),
    joined([fields.vin, fields.batteryCode, fields.customerEmail]),
  ];
  const remarks = [
    zeroRestored && { tone: 'info', label: t('import.zeroRestored') },
    readVin(fields.vin).checkDigitValid === false && {
      tone: 'warn',
      label: t('import.vinCheckDigit'),
    },
  ].filter(Boolean);
  return (
    <RecordRow
      icon={kindIcon(fields.kind)}
      tone={isNew ? 'info' : 'neutral'}
      title={fields.name}
      pill={<Pill label={t('import.row', { row })} />}
      detail={lines.filter(Boolean).join('\n')}
    >
      {isNew &&
        remarks.length > 0 &&
        remarks.map(remark => <Pill key={remark.label} {...remark} />)}
    </RecordRow>
  );
}
