import { ActivityIndicator } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

const VARIANTS = {
  primary: { box: 'bg-accent', ink: 'white' },
  secondary: { box: 'bg-card border border-edge', ink: 'link' },
  quiet: { box: '', ink: 'link' },
  danger: { box: 'bg-danger', ink: 'white' },
  dangerOutline: { box: 'bg-card border border-edge', ink: 'alert' },
  onBrand: { box: 'bg-white', ink: 'brand-deep' },
  onBrandOutline: { box: 'border border-brand-mist', ink: 'white' },
  onBrandQuiet: { box: '', ink: 'white' },
  onCamera: { box: 'bg-slate', ink: 'white' },
};

export default function Button({
  label,
  icon: Icon,
  variant = 'primary',
  busy = false,
  disabled = false,
  onPress,
  style,
  ...props
}) {
  const { tw, colors, cramped } = useLook();
  const { box, ink } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        tw`min-h-13 flex-row items-center justify-center gap-2 rounded-xl px-3 py-2 ${box}`,
        disabled && tw`opacity-50`,
        style,
      ]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && !cramped && Icon && (
        <Icon size={20} color={colors[ink]} style={tw`shrink-0`} />
      )}
      <Text
        size="md"
        weight="semibold"
        color={ink}
        style={tw`shrink text-center`}
      >
        {label}
      </Text>
    </Touchable>
  );
}
