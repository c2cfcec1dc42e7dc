// `npm run dev:phone`: serves dev/phone to a development build on the local network.
import path from 'node:path';
import { spawnExpo } from './expoCli.js';

const metro = spawnExpo(['start', '--dev-client', ...process.argv.slice(2)], {
  cwd: path.resolve(import.meta.dirname, '../phone'),
  stdio: 'inherit',
});
metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
