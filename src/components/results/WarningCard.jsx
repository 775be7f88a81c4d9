import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import Gradient from '../ui/Gradient.jsx';
import Text from '../ui/Text.jsx';
import Eyebrow from './Eyebrow.jsx';

// A system's fault or a Watch, as bold as a battery's verdict.
export default function WarningCard({ icon, name, word, reading, advice }) {
  const { tw } = useLook();
  return (
    <Gradient
      accessible
      role="group"
      aria-label={`${name}: ${word}. ${reading}. ${advice}`}
      tone="warn"
      style={tw`rounded-2xl px-4 py-3`}
    >
      <Eyebrow icon={icon} color="white">
        {name}
      </Eyebrow>
      <View
        style={tw`flex-row flex-wrap items-baseline justify-between gap-x-3 pb-1`}
      >
        <Text size="verdict" weight="bold" color="white" style={tw`shrink`}>
          {word}
        </Text>
        <Text size="md" weight="semibold" color="white" style={tw`shrink`}>
          {reading}
        </Text>
      </View>
      <Text color="white">{advice}</Text>
    </Gradient>
  );
}
