import { CanvasPdfView } from './CanvasPdfView.js';

/** The phone's own picker and player, loaded on first use as they are there. */
export function createStageParts() {
  return {
    pickFiles: () => require('lugtone-mobile/src/device/pickFiles.js').pickFiles(),
    loadTrack: (uri) => require('lugtone-mobile/src/device/loadTrack.js').loadTrack(uri),
    PdfView: CanvasPdfView,
  };
}
