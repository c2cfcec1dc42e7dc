import { render, screen } from '@testing-library/react-native';
import { systemClock } from 'lugtone-mobile/src/device/systemClock.js';
import { AppRegistry, PermissionsAndroid } from 'react-native';
import { resetPhone } from './support/nativeBle.js';
import { advanceTime } from './support/phoneApp.js';

test('the phone entry boots to the permission explanation on a fresh install', async () => {
  jest.useFakeTimers();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  resetPhone(systemClock);

  require('lugtone-mobile/index.js');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  const Root = getRootComponent();
  render(<Root />);
  await advanceTime(100);

  expect(screen.getByText('Bluetooth permission needed')).toBeOnTheScreen();
});
