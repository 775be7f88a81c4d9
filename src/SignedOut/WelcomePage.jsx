import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Gradient from '../components/ui/Gradient.jsx';
import Text from '../components/ui/Text.jsx';
import { useLook } from '../context/LookContext.jsx';
import BatteryMark from '../components/ui/BatteryMark.jsx';

const ROOMY_FROM = 740;
const CRAMPED_BELOW = 560;

function Masthead({ small }) {
  const { t } = useTranslation('signIn');
  const { tw } = useLook();
  if (small) {
    return (
      <View style={tw`grow flex-row items-center justify-center gap-3 py-5`}>
        <BatteryMark width={52} />
        <Text size="verdict" weight="bold" color="brand-ink">
          Voltmark
        </Text>
      </View>
    );
  }
  return (
    <View style={tw`grow items-center justify-center gap-1 px-6 py-5`}>
      <BatteryMark width={160} />
      <Text
        weight="bold"
        color="brand-ink"
        style={tw`pt-3 text-[32px] leading-[40px]`}
      >
        Voltmark
      </Text>
      <Text color="brand-ink" style={tw`text-center`}>
        {t('tagline')}
      </Text>
    </View>
  );
}

// Our drawing above the teal panel. The drawing gives way when the keyboard needs the room.
export default function WelcomePage({
  title,
  lead,
  compact = false,
  children,
}) {
  const { tw } = useLook();
  const { top, bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(ROOMY_FROM);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[tw`flex-1 bg-brand-page`, { paddingTop: top }]}
    >
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={event => setHeight(event.nativeEvent.layout.height + top)}
        contentContainerStyle={tw`grow`}
      >
        {height >= CRAMPED_BELOW && (
          <Masthead small={compact || height < ROOMY_FROM} />
        )}
        <Gradient
          tone="brand"
          style={[tw`grow rounded-t-[45px]`, { paddingBottom: bottom }]}
        >
          <View style={tw`w-full max-w-md gap-4 self-center px-7 pb-6 pt-9`}>
            <View style={tw`gap-1 pb-1`}>
              <Text
                role="heading"
                size={compact ? 'xl' : 'verdict'}
                weight="bold"
                color="white"
              >
                {title}
              </Text>
              <Text color="white">{lead}</Text>
            </View>
            {children}
          </View>
        </Gradient>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
