import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { withWholeHistory } from './components/backup/withWholeHistory.jsx';
import { useLook } from './context/LookContext.jsx';
import AssetsScreen from './SignedIn/Assets/AssetsScreen.jsx';

const Stack = createNativeStackNavigator();

export default function AssetsStack() {
  const { stackOptions } = useLook();
  return (
    <Stack.Navigator
      screenOptions={stackOptions}
      screenLayout={withWholeHistory}
    >
      <Stack.Screen name="Assets" component={AssetsScreen} />
    </Stack.Navigator>
  );
}
