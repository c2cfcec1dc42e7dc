import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { phone } from './support/nativeBle.js';
import { emitPdfMessage } from './support/nativePdf.js';
import { advanceTime, recreateActivity, renderConnectedPhoneApp } from './support/phoneApp.js';

/** Presses the last match, which is in front. A query by role takes seconds on these screens. */
async function pressText(text) {
  fireEvent.press(screen.getAllByText(text).at(-1));
  await advanceTime(600);
}

async function importChart() {
  const file = new File(Paths.cache, 'picked.pdf');
  file.write('%PDF-1.4');
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: file.uri, name: 'Groove.pdf' }] });
  await pressText('Library');
  await pressText('Import');
}

async function createSong() {
  await pressText('On Stage');
  await pressText('New setlist');
  fireEvent.changeText(screen.getByLabelText('Setlist name'), 'Friday');
  await pressText('Create');
  await pressText('Add song');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Night Bus');
  await pressText(/Choose kit/);
  await pressText(/Classic Maple/);
  await pressText('Add chart');
  await pressText('Groove');
  fireEvent(screen.getByLabelText('Tempo value'), 'focus');
  fireEvent.changeText(screen.getByLabelText('Tempo value'), '96');
  await pressText('Save');
}

beforeEach(async () => {
  await renderConnectedPhoneApp();
  await importChart();
  await createSong();
  await pressText('Perform');
  await advanceTime(100);
});

test('a song with an imported chart is performed on the phone adapters', () => {
  emitPdfMessage('loadComplete|3|595|842|[]');

  expect(screen.getByText('Page 1 of 3')).toBeOnTheScreen();
  expect(phone.module.flash.activeSlot).toBe(2);
  expect(phone.module.click).toMatchObject({ isOn: true, tempoBpm: 96 });
});

test('a recreated activity ends the performance', async () => {
  await recreateActivity();
  expect(phone.module.click.isOn).toBe(false);
});
