import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import ProgressBar from './ProgressBar.jsx';
import Text from './Text.jsx';

// Fills the room of content that is on its way, and says how far it has come.
export default function Working({ progress, label }) {
  const { tw } = useLook();
  return (
    <View
      style={tw`w-full max-w-72 grow justify-center gap-2 self-center py-2`}
    >
      <Text size="sm" color="muted" style={tw`text-center`}>
        {label}
      </Text>
      <ProgressBar progress={progress} label={label} />
    </View>
  );
}
