import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { withWholeHistory } from './components/backup/withWholeHistory.jsx';
import { useLook } from './context/LookContext.jsx';
import ConnectionScreen from './SignedIn/Connections/ConnectionScreen.jsx';
import ConnectionsScreen from './SignedIn/Connections/ConnectionsScreen.jsx';
import TheirAssetsScreen from './SignedIn/Connections/TheirAssetsScreen.jsx';

const Stack = createNativeStackNavigator();

export default function ConnectionsStack() {
  const { stackOptions } = useLook();
  return (
    <Stack.Navigator
      screenOptions={stackOptions}
      screenLayout={withWholeHistory}
    >
      <Stack.Screen name="Connections" component={ConnectionsScreen} />
      <Stack.Screen name="Connection" component={ConnectionScreen} />
      <Stack.Screen name="TheirAssets" component={TheirAssetsScreen} />
    </Stack.Navigator>
  );
}
