import { useLook } from '../../context/LookContext.jsx';
import Touchable from './Touchable.jsx';

export default function IconButton({
  icon: Icon,
  label,
  color = 'ink',
  onPress,
  style,
  ...props
}) {
  const { tw, colors } = useLook();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[tw`h-12 w-12 items-center justify-center rounded-full`, style]}
      {...props}
    >
      <Icon size={22} color={colors[color]} />
    </Touchable>
  );
}
