import { useLook } from '../../context/LookContext.jsx';
import Text from './Text.jsx';

export default function SectionTitle({ children, style }) {
  const { tw } = useLook();
  return (
    <Text
      role="heading"
      aria-level={2}
      size="xs"
      weight="semibold"
      color="muted"
      style={[tw`uppercase tracking-[0.6px]`, style]}
    >
      {children}
    </Text>
  );
}
