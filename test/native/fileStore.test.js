import { File, Paths } from 'expo-file-system';
import { fileStore } from 'lugtone-mobile/src/device/fileStore.js';
import ReactNativeBlobUtil from 'react-native-blob-util';

const NAME = 'media/groove.pdf';
const FILE_URL = 'https://backend.invalid/file';
const CONTENT_URI = 'content://com.example.documents/document/msf%3A42';
const TRANSFER = { headers: { Authorization: 'Bearer token' }, onProgress: jest.fn() };

function createPickedFile() {
  const file = new File(Paths.cache, 'picked.pdf');
  file.write(Uint8Array.of(1, 2, 3, 4));
  return file;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.removeFile(NAME);
});

test('an import moves the picked file into the document directory', async () => {
  const pickedFile = createPickedFile();
  await fileStore.importFile(pickedFile.uri, NAME);
  expect(pickedFile.exists).toBe(false);
  expect(await fileStore.getUri(NAME)).toBe(`${Paths.document.uri}${NAME}`);
  expect(await fileStore.getSize(NAME)).toBe(4);
});

test('a picked file can be removed without importing it', async () => {
  const pickedFile = createPickedFile();
  await fileStore.removePickedFile(pickedFile.uri);
  expect(pickedFile.exists).toBe(false);
});

test('an import streams a content URI into the document directory', async () => {
  await fileStore.importFile(CONTENT_URI, NAME);
  expect(ReactNativeBlobUtil.fs.cp).toHaveBeenCalledWith(CONTENT_URI, `/mock/document/${NAME}`);
});

test('the document behind a refused content URI is not deleted', async () => {
  const document = new File(CONTENT_URI);
  document.create({ intermediates: true });
  await fileStore.removePickedFile(CONTENT_URI);
  expect(document.exists).toBe(true);
});

test('readBytes starts at the offset and ends with the file', async () => {
  await fileStore.importFile(createPickedFile().uri, NAME);
  expect([...(await fileStore.readBytes(NAME, 2, 100))]).toEqual([3, 4]);
});

test('a removed file has no size', async () => {
  await fileStore.importFile(createPickedFile().uri, NAME);
  await fileStore.removeFile(NAME);
  expect(await fileStore.getSize(NAME)).toBeNull();
});

test('the hash is computed natively, from a decoded path', async () => {
  await fileStore.computeSha256('media/a b.pdf');
  expect(ReactNativeBlobUtil.fs.hash).toHaveBeenCalledWith(
    '/mock/document/media/a b.pdf',
    'sha256',
  );
});

test('a download reports the bytes that it stored', async () => {
  await fileStore.downloadFile(FILE_URL, NAME, TRANSFER);
  expect(TRANSFER.onProgress).toHaveBeenLastCalledWith(await fileStore.getSize(NAME));
});

test('a failed download leaves no partial file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    file.write('partial');
    throw new Error('Connection reset');
  });
  await expect(fileStore.downloadFile(FILE_URL, NAME, TRANSFER)).rejects.toThrow(
    'Connection reset',
  );
  expect(await fileStore.getSize(NAME)).toBeNull();
});

test('an upload is a PUT that resolves to the response, whatever its status', async () => {
  const upload = jest.spyOn(File.prototype, 'upload');
  upload.mockResolvedValue({ status: 413, body: '{}', headers: {} });
  expect(await fileStore.uploadFile(FILE_URL, NAME, TRANSFER)).toEqual({ status: 413, body: '{}' });
  expect(upload.mock.lastCall).toMatchObject([
    FILE_URL,
    { httpMethod: 'PUT', headers: TRANSFER.headers },
  ]);
});
