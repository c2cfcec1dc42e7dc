const ASSET_URL = '/pdfjs';

let pendingRuntime = null;

/** Resolves to a pdf.js document, which is closed when `signal` aborts. */
export async function openPdf({ uri, password, signal }) {
  pendingRuntime ??= loadRuntime();
  const { getDocument, worker } = await pendingRuntime;
  signal.throwIfAborted();
  const task = getDocument({
    url: uri,
    password,
    worker,
    cMapUrl: `${ASSET_URL}/cmaps/`,
    iccUrl: `${ASSET_URL}/iccs/`,
    standardFontDataUrl: `${ASSET_URL}/standard_fonts/`,
    wasmUrl: `${ASSET_URL}/wasm/`,
  });
  // Destroying a task that is still loading makes the worker throw.
  const destroyTask = () => task.destroy();
  signal.addEventListener('abort', () => task.promise.then(destroyTask, destroyTask));
  return task.promise;
}

/** Resolves to a canvas with the page fitted to `size`. Its accessible name is the page's text. */
export async function drawPage(pdf, pageNumber, size) {
  const page = await pdf.getPage(pageNumber);
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(size.width / width, size.height / height);
  const viewport = page.getViewport({ scale: scale * window.devicePixelRatio });

  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.width = `${width * scale}px`;
  await page.render({ canvas, viewport }).promise;

  const { items } = await page.getTextContent();
  canvas.role = 'img';
  canvas.ariaLabel = items.map(({ str }) => str).join(' ') || 'A page without text';
  return canvas;
}

async function loadRuntime() {
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.type = 'module';
    script.src = `${ASSET_URL}/legacy/build/pdf.min.mjs`;
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Cannot load ${script.src}`));
    document.head.append(script);
  });
  const { getDocument, GlobalWorkerOptions, PDFWorker } = window.pdfjsLib;
  GlobalWorkerOptions.workerSrc = `${ASSET_URL}/legacy/build/pdf.worker.min.mjs`;
  return { getDocument, worker: new PDFWorker() };
}
