import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const Stack = createStackNavigator();

/** `screens` maps route names to components. Each screen draws its own header. */
export function StackNavigator({ screens, initialRouteName }) {
  const animation = useReducedMotion() ? 'none' : 'default';
  // By default the stack turns iOS's back gesture off together with the animation.
  const gestureEnabled = Platform.OS === 'ios';
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false, animation, gestureEnabled, cardStyle: { flex: 1 } }}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
