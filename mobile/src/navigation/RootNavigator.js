import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { colors } from '../constants/theme.js';
import { useBackgroundSteps } from '../hooks/useBackgroundSteps.js';
import { STACK_ROUTES, TAB_ROUTES } from './routes.js';
import { wrapScreen } from './ScreenKitProvider.js';
import { useFirmwareNavigation } from './useFirmwareNavigation.js';

const Stack = createStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    card: colors.bar,
    border: colors.border,
  },
};

// The swipe-back gesture is off because it overlaps the sliders.
const SCREEN_OPTIONS = { headerShown: false, gestureEnabled: false, cardStyle: { flex: 1 } };

const getTabNavigator = () => require('./TabNavigator.js').TabNavigator;

export function RootNavigator() {
  const navigationRef = useNavigationContainerRef();
  const handleStateChange = useFirmwareNavigation(navigationRef);
  // Loads the screens' code after the start, so that no first tap pays for it.
  useBackgroundSteps(() => [...TAB_ROUTES, ...STACK_ROUTES].map((route) => route.getComponent));
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator
        initialRouteName="Connect"
        screenOptions={SCREEN_OPTIONS}
        screenLayout={wrapScreen}
      >
        <Stack.Screen name="Tabs" getComponent={getTabNavigator} />
        {STACK_ROUTES.map(({ name, getComponent }) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
