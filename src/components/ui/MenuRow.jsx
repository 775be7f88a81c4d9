import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Switch, View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import { IGNORE_TOUCHES } from '../../look/touches.js';
import IconBadge from './IconBadge.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

// Only a picture of the state: the whole row is the switch.
function SwitchMark({ value }) {
  const { colors } = useLook();
  return (
    <View aria-hidden inert style={IGNORE_TOUCHES}>
      <Switch
        value={value}
        thumbColor={colors.white}
        trackColor={{ false: colors.muted, true: colors.accent }}
      />
    </View>
  );
}

function controlProps({ onPress, onToggle, value }) {
  if (onToggle) {
    return {
      role: 'switch',
      'aria-checked': Boolean(value),
      onPress: () => onToggle(!value),
    };
  }
  return onPress && { onPress: () => onPress() };
}

// With `onPress` it ends in a chevron, with `onToggle` in a switch set to `value`. `trailing` takes their place.
export default function MenuRow({
  icon,
  tone,
  title,
  subtitle,
  onPress,
  value,
  onToggle,
  trailing,
  ...props
}) {
  const { tw, colors, cramped } = useLook();
  const control = controlProps({ onPress, onToggle, value });
  const Row = control ? Touchable : View;
  return (
    <Row
      style={tw`min-h-15 flex-row items-center gap-3 px-4 py-2.5`}
      {...control}
      {...props}
    >
      {icon && !cramped && <IconBadge icon={icon} tone={tone} shape="menu" />}
      <View accessible={!control} style={tw`flex-1`}>
        <Text size="md" weight="semibold">
          {title}
        </Text>
        {subtitle ? (
          <Text size="xs" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {onPress && trailing === undefined && (
        <ChevronRight size={20} color={colors.muted} />
      )}
      {onToggle && <SwitchMark value={value} />}
    </Row>
  );
}
