import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import IconButton from './IconButton.jsx';
import Text from './Text.jsx';

const BOTH_BUTTONS_WIDTH = 128;

// The system's header has a fixed height, so this text doesn't grow.
function TwoLineTitle({ title, subtitle }) {
  const { tw } = useLook();
  const maxWidth = useWindowDimensions().width - BOTH_BUTTONS_WIDTH;
  const line = {
    numberOfLines: 1,
    allowFontScaling: false,
    style: { maxWidth },
  };
  return (
    <View style={tw`items-center`}>
      <Text role="heading" aria-level={1} size="lg" weight="semibold" {...line}>
        {title}
      </Text>
      <Text size="xs" color="muted" {...line}>
        {subtitle}
      </Text>
    </View>
  );
}

const headerTitle = props => () => <TwoLineTitle {...props} />;
const headerButton = props => () => <IconButton {...props} />;

// useHeader({title, subtitle?, action?: {icon, label, onPress}})
export function useHeader({ title, subtitle, action }) {
  const navigation = useNavigation();
  const { icon, label, onPress } = action || {};
  const latestPress = useRef(onPress);

  useLayoutEffect(() => {
    latestPress.current = onPress;
  });

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitle: subtitle ? headerTitle({ title, subtitle }) : undefined,
      headerRight:
        icon &&
        headerButton({ icon, label, onPress: () => latestPress.current() }),
    });
  }, [navigation, title, subtitle, icon, label]);
}
