import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { text } from 'node:stream/consumers';

const CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

// Without these, Expo's CLI calls hosted services and downloads a debugger.
const OFFLINE_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** For a one-off build. By default Metro leaves a core idle, which is half of a small machine. */
export const WORKER_FLAGS = ['--max-workers', String(Math.min(availableParallelism(), 8))];

/** Starts Expo's CLI as a child process that ends with this one. */
export function spawnExpo(args, options) {
  const env = { ...process.env, ...OFFLINE_ENV };
  const child = spawn(process.execPath, [CLI_PATH, ...args], { ...options, env });
  process.on('exit', () => child.kill());
  return child;
}

/** Runs an Expo command to its end, and resolves to what it printed. */
export async function runExpo(args, cwd) {
  const child = spawnExpo(args, { cwd, stdio: ['ignore', 'pipe', 'inherit'] });
  const [output, [exitCode]] = await Promise.all([text(child.stdout), once(child, 'exit')]);
  if (exitCode !== 0) throw new Error(`expo ${args[0]} exited with code ${exitCode}\n${output}`);
  return output;
}
