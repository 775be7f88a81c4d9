import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { withWholeHistory } from './components/backup/withWholeHistory.jsx';
import { useLook } from './context/LookContext.jsx';
import { useIsAdmin } from './components/account/useIsAdmin.js';
import JoinTeamScreen from './SignedIn/Settings/JoinTeamScreen.jsx';
import PasskeysScreen from './SignedIn/Settings/PasskeysScreen.jsx';
import RecentlyDeletedScreen from './SignedIn/Settings/RecentlyDeletedScreen.jsx';
import SettingsScreen from './SignedIn/Settings/SettingsScreen.jsx';
import TeamScreen from './SignedIn/Team/TeamScreen.jsx';

const Stack = createNativeStackNavigator();

export default function SettingsStack() {
  const { stackOptions } = useLook();
  const admin = useIsAdmin();
  return (
    <Stack.Navigator
      screenOptions={stackOptions}
      screenLayout={withWholeHistory}
    >
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Passkeys" component={PasskeysScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="JoinTeam" component={JoinTeamScreen} />
      {admin && <Stack.Screen name="Team" component={TeamScreen} />}
    </Stack.Navigator>
  );
}
