import Scan from 'lucide-react-native/icons/scan';
import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import { useAnnouncement } from '../ui/useAnnouncement.js';
import { GRADIENTS } from '../../look/tokens.js';
import { TONE_ICONS } from '../ui/icons.js';
import Text from '../ui/Text.jsx';

export default function ScanStatus({ tone, text, detail }) {
  const { tw, colors } = useLook();
  const Icon = TONE_ICONS[tone] ?? Scan;
  const backgroundColor = GRADIENTS[tone]?.[0] ?? colors.black;
  useAnnouncement([text, detail].filter(Boolean).join('. '));
  return (
    <View
      role="status"
      style={[
        tw`min-h-12 shrink items-center justify-center gap-0.5 rounded-3xl px-4 py-2`,
        { backgroundColor },
      ]}
    >
      <View style={tw`max-w-full flex-row items-center gap-2`}>
        <Icon size={18} color={colors.white} style={tw`shrink-0`} />
        <Text
          size="md"
          weight="semibold"
          color="white"
          style={tw`shrink text-center`}
        >
          {text}
        </Text>
      </View>
      {detail ? (
        <Text color="white" style={tw`text-center`}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
