// `npm start -w backend`: migrates the database and serves the API until SIGINT or SIGTERM.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createLogger } from '../logging.js';
import { openBackend } from '../openBackend.js';
import { readServerSettings } from '../settings.js';
import { runCommand } from './runCommand.js';

// Node's default of 5 minutes would cut off a 200 MB upload on a slow connection.
const REQUEST_TIMEOUT_MS = 3_600_000;
const IDLE_TIMEOUT_MS = 60_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

await runCommand('Cannot start the server', async () => {
  const settings = readServerSettings(process.env);
  const logger = createLogger('info');
  const backend = await openBackend(settings, logger);

  const server = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, backend.app);
  server.setTimeout(IDLE_TIMEOUT_MS);
  // The listeners stay, because under npm one Ctrl-C arrives twice.
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await once(server.listen(settings.PORT), 'listening');
  logger.info({ port: server.address().port }, 'Listening');

  await stopSignal;
  logger.info('Shutting down');
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await once(server.close(), 'close');
  await backend.close();
});
