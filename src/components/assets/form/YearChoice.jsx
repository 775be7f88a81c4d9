import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLook } from '../../../context/LookContext.jsx';
import Chips from '../../ui/Chips.jsx';
import Text from '../../ui/Text.jsx';
import { yearChoicesOf } from './assetValues.js';

// Offers both years of a VIN that fits two, unless the year is known already.
export default function YearChoice({ form, style }) {
  const { t } = useTranslation('assetForm');
  const { tw } = useLook();
  const { vin, year } = form.values;
  const years = yearChoicesOf(vin);
  const isJustChosen = years.includes(year) && form.changed.includes('year');
  if (years.length === 0 || (year && !isJustChosen)) {
    return null;
  }
  return (
    <View style={[tw`gap-1.5`, style]}>
      <Text color="muted">{t('whichYear')}</Text>
      <Chips
        label={t('whichYear')}
        options={years.map(value => ({ value, label: value }))}
        value={year}
        onChange={form.acceptYear}
      />
    </View>
  );
}
