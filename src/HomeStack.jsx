import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useLook } from './context/LookContext.jsx';
import AssetHistoryScreen from './SignedIn/Assets/AssetHistoryScreen.jsx';
import WorkListScreen from './SignedIn/Assets/WorkListScreen.jsx';
import HomeScreen from './SignedIn/Home/HomeScreen.jsx';

const Stack = createNativeStackNavigator();

export default function HomeStack() {
  const { stackOptions } = useLook();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen
        name="Home"
        component={HomeScreen}
        options={{ headerShown: false }}
      />
      <Stack.Screen name="WorkList" component={WorkListScreen} />
      <Stack.Screen name="AssetHistory" component={AssetHistoryScreen} />
    </Stack.Navigator>
  );
}
