import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { phone } from './support/nativeBle.js';
import { emitPdfMessage } from './support/nativePdf.js';
import { advanceTime, press, renderConnectedPhoneApp } from './support/phoneApp.js';

/** By text, because a tab's role differs between the platforms. Home's tile comes before it. */
async function openTab(label) {
  fireEvent.press(screen.getAllByText(label).at(-1));
  await advanceTime(600);
}

async function importChart() {
  const file = new File(Paths.cache, 'picked.pdf');
  file.write('%PDF-1.4');
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: file.uri, name: 'Groove.pdf' }] });
  await openTab('Library');
  await press('Import');
}

async function createSong() {
  await openTab('On Stage');
  await press('New setlist');
  fireEvent.changeText(screen.getByLabelText('Setlist name'), 'Friday');
  await press('Create');
  await press('Add song');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Night Bus');
  await press(/Choose kit/);
  await press(/Classic Maple/);
  await press('Add chart');
  await press('Groove');
  fireEvent(screen.getByLabelText('Tempo value'), 'focus');
  fireEvent.changeText(screen.getByLabelText('Tempo value'), '96');
  await press('Save');
}

test('a song with an imported chart is performed on the phone adapters', async () => {
  await renderConnectedPhoneApp();
  await importChart();
  await createSong();

  await press('Perform');
  await advanceTime(100);
  emitPdfMessage('loadComplete|3|595|842|[]');

  expect(screen.getByText('Page 1 of 3')).toBeOnTheScreen();
  expect(phone.module.flash.activeSlot).toBe(2);
  expect(phone.module.click).toMatchObject({ isOn: true, tempoBpm: 96 });
});
