import { ScrollView, View } from 'react-native';
import { useLook } from '../context/LookContext.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

function Chip({ label, icon: Icon, chosen, onPress }) {
  const { tw, colors, textScale } = useLook();
  const ink = chosen ? 'white' : 'ink';
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[
        tw`min-h-12 min-w-12 shrink flex-row items-center justify-center gap-1.5 rounded-full border px-4`,
        chosen ? tw`border-accent bg-accent` : tw`border-edge bg-card`,
      ]}
    >
      {Icon && <Icon size={16 * textScale} color={colors[ink]} />}
      <Text weight="semibold" color={ink} style={tw`shrink`}>
        {label}
      </Text>
    </Touchable>
  );
}

// One choice among [{value, label, icon?}]. They wrap, or with `scroll` run in one line to the page's edges.
export default function Chips({
  label,
  options,
  value,
  onChange,
  scroll = false,
}) {
  const { tw } = useLook();
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={tw`flex-row gap-2 ${scroll ? 'px-4' : 'flex-wrap'}`}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return scroll ? (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={tw`-mx-4 grow-0`}
    >
      {group}
    </ScrollView>
  ) : (
    group
  );
}
