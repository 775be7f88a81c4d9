import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import { GUTTER } from '../../look/tokens.js';
import Chip from './Chip.jsx';

// One choice among [{value, label, icon?}]. They wrap, or with `scroll` run in one line to the page's edges.
export default function Chips({
  label,
  options,
  value,
  onChange,
  scroll = false,
}) {
  const { tw } = useLook();
  const { width } = useWindowDimensions();
  const line = useRef(null);
  const [firstValue] = useState(value);
  // The chosen chip may start beyond the screen's edge.
  const reveal = ({ nativeEvent: { layout } }) =>
    line.current?.scrollTo({
      x: Math.max(0, layout.x + layout.width + 3 * GUTTER - width),
      animated: false,
    });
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
          quiet={option.quiet}
          chosen={option.value === value}
          onLayout={option.value === firstValue ? reveal : undefined}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return scroll ? (
    <ScrollView
      ref={line}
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
