import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { withWholeHistory } from './components/backup/withWholeHistory.jsx';
import { useLook } from './context/LookContext.jsx';
import WorkListScreen from './SignedIn/Assets/WorkListScreen.jsx';
import HomeScreen from './SignedIn/Home/HomeScreen.jsx';

const Stack = createNativeStackNavigator();

export default function HomeStack() {
  const { t } = useTranslation();
  const { stackOptions } = useLook();
  return (
    <Stack.Navigator
      screenOptions={stackOptions}
      screenLayout={withWholeHistory}
    >
      <Stack.Screen
        name="Home"
        component={HomeScreen}
        options={{ headerShown: false, title: t('tabs.home') }}
      />
      <Stack.Screen name="WorkList" component={WorkListScreen} />
    </Stack.Navigator>
  );
}
