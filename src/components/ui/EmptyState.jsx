import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import IconBadge from './IconBadge.jsx';
import Text from './Text.jsx';

// Its children are the buttons for the next step.
export default function EmptyState({
  icon,
  tone,
  title,
  hint,
  onDark = false,
  children,
}) {
  const { tw, cramped } = useLook();
  return (
    <View
      style={tw`grow items-center justify-center gap-2 py-6 ${cramped ? '' : 'px-4'}`}
    >
      {!cramped && <IconBadge icon={icon} tone={tone} shape="disc" />}
      <Text
        role="heading"
        aria-level={2}
        size="lg"
        weight="bold"
        color={onDark ? 'white' : 'ink'}
        style={tw`pt-2 text-center`}
      >
        {title}
      </Text>
      <Text color={onDark ? 'white' : 'muted'} style={tw`text-center`}>
        {hint}
      </Text>
      {children ? (
        <View style={tw`w-full max-w-72 gap-2 pt-3`}>{children}</View>
      ) : null}
    </View>
  );
}
