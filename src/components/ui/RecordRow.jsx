import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import IconBadge from './IconBadge.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

// `pill` sits beside the title and `note` beside the detail; on a narrow screen each drops to its own line.
// Children, such as more pills, go on a line beneath.
export default function RecordRow({
  icon,
  tone = 'neutral',
  title,
  detail,
  pill,
  note,
  onPress,
  children,
}) {
  const { tw, tones, textScale, narrow, cramped } = useLook();
  const Row = onPress ? Touchable : View;
  const line = tw`flex-row flex-wrap items-center gap-x-2 gap-y-0.5`;
  const lead = [tw`shrink grow`, !cramped && { flexBasis: 96 * textScale }];
  return (
    <Row
      accessible
      style={tw`min-h-16 flex-row items-center gap-3 overflow-hidden rounded-xl border border-line bg-card py-2.5 pl-4 pr-3`}
      {...(onPress && { onPress: () => onPress() })}
    >
      <View
        style={[
          tw`absolute inset-y-0 left-0 w-1`,
          { backgroundColor: tones[tone].ink },
        ]}
      />
      {!narrow && <IconBadge icon={icon} tone={tone} />}
      <View style={tw`flex-1 gap-0.5`}>
        <View style={line}>
          <Text weight="semibold" numberOfLines={4} style={lead}>
            {title}
          </Text>
          {pill}
        </View>
        <View style={line}>
          <Text size="xs" color="muted" style={lead}>
            {detail}
          </Text>
          {note ? (
            <Text size="xs" color="muted">
              {note}
            </Text>
          ) : null}
        </View>
        {children ? <View style={[line, tw`pt-0.5`]}>{children}</View> : null}
      </View>
    </Row>
  );
}
