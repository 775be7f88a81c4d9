import Flashlight from 'lucide-react-native/icons/flashlight';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '../../context/LookContext.jsx';
import IconButton from '../ui/IconButton.jsx';
import Text from '../ui/Text.jsx';

export default function ScannerBar({ title, hint, torch, onTorch, onClose }) {
  const { t } = useTranslation();
  const { tw, cramped } = useLook();
  const { top } = useSafeAreaInsets();
  const hintLine = hint ? (
    <Text color="white" numberOfLines={2} style={tw`text-center`}>
      {hint}
    </Text>
  ) : null;
  return (
    <View style={[tw`bg-smoke px-4 pb-3`, { paddingTop: top + 8 }]}>
      <View style={tw`flex-row items-center gap-2`}>
        <IconButton
          icon={X}
          color="white"
          label={t('close')}
          onPress={onClose}
          style={tw`bg-glass`}
        />
        <View style={tw`flex-1`}>
          <Text
            role="heading"
            size={cramped ? 'sm' : 'lg'}
            weight="semibold"
            color="white"
            numberOfLines={2}
            style={tw`text-center`}
          >
            {title}
          </Text>
          {!cramped && hintLine}
        </View>
        {onTorch ? (
          <IconButton
            role="switch"
            aria-checked={torch}
            icon={Flashlight}
            color={torch ? 'black' : 'white'}
            label={t('capture:torch')}
            onPress={onTorch}
            style={torch ? tw`bg-white` : tw`bg-glass`}
          />
        ) : (
          <View style={tw`w-12`} />
        )}
      </View>
      {cramped && hintLine}
    </View>
  );
}
