import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { withWholeHistory } from './components/backup/withWholeHistory.jsx';
import { useLook } from './context/LookContext.jsx';
import ConnectionsScreen from './SignedIn/Connections/ConnectionsScreen.jsx';
import SharedTestsScreen from './SignedIn/Connections/SharedTestsScreen.jsx';

const Stack = createNativeStackNavigator();

export default function ConnectionsStack() {
  const { stackOptions } = useLook();
  return (
    <Stack.Navigator
      screenOptions={stackOptions}
      screenLayout={withWholeHistory}
    >
      <Stack.Screen name="Connections" component={ConnectionsScreen} />
      <Stack.Screen name="SharedTests" component={SharedTestsScreen} />
    </Stack.Navigator>
  );
}
