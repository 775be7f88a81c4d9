import { useTranslation } from 'react-i18next';
import { useLook } from '../../context/LookContext.jsx';
import Text from '../ui/Text.jsx';
import Touchable from '../ui/Touchable.jsx';

export default function ZoomSwitch({ zoomed, onPress }) {
  const { t } = useTranslation();
  const { tw } = useLook();
  return (
    <Touchable
      role="switch"
      aria-checked={zoomed}
      aria-label={t('capture:zoom')}
      onPress={onPress}
      style={tw`h-12 w-12 items-center justify-center rounded-full ${zoomed ? 'bg-white' : 'bg-glass'}`}
    >
      <Text size="md" weight="bold" color={zoomed ? 'black' : 'white'}>
        2×
      </Text>
    </Touchable>
  );
}
