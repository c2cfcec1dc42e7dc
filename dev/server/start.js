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

// Exiting, unlike the default handling of a signal, runs the hooks that end child processes.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

const app = express();
await mountBackend(app, url);
await mountFirmwareServer(app, url);
await mountPdfAssets(app);
app.use(flags.preview ? await serveProductionBuild() : await proxyToMetro());

await once(app.listen(port, '127.0.0.1'), 'listening');
console.log(`Lugtone is running at ${url}`);
