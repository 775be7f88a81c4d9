import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Switch, View } from 'react-native';
import { useLook } from '../context/LookContext.jsx';
import IconBadge from './IconBadge.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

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
  const { tw, colors } = useLook();
  const Row = onPress ? Touchable : View;
  return (
    <Row
      style={tw`min-h-15 flex-row items-center gap-3 px-4 py-2`}
      {...(onPress && { onPress: () => onPress() })}
      {...props}
    >
      {icon && <IconBadge icon={icon} tone={tone} shape="menu" />}
      <View style={tw`flex-1`}>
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
      {onToggle && (
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onToggle}
          hitSlop={12}
          thumbColor={colors.white}
          activeThumbColor={colors.white}
          trackColor={{ false: colors.muted, true: colors.accent }}
        />
      )}
    </Row>
  );
}
