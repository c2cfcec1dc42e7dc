import { createElement } from 'react';

/** Each adapter loads on first use, which keeps its library out of the app's start. */
export function createStageParts() {
  return {
    pickFiles: () => require('./pickFiles.js').pickFiles(),
    loadTrack: (uri) => require('./loadTrack.js').loadTrack(uri),
    PdfView: (props) => createElement(require('./PdfView.js').PdfView, props),
  };
}
