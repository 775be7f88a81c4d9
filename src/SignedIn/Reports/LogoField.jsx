import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LOGO_BOX, LOGO_BYTES } from '../../../rules/accounts/logo.js';
import Button from '../../components/ui/Button.jsx';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import Text from '../../components/ui/Text.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useAction } from '../../hooks/useAction.js';

// `logo` comes from useLogoChoice.
export default function LogoField({ logo }) {
  const { t } = useTranslation('logo');
  const { tw } = useLook();
  const pick = useAction(logo.pick);

  function remove() {
    pick.clearError();
    logo.remove();
  }

  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          variant="secondary"
          icon={ImagePlus}
          label={t(logo.isSet ? 'change' : 'add')}
          busy={pick.busy}
          onPress={pick.run}
          style={tw`shrink grow`}
        />
        {logo.isSet && (
          <Button
            variant="dangerOutline"
            label={t('remove')}
            aria-label={t('removeLogo')}
            onPress={remove}
            style={tw`shrink grow`}
          />
        )}
      </View>
      <Text size="xs" color="muted">
        {t('hint', { ...LOGO_BOX, kilobytes: LOGO_BYTES / 1000 })}
      </Text>
      <ErrorNotice error={pick.error} />
    </View>
  );
}
