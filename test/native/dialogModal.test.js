import { render } from '@testing-library/react-native';
import { DialogModal } from 'lugtone-mobile/src/components/dialogs/DialogModal.js';
import { Platform, TextInput } from 'react-native';
import { advanceTime } from './support/phoneApp.js';

test('only Android focuses the input again once the modal is shown', async () => {
  jest.useFakeTimers();
  const calls = [];
  const input = { blur: () => calls.push('blur'), focus: () => calls.push('focus') };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);

  render(<DialogModal label="Rename kit" isOpen />);
  await advanceTime(500);

  expect(calls).toEqual(Platform.OS === 'android' ? ['blur', 'focus'] : []);
});
