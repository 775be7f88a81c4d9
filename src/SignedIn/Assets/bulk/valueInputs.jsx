import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import KindChips from '../../../components/assets/KindChips.jsx';
import IntervalField from '../../../components/groups/IntervalField.jsx';
import NumberChips from '../../../components/ui/NumberChips.jsx';
import Text from '../../../components/ui/Text.jsx';

const USUAL_COUNTS = ['1', '2', '3', '4'];

function CountInput(props) {
  const { t } = useTranslation('bulk');
  return (
    <NumberChips
      title={t('batteryCount.title')}
      showsTitle={false}
      options={USUAL_COUNTS.map(value => ({ value, label: value }))}
      otherLabel={t('groups:interval.other')}
      label={t('batteryCount.label')}
      {...props}
    />
  );
}

function KindInput({ control, name }) {
  const { field } = useController({ control, name });
  return <KindChips value={field.value} onChange={field.onChange} />;
}

function IntervalInput(props) {
  const { t } = useTranslation('bulk');
  return (
    <>
      <Text color="muted">{t('testIntervalDays.lead')}</Text>
      <IntervalField label={null} inheritedDays={null} {...props} />
    </>
  );
}

// Each takes a FormField's {control, name, rule}.
export const VALUE_INPUTS = {
  batteryCount: CountInput,
  kind: KindInput,
  testIntervalDays: IntervalInput,
};
