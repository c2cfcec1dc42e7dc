import { fireEvent, render, screen } from '@testing-library/react-native';
import { PdfView } from 'lugtone-mobile/src/device/PdfView.js';
import { PixelRatio, Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import { emitPdfMessage, getNativePdfView } from './support/nativePdf.js';

const setPage = jest.spyOn(Pdf.prototype, 'setPage').mockImplementation();
const props = {
  uri: 'file:///media/groove.pdf',
  onLoad: jest.fn(),
  onPageChange: jest.fn(),
  onTurn: jest.fn(),
  onError: jest.fn(),
};

/** Shows `page` of a three-page document in a view 400 points wide. */
function renderPage(page) {
  render(<PdfView {...props} page={page} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 400 } } });
  emitPdfMessage('loadComplete|3|595|842|[]');
}

function swipeForward() {
  fireEvent(screen.root, 'touchStart', { nativeEvent: { pageX: 300, pageY: 0, touches: [{}] } });
  fireEvent(screen.root, 'touchEnd', { nativeEvent: { pageX: 100, pageY: 0 } });
}

beforeEach(() => jest.clearAllMocks());

test('the page count is reported', () => {
  renderPage(1);
  expect(props.onLoad).toHaveBeenCalledWith(3);
});

test('a new page is set by command, and changes no native prop', () => {
  renderPage(2);
  screen.rerender(<PdfView {...props} page={3} />);
  expect(setPage).toHaveBeenCalledWith(3);
  expect(getNativePdfView()).toHaveProp('page', 2);
});

test('a page that the native pager turned is reported, and not set again', () => {
  renderPage(1);
  emitPdfMessage('pageChanged|2|3');
  screen.rerender(<PdfView {...props} page={2} />);
  expect(props.onPageChange).toHaveBeenCalledWith(2);
  expect(setPage).not.toHaveBeenCalled();
});

test('tap zones are measured in the unit of the platform', () => {
  const unitsPerPoint = Platform.select({ android: PixelRatio.get(), ios: 1 });
  renderPage(2);
  for (const x of [150, 200, 250]) emitPdfMessage(`pageSingleTap|2|${x * unitsPerPoint}|10`);
  expect(props.onTurn.mock.calls).toEqual([[-1], [1]]);
});

test('a swipe past the last page asks for a turn', () => {
  renderPage(3);
  swipeForward();
  expect(props.onTurn).toHaveBeenCalledWith(1);
});

test('a swipe within the document is left to the native pager', () => {
  renderPage(2);
  swipeForward();
  expect(props.onTurn).not.toHaveBeenCalled();
});

test('panning a zoomed last page asks for no turn', () => {
  renderPage(3);
  emitPdfMessage('scaleChanged|2');
  swipeForward();
  expect(props.onTurn).not.toHaveBeenCalled();
});

test.each([
  ['Password required or incorrect password.', 'locked'],
  ['Load pdf failed. path=/media/groove.pdf', 'damaged'],
])('the native error "%s" is reported as %s', (message, reason) => {
  render(<PdfView {...props} page={1} />);
  emitPdfMessage(`error|${message}`);
  expect(props.onError).toHaveBeenCalledWith(reason);
});
