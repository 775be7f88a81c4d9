import { Pressable } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import { useTapShield } from '../../context/TapShieldContext.jsx';

export default function Touchable({
  style,
  role = 'button',
  onPress,
  ...props
}) {
  const { tw } = useLook();
  const noteTap = useTapShield();
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && tw`opacity-60`]}
      onPress={event => {
        noteTap(event);
        onPress?.(event);
      }}
      {...props}
    />
  );
}
