import { fireEvent, screen } from '@testing-library/react-native';
import { phone } from './support/nativeBle.js';
import { advanceTime, press, renderConnectedPhoneApp } from './support/phoneApp.js';

beforeEach(async () => {
  await renderConnectedPhoneApp();
  await press('Edit kit');
  await press(/Maple Snare/);
});

test('a drag of the native slider tunes the module', async () => {
  fireEvent(screen.getByLabelText('Tune'), 'valueChange', 30);
  await advanceTime(100);
  expect(phone.module.kits.getValue('snare.tune')).toBe(3);
});

test('a revert changes the prop that moves the native thumb', async () => {
  phone.air.setFaults({ isSilent: true });
  fireEvent(screen.getByLabelText('Tune'), 'slidingStart', 24);
  fireEvent(screen.getByLabelText('Tune'), 'valueChange', 30);
  fireEvent(screen.getByLabelText('Tune'), 'slidingComplete', 30);
  expect(screen.getByLabelText('Tune')).toHaveProp('value', 30);

  await advanceTime(3100);

  expect(screen.getByLabelText('Tune')).toHaveProp('value', 24);
});

test('Save includes a value that is still being typed', async () => {
  await press('Increase Tune');
  fireEvent(screen.getByLabelText('Decay value'), 'focus');
  fireEvent.changeText(screen.getByLabelText('Decay value'), '25');

  await press('Save');

  expect(phone.module.flash.getValues(12)['snare.decay']).toBe(25);
});

test('plus steps from a value that is still being typed', async () => {
  fireEvent(screen.getByLabelText('Decay value'), 'focus');
  fireEvent.changeText(screen.getByLabelText('Decay value'), '25');

  fireEvent(screen.getByLabelText('Increase Decay'), 'pressIn');
  await press('Increase Decay');

  expect(phone.module.kits.getValue('snare.decay')).toBe(26);
});

test('the error of a typed value does not follow a change of pad', async () => {
  fireEvent(screen.getByLabelText('Decay value'), 'focus');
  fireEvent.changeText(screen.getByLabelText('Decay value'), 'long');
  fireEvent(screen.getByLabelText('Decay value'), 'blur');
  expect(screen.getByText(/not a number/)).toBeOnTheScreen();

  await press('Kick', 'tab');

  expect(screen.queryByText(/not a number/)).toBeNull();
});

test('the native slider has its name and value for screen readers', () => {
  expect(screen.getByLabelText('Tune').props).toMatchObject({
    accessibilityLabel: 'Tune',
    accessibilityValue: { text: '0.0 st' },
  });
});

test('the EQ and compressor sections edit the module', async () => {
  await press('EQ', 'tab');
  await press('Increase Low gain');
  await press('Compressor', 'tab');
  await press('Compressor', 'switch');
  expect(phone.module.kits.editBuffer).toMatchObject({
    'snare.eq.low.gainDb': 0.5,
    'snare.comp.on': 1,
  });
});

test('leaving with edits asks, and Discard restores the module', async () => {
  await press('Increase Tune');
  await press('Back');
  await press('Back');
  await press('Discard');
  expect(phone.module.kits.getValue('snare.tune')).toBe(0);
});
