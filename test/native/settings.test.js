import { fireEvent, screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { openBrowserAsync } from 'expo-web-browser';
import { press, renderPhoneApp } from './support/phoneApp.js';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '4.5.6', extra: { serverUrl: 'https://lugtone.test' } } },
}));

const CREDENTIALS = {
  token: 'token',
  account: { id: '7d2f1c1e-8f0b-4c57-9a55-0c5d6e7f8a90', email: 'sam@example.com' },
};

test("Settings runs on the phone's app config, secure store and browser", async () => {
  global.fetch = jest.fn(async () => ({
    status: 200,
    text: async () => JSON.stringify(CREDENTIALS),
  }));
  await renderPhoneApp();
  await press('Continue without module');
  await press('Settings');
  await press('Sign in');
  fireEvent.changeText(screen.getByLabelText('Email'), 'sam@example.com');
  await press('Send code');
  fireEvent.changeText(screen.getByLabelText('Code'), '123456');
  await press('Sign in');
  await press('Privacy');

  expect(screen.getByText('Lugtone 4.5.6')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back up now' })).toBeOnTheScreen();
  expect(JSON.parse(await getItemAsync('lugtone.credentials'))).toEqual(CREDENTIALS);
  expect(openBrowserAsync).toHaveBeenCalledWith('https://lugtone.test/privacy');
});
