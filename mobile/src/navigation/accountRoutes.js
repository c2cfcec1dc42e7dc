// prettier-ignore
export const ACCOUNT_ROUTES = [
  { name: 'Settings', getComponent: () => require('../screens/SettingsScreen.js').SettingsScreen },
  { name: 'SignIn', getComponent: () => require('../screens/SignInScreen.js').SignInScreen },
];
