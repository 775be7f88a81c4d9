import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';

// Only a picture of a radio button or a tick box: its whole row is the control.
export default function ChoiceMark({ chosen, tickBox = false }) {
  const { tw, colors } = useLook();
  const mark = tickBox ? (
    <Check size={16} strokeWidth={3} color={colors.white} />
  ) : (
    <View style={tw`h-2 w-2 rounded-full bg-white`} />
  );
  return (
    <View
      style={[
        tw`h-6 w-6 items-center justify-center border-2 ${tickBox ? 'rounded-md' : 'rounded-full'}`,
        chosen ? tw`border-accent bg-accent` : tw`border-muted`,
      ]}
    >
      {chosen && mark}
    </View>
  );
}
