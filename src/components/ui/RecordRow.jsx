import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import IconBadge from './IconBadge.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

// A row of a <List> or of <Rows>, which give it its card. Only a finding tints its icon.
// `pill` sits beside the title and `note` beside the detail; on a narrow screen each drops to its own line.
// Children, such as more pills, go on a line beneath. `leading` takes the icon's place, and `trailing` ends the row.
export default function RecordRow({
  icon,
  leading,
  tone = 'neutral',
  title,
  detail,
  pill,
  note,
  trailing,
  onPress,
  chevron = Boolean(onPress) && !pill,
  children,
  ...props
}) {
  const { tw, colors, textScale, narrow, cramped } = useLook();
  const Row = onPress ? Touchable : View;
  const line = tw`flex-row flex-wrap items-center gap-x-2 gap-y-0.5`;
  const lead = [tw`shrink grow`, !cramped && { flexBasis: 96 * textScale }];
  return (
    <Row
      accessible
      style={tw`min-h-16 flex-row items-center gap-3 px-3.5 py-2.5`}
      {...(onPress && { onPress: () => onPress() })}
      {...props}
    >
      {leading ??
        (icon && !narrow && (
          <IconBadge icon={icon} tone={tone === 'good' ? 'neutral' : tone} />
        ))}
      <View style={tw`flex-1 gap-0.5`}>
        <View style={line}>
          <Text weight="semibold" numberOfLines={4} style={lead}>
            {title}
          </Text>
          {pill}
        </View>
        {detail || note ? (
          <View style={[line, tw`items-start`]}>
            <Text size="xs" color="muted" style={lead}>
              {detail}
            </Text>
            {note ? (
              <Text size="xs" color="muted" style={tw`shrink`}>
                {note}
              </Text>
            ) : null}
          </View>
        ) : null}
        {children ? <View style={[line, tw`pt-0.5`]}>{children}</View> : null}
      </View>
      {trailing}
      {chevron && <ChevronRight size={20} color={colors.muted} />}
    </Row>
  );
}
