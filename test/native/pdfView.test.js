import { fireEvent, render, screen } from '@testing-library/react-native';
import { PdfView } from 'lugtone-mobile/src/device/PdfView.js';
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
  setViewWidth(400);
  emitPdfMessage('loadComplete|3|595|842|[]');
}

function setViewWidth(width) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width } } });
}

function fireTouch({ startX, endX = startX, touches = [{}] }) {
  const start = { pageX: startX, pageY: 0, locationX: startX, touches };
  fireEvent(screen.root, 'touchStart', { nativeEvent: start });
  fireEvent(screen.root, 'touchEnd', { nativeEvent: { pageX: endX, pageY: 0 } });
}

const swipeForward = () => fireTouch({ startX: 300, endX: 100 });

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

test('a tap on either side asks for a turn, and one in the middle does not', () => {
  renderPage(2);
  for (const startX of [150, 200, 250]) fireTouch({ startX });
  expect(props.onTurn.mock.calls).toEqual([[-1], [1]]);
});

test('a finger that rests during a pinch asks for no turn', () => {
  renderPage(2);
  fireTouch({ startX: 300, touches: [{}, {}] });
  expect(props.onTurn).not.toHaveBeenCalled();
});

test('a new width remounts the native view at the current page', () => {
  renderPage(1);
  screen.rerender(<PdfView {...props} page={3} />);
  const portraitView = getNativePdfView();
  setViewWidth(800);
  expect(getNativePdfView() === portraitView).toBe(false);
  expect(getNativePdfView()).toHaveProp('page', 3);
});

test('a layout of the same width keeps the native view', () => {
  renderPage(1);
  const initialView = getNativePdfView();
  setViewWidth(400);
  expect(getNativePdfView() === initialView).toBe(true);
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
