import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import IconButton from './IconButton.jsx';

const headerButton = props => () => <IconButton {...props} />;

// useHeader({title, action?: {icon, label, onPress}})
export function useHeader({ title, action }) {
  const navigation = useNavigation();
  const { icon, label, onPress } = action || {};
  const latestPress = useRef(onPress);

  useLayoutEffect(() => {
    latestPress.current = onPress;
  });

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight:
        icon &&
        headerButton({ icon, label, onPress: () => latestPress.current() }),
    });
  }, [navigation, title, icon, label]);
}
