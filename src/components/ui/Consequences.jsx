import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import Text from './Text.jsx';

// What an action will and won't do, as [{icon, tone, title, body}]. Falsy entries are skipped.
export default function Consequences({ items }) {
  const { tw, tones, cramped } = useLook();
  return (
    <View style={tw`gap-3 rounded-xl border border-line bg-page p-3`}>
      {items.filter(Boolean).map(({ icon: Icon, tone, title, body }) => (
        <View accessible key={title} style={tw`flex-row gap-2.5`}>
          {!cramped && <Icon size={20} color={tones[tone].ink} />}
          <View style={tw`flex-1 gap-0.5`}>
            <Text weight="semibold">{title}</Text>
            <Text size="xs" color="muted">
              {body}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
