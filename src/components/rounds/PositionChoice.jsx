import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import { positionText } from '../../present/wording.js';
import { positionsUpTo } from '../../Store/rounds/roundProgress.js';
import Chip from '../ui/Chip.jsx';
import Text from '../ui/Text.jsx';

// Any of an asset's batteries, as a list of positions in order.
export default function PositionChoice({ asset, label, value, onChange }) {
  const { t } = useTranslation('rounds');
  const { tw } = useLook();
  const all = positionsUpTo(asset.batteryCount);
  const isAll = value.length === all.length;
  const toggle = position =>
    onChange(all.filter(each => value.includes(each) !== (each === position)));
  return (
    <View role="group" aria-label={label} style={tw`gap-2`}>
      <Text weight="semibold">{label}</Text>
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Chip
          role="checkbox"
          label={t('fit.all', { count: all.length })}
          chosen={isAll}
          onPress={() => onChange(isAll ? [] : all)}
        />
        {all.map(position => (
          <Chip
            key={position}
            role="checkbox"
            aria-label={positionText(t, { position }, asset)}
            label={`${position} ${asset.batteryLabels?.[position - 1] ?? ''}`.trim()}
            chosen={value.includes(position)}
            onPress={() => toggle(position)}
          />
        ))}
      </View>
    </View>
  );
}
