// `npm run dev` and, with --preview, `npm run preview`: everything the app needs, on one port.
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import express from 'express';
import { mountBackend } from './mountBackend.js';
import { mountFirmwareServer } from './mountFirmwareServer.js';
import { mountPdfAssets } from './mountPdfAssets.js';
import { proxyToMetro, serveProductionBuild } from './webApp.js';

const { values: flags } = parseArgs({ options: { preview: { type: 'boolean' } } });
const port = Number(process.env.PORT ?? 8080);
const url = `http://localhost:${port}`;

let stopBackend = null;
let stopping = null;

/** Exiting, unlike the default handling of a signal, runs the hooks that end child processes. */
async function shutDown(exitCode) {
  // Under npm, one Ctrl-C arrives twice.
  stopping ??= stopBackend?.();
  await stopping;
  process.exit(exitCode);
}
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutDown(0));

try {
  const serveWebApp = await (flags.preview ? serveProductionBuild() : proxyToMetro());
  const app = express();
  stopBackend = await mountBackend(app, url, { isTemporary: flags.preview });
  await mountFirmwareServer(app, url);
  await mountPdfAssets(app);
  app.use(serveWebApp);

  await once(app.listen(port, '127.0.0.1'), 'listening');
  console.log(`Lugtone is running at ${url}`);
} catch (error) {
  console.error(error);
  await shutDown(1);
}
