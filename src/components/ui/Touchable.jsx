import { Pressable } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';

export default function Touchable({ style, role = 'button', ...props }) {
  const { tw } = useLook();
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && tw`opacity-60`]}
      {...props}
    />
  );
}
