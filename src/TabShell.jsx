import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Link2 from 'lucide-react-native/icons/link-2';
import Settings from 'lucide-react-native/icons/settings';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import AssetsStack from './AssetsStack.jsx';
import ConnectionsStack from './ConnectionsStack.jsx';
import { useLook } from './context/LookContext.jsx';
import HomeStack from './HomeStack.jsx';
import SettingsStack from './SettingsStack.jsx';
import { selectConnectionTaskCount } from './Store/connections/connections.js';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 52;

const tabOptions = (title, Icon) => ({
  title,
  // Left alone, iOS adds “tab, 1 of 4” in English to every language.
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ color }) => <Icon size={22} color={color} />,
});

export default function TabShell() {
  const { t } = useTranslation();
  const { tw, colors } = useLook();
  const { bottom } = useSafeAreaInsets();
  const taskCount = useSelector(selectConnectionTaskCount);
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: tw`-mx-2 max-w-40 shrink-0 text-[12px] leading-[15px]`,
        tabBarBadgeStyle: { end: -10 },
        tabBarIconStyle: tw`h-6.5`,
        tabBarStyle: [
          tw`mx-2.5 rounded-t-[14px] border border-b-0 border-t border-line`,
          { height: BAR_HEIGHT + bottom },
        ],
      }}
    >
      <Tab.Screen
        name="HomeTab"
        component={HomeStack}
        options={tabOptions(t('tabs.home'), House)}
      />
      <Tab.Screen
        name="AssetsTab"
        component={AssetsStack}
        options={tabOptions(t('tabs.assets'), Truck)}
      />
      <Tab.Screen
        name="ConnectionsTab"
        component={ConnectionsStack}
        options={{
          ...tabOptions(t('tabs.connections'), Link2),
          ...(taskCount > 0 && {
            tabBarBadge: taskCount,
            tabBarAccessibilityLabel: `${t('tabs.connections')}. ${t('connections:needsYou')}: ${taskCount}`,
          }),
        }}
      />
      <Tab.Screen
        name="SettingsTab"
        component={SettingsStack}
        options={tabOptions(t('tabs.settings'), Settings)}
      />
    </Tab.Navigator>
  );
}
