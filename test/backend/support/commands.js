import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { ApiClient } from './ApiClient.js';
import { waitUntil } from './waitUntil.js';

const COMMAND_DIRECTORY = path.resolve(import.meta.dirname, '../../../backend/src/commands');

/** Starts one of the backend's entry points. `result` resolves to `{ exitCode, output }`. */
export function spawnCommand(name, env, args = []) {
  const child = spawn(process.execPath, [path.join(COMMAND_DIRECTORY, `${name}.js`), ...args], {
    env: { ...process.env, PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  return { child, result, waitForOutput: (pattern) => waitUntil(() => output.match(pattern)) };
}

/** Starts the production server as a process, and adds a client of it as `api`. */
export async function spawnServer(env) {
  const command = spawnCommand('serve', env);
  const [, port] = await command.waitForOutput(/"port":(\d+),/);
  return { ...command, api: new ApiClient(`http://127.0.0.1:${port}`) };
}
