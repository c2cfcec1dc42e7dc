import { act, fireEvent, screen } from '@testing-library/react-native';
import { startPlayAlong } from 'lugtone-dev/rig/startPlayAlong.js';
import { systemClock } from 'lugtone-mobile/src/device/systemClock.js';
import { AppState } from 'react-native';
import { phone } from './support/nativeBle.js';
import { advanceTime, press, renderConnectedPhoneApp } from './support/phoneApp.js';

function moveAppToBackground() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener('background')));
  return advanceTime(100);
}

test('a run that ends when the app goes to the background is scored and listed', async () => {
  await renderConnectedPhoneApp();
  startPlayAlong({ module: phone.module, clock: systemClock }, { padId: 'snare', offsetMs: 10 });
  await press('Training');
  await press(/^Tempo check/);
  // On a phone the field keeps its focus, so the tap on Start has to commit it.
  fireEvent(screen.getByLabelText('Tempo value'), 'focus');
  fireEvent.changeText(screen.getByLabelText('Tempo value'), '120');
  await press('Start');
  await advanceTime(13_000);
  expect(screen.getByText('Late')).toBeOnTheScreen();

  await moveAppToBackground();

  expect(phone.module.click.isOn).toBe(false);
  const layout = { width: 320, height: 200 };
  fireEvent(screen.getByLabelText('Accuracy graph'), 'layout', { nativeEvent: { layout } });
  await press('Done');
  expect(screen.getByLabelText(/^Score 80, Tempo check, .* 120 BPM · 0:11$/)).toBeOnTheScreen();
});
