import { screen } from '@testing-library/react-native';
import { phone } from './support/nativeBle.js';
import {
  advanceTime,
  press,
  recreateActivity,
  renderConnectedPhoneApp,
} from './support/phoneApp.js';

test('a recreated activity keeps the connection to the module', async () => {
  await renderConnectedPhoneApp();
  const connect = jest.spyOn(phone.air, 'connect');

  await recreateActivity();
  await press(/LT-9/);
  await advanceTime(5000);

  expect(connect).not.toHaveBeenCalled();
  expect(screen.getByText('Connected')).toBeOnTheScreen();
});
