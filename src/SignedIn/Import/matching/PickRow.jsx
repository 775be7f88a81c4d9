import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';
import IconBadge from '../../../components/ui/IconBadge.jsx';
import Text from '../../../components/ui/Text.jsx';
import Touchable from '../../../components/ui/Touchable.jsx';
import { useLook } from '../../../context/LookContext.jsx';

// A row that ends in the current choice, and opens a picker. `quiet` is for a choice of nothing.
export default function PickRow({
  icon,
  tone,
  title,
  detail,
  choice,
  quiet = false,
  onPress,
}) {
  const { tw, colors, narrow, cramped } = useLook();
  const Row = onPress ? Touchable : View;
  const ink = quiet ? 'muted' : 'link';
  return (
    <Row
      accessible
      {...(onPress && { onPress: () => onPress() })}
      style={tw`min-h-16 gap-x-3 gap-y-1.5 px-3.5 py-2.5 ${cramped ? 'items-start' : 'flex-row items-center'}`}
    >
      {icon && !narrow && !cramped && <IconBadge icon={icon} tone={tone} />}
      <View style={!cramped && tw`flex-1`}>
        <Text weight="semibold" numberOfLines={3}>
          {title}
        </Text>
        <Text size="xs" color="muted" numberOfLines={icon ? 4 : 2}>
          {detail}
        </Text>
      </View>
      {onPress && (
        <View
          style={[
            tw`flex-row items-center gap-1 rounded-[20px] px-3 py-1.5`,
            quiet ? tw`border border-line` : tw`bg-wash`,
            tw`${cramped ? 'max-w-full' : 'max-w-[48%]'}`,
          ]}
        >
          <Text size="xs" weight="semibold" color={ink} style={tw`shrink`}>
            {choice}
          </Text>
          <ChevronDown size={16} color={colors[ink]} style={tw`shrink-0`} />
        </View>
      )}
    </Row>
  );
}
