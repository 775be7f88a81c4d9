import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import {
  selectPreferences,
  setPreference,
  THEMES,
} from '../../Store/preferences.js';

const THEME_ICONS = { system: Smartphone, light: Sun, dark: Moon };

function ThemeTile({ theme, chosen, onPress }) {
  const { t } = useTranslation('account');
  const { tw, colors } = useLook();
  const Icon = THEME_ICONS[theme];
  const ink = chosen ? 'white' : 'ink';
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[
        tw`min-w-[30%] grow items-center gap-1 rounded-xl border px-1 py-2.5`,
        chosen ? tw`border-accent bg-accent` : tw`border-edge`,
      ]}
    >
      <Icon size={20} color={colors[ink]} />
      <Text weight="semibold" color={ink}>
        {t(`theme.${theme}`)}
      </Text>
    </Touchable>
  );
}

export default function ThemeChoice() {
  const { t } = useTranslation('account');
  const { tw } = useLook();
  const dispatch = useDispatch();
  const { theme: chosen } = useSelector(selectPreferences);
  const choose = useAction(theme => dispatch(setPreference('theme', theme)));
  return (
    <View style={tw`gap-3 px-4 py-3`}>
      <View
        role="radiogroup"
        aria-label={t('theme.title')}
        style={tw`flex-row flex-wrap gap-2`}
      >
        {THEMES.map(theme => (
          <ThemeTile
            key={theme}
            theme={theme}
            chosen={theme === chosen}
            onPress={() => choose.run(theme)}
          />
        ))}
      </View>
      <ErrorNotice error={choose.error} />
    </View>
  );
}
