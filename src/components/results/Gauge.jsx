import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import { GAUGE_ZONES } from '../../look/tokens.js';
import Text from '../ui/Text.jsx';

export default function Gauge({
  gauge: { label, limit, value, zones, marker },
}) {
  const { tw, colors, narrow } = useLook();
  const tested = marker !== null;
  return (
    <View accessible style={tw`gap-1`}>
      <View style={tw`flex-row items-end gap-x-2 ${narrow ? 'flex-wrap' : ''}`}>
        <Text style={tw`shrink grow`}>
          {label}
          {!narrow && <Text size="xs" color="muted">{` · ${limit}`}</Text>}
        </Text>
        <Text
          weight={tested ? 'semibold' : 'regular'}
          color={tested ? 'ink' : 'muted'}
        >
          {value}
        </Text>
      </View>
      {narrow && (
        <Text size="xs" color="muted" style={tw`-mt-1`}>
          {limit}
        </Text>
      )}
      <View style={tw`h-3.5 flex-row items-center gap-0.5`}>
        {zones.map(({ tone, from, to }) => (
          <View
            key={from}
            style={[
              tw`h-1.5 rounded-full`,
              {
                flex: 100 * (to - from),
                backgroundColor: tested ? GAUGE_ZONES[tone] : colors.line,
              },
            ]}
          />
        ))}
        {tested && (
          <View
            style={[
              tw`absolute -ml-1.75 h-3.5 w-3.5 rounded-full border-2 border-card bg-ink`,
              { left: `${marker * 100}%` },
            ]}
          />
        )}
      </View>
    </View>
  );
}
