import { View } from 'react-native';
import { spaceJoinCode } from '../../../rules/accounts/joinCodes.js';
import { useLook } from '../../context/LookContext.jsx';
import CopyButton from '../ui/CopyButton.jsx';
import Gradient from '../ui/Gradient.jsx';
import Text from '../ui/Text.jsx';

// An invite or connection code, large enough to read across a counter. A child is a second button.
export default function JoinCodeCard({ label, code, what, hint, children }) {
  const { tw } = useLook();
  return (
    <Gradient tone="info" style={tw`rounded-2xl`}>
      <View style={tw`gap-2 p-4`}>
        <View style={tw`flex-row items-center gap-2`}>
          <View style={tw`flex-1 gap-0.5`}>
            <Text
              size="xs"
              weight="semibold"
              color="white"
              style={tw`uppercase tracking-[0.6px]`}
            >
              {label}
            </Text>
            <Text size="verdict" weight="bold" color="white">
              {spaceJoinCode(code)}
            </Text>
          </View>
          <CopyButton
            text={code}
            what={what}
            color="white"
            style={tw`bg-glass`}
          />
        </View>
        <View style={tw`flex-row items-center gap-3`}>
          <Text color="white" style={tw`flex-1`}>
            {hint}
          </Text>
          {children}
        </View>
      </View>
    </Gradient>
  );
}
