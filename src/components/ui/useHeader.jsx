import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import IconButton from './IconButton.jsx';
import Text from './Text.jsx';

const BOTH_BUTTONS_WIDTH = 112;

// The system's header has a fixed height, so this text doesn't grow. A title alone may take both lines.
function TwoLineTitle({ title, subtitle }) {
  const { tw } = useLook();
  const maxWidth = useWindowDimensions().width - BOTH_BUTTONS_WIDTH;
  return (
    <View style={{ maxWidth }}>
      <Text
        role="heading"
        aria-level={1}
        size="lg"
        weight="semibold"
        numberOfLines={subtitle ? 1 : 2}
        allowFontScaling={false}
        style={tw`text-center leading-[22px]`}
      >
        {title}
      </Text>
      <Text
        size="xs"
        color="muted"
        numberOfLines={1}
        allowFontScaling={false}
        style={tw`text-center`}
      >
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
  const { narrow } = useLook();
  const { icon, label, onPress } = action || {};
  const latestPress = useRef(onPress);

  useLayoutEffect(() => {
    latestPress.current = onPress;
  });

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitle:
        subtitle || narrow ? headerTitle({ title, subtitle }) : undefined,
      headerRight:
        icon &&
        headerButton({ icon, label, onPress: () => latestPress.current() }),
    });
  }, [navigation, title, subtitle, narrow, icon, label]);
}
