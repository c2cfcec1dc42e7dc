import { act, screen } from '@testing-library/react-native';

/** The native view under react-native-pdf's component. */
export function getNativePdfView() {
  return screen.UNSAFE_getByType('RNPDFPdfView');
}

/** `message` is in the native side's format, such as `pageChanged|2|3`. */
export function emitPdfMessage(message) {
  act(() => getNativePdfView().props.onChange({ nativeEvent: { message } }));
}
