import { createRequire } from 'node:module';
import path from 'node:path';
import express from 'express';

const PACKAGE_PATH = createRequire(import.meta.url).resolve('pdfjs-dist/package.json');

/** Serves pdf.js with its worker, fonts and decoders, which the page loads outside the bundle. */
export function mountPdfAssets(app) {
  app.use('/pdfjs', express.static(path.dirname(PACKAGE_PATH)));
}
