import { useLook } from '../../context/LookContext.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

export default function Chip({ label, icon: Icon, chosen, quiet, ...props }) {
  const { tw, colors, narrow } = useLook();
  const plainInk = props.role === 'button' ? 'link' : 'ink';
  const ink = (chosen && 'white') || (quiet ? 'muted' : plainInk);
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      style={[
        tw`min-h-12 min-w-12 shrink flex-row items-center justify-center gap-1.5 rounded-full border px-3`,
        chosen ? tw`border-accent bg-accent` : tw`border-edge bg-card`,
      ]}
      {...props}
    >
      {Icon && !narrow && <Icon size={16} color={colors[ink]} />}
      <Text weight="semibold" color={ink} style={tw`shrink`}>
        {label}
      </Text>
    </Touchable>
  );
}
