import { Children } from 'react';
import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';

// A few rows in one card, with dividers. Each child must draw something, or its divider doubles.
export default function Rows({ children, style, ...props }) {
  const { tw } = useLook();
  const rows = Children.toArray(children);
  return rows.length > 0 ? (
    <View
      style={[
        tw`overflow-hidden rounded-2xl border border-line bg-card`,
        style,
      ]}
      {...props}
    >
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && tw`border-t border-line`}>
          {row}
        </View>
      ))}
    </View>
  ) : null;
}
