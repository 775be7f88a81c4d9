import { ActivityIndicator } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

// An icon over a label. Several share a wrapping row.
export default function ActionTile({
  label,
  icon: Icon,
  busy = false,
  disabled = false,
  onPress,
  style,
}) {
  const { tw, colors, textScale, narrow, cramped } = useLook();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        tw`min-h-15 min-w-16 shrink grow items-center justify-center gap-1 rounded-xl border border-line bg-card px-1 py-2`,
        narrow && [tw`justify-start`, { flexBasis: 88 * textScale }],
        cramped && tw`min-h-12 flex-row justify-center`,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors.link} />}
      {!busy && !cramped && <Icon size={20} color={colors.link} />}
      <Text
        size="xs"
        weight="semibold"
        color="link"
        style={tw`shrink text-center`}
      >
        {label}
      </Text>
    </Touchable>
  );
}
