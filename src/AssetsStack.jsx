import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useLook } from './context/LookContext.jsx';
import AssetsScreen from './SignedIn/Assets/AssetsScreen.jsx';

const Stack = createNativeStackNavigator();

export default function AssetsStack() {
  const { stackOptions } = useLook();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Assets" component={AssetsScreen} />
    </Stack.Navigator>
  );
}
