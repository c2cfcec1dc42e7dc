// `npm run dev:phone`: serves dev/phone to a development build on the local network.
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { spawnExpo } from './expoCli.js';

// `expo run:android` and `expo run:ios` leave their own server running on 8081.
const port = process.env.PORT ?? '8082';
const flags = process.argv.slice(2);

function listNetworkAddresses() {
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

// In headless mode Expo's CLI prints neither a QR code nor a network address.
for (const host of flags.includes('--localhost') ? ['localhost'] : listNetworkAddresses()) {
  console.log(`In the development build, connect to http://${host}:${port}`);
}

const metro = spawnExpo(['start', '--dev-client', '--port', port, ...flags], {
  cwd: path.resolve(import.meta.dirname, '../phone'),
  stdio: 'inherit',
});
metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
