import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

/**
 * Opens the system picker, and resolves to `{ uri, name, size }` for each chosen file.
 * Every type is allowed, so that the app can say why it refuses one.
 */
export async function pickFiles() {
  const { assets } = await getDocumentAsync({
    type: '*/*',
    multiple: true,
    base64: false,
    // Android would download and copy every file on the UI thread, whatever its size.
    copyToCacheDirectory: Platform.OS !== 'android',
  });
  return assets ?? [];
}
