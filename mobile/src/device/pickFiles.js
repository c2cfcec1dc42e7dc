import { getDocumentAsync } from 'expo-document-picker';

/**
 * Opens the system picker, and resolves to `{ uri, name, size }` for each chosen file.
 * Every type is allowed, so that the app can say why it refuses one.
 */
export async function pickFiles() {
  const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, base64: false });
  return assets ?? [];
}
