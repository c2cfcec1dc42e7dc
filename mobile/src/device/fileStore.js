import { File, FileMode, Paths } from 'expo-file-system';
import ReactNativeBlobUtil from 'react-native-blob-util';

/**
 * The file interface of docs/architecture.md. Names are relative to the app's document directory,
 * because iOS moves that directory when the app is updated.
 */
export const fileStore = {
  async importFile(sourceUri, name) {
    const file = prepareFile(name);
    // `File.copy` writes an empty file if the content provider streams through a pipe.
    if (isUserDocument(sourceUri)) await ReactNativeBlobUtil.fs.cp(sourceUri, toPath(file));
    else await new File(sourceUri).move(file);
  },

  async removePickedFile(sourceUri) {
    if (!isUserDocument(sourceUri)) deleteIfPresent(new File(sourceUri));
  },

  async getSize(name) {
    const file = getFile(name);
    return file.exists ? file.size : null;
  },

  async getUri(name) {
    return getFile(name).uri;
  },

  async readBytes(name, offset, length) {
    const handle = getFile(name).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  /** Streams the file through native code. */
  async computeSha256(name) {
    return ReactNativeBlobUtil.fs.hash(toPath(getFile(name)), 'sha256');
  },

  async removeFile(name) {
    deleteIfPresent(getFile(name));
  },

  async downloadFile(url, name, { headers, signal, onProgress }) {
    try {
      await File.downloadFileAsync(url, prepareFile(name), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    } catch (error) {
      // Android streams into the target, so a failure leaves part of the file.
      await fileStore.removeFile(name);
      throw error;
    }
  },

  async uploadFile(url, name, { headers, signal, onProgress }) {
    const { status, body } = await getFile(name).upload(url, {
      httpMethod: 'PUT',
      // A background session on iOS waits for a connection instead of failing.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    });
    return { status, body };
  },
};

/** Android's picker returns the user's own document, and that of iOS a copy in the app's cache. */
function isUserDocument(sourceUri) {
  return sourceUri.startsWith('content:');
}

/** blob-util takes a path, not a file URI. */
function toPath(file) {
  return decodeURIComponent(file.uri.replace(/^file:\/\//, ''));
}

function getFile(name) {
  return new File(Paths.document, name);
}

function prepareFile(name) {
  const file = getFile(name);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(file) {
  if (file.exists) file.delete();
}
