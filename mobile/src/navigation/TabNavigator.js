import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, fonts } from '../constants/theme.js';
import { TAB_ROUTES } from './routes.js';
import { wrapScreen } from './ScreenKitProvider.js';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 58;

export function TabNavigator() {
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.primaryText,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarLabelStyle: { fontFamily: fonts.bold, fontWeight: 'normal', fontSize: 11 },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
  };
  return (
    <Tab.Navigator screenOptions={screenOptions} screenLayout={wrapScreen}>
      {TAB_ROUTES.map(({ name, label, icon: Icon, getComponent }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{ title: label, tabBarIcon: ({ color }) => <Icon size={22} color={color} /> }}
        />
      ))}
    </Tab.Navigator>
  );
}
