import { useLook } from '../../context/LookContext.jsx';
import Text from './Text.jsx';

// `spaced` is for a title between a page's cards: it sits nearer to the card that it names.
export default function SectionTitle({ children, spaced = false, style }) {
  const { tw } = useLook();
  return (
    <Text
      role="heading"
      aria-level={2}
      size="xs"
      weight="semibold"
      color="muted"
      style={[tw`uppercase tracking-[0.6px]`, spaced && tw`-mb-1 pt-1`, style]}
    >
      {children}
    </Text>
  );
}
