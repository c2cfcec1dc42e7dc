import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import express from 'express';
import getPort from 'get-port';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { runExpo, spawnExpo, WORKER_FLAGS } from './expoCli.js';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const POLL_INTERVAL_MS = 200;

/** Starts Metro on a private port, and resolves to middleware that forwards to it. */
export async function proxyToMetro() {
  const port = await getPort();
  const target = `http://localhost:${port}`;
  const metro = spawnExpo(['start', '--localhost', '--port', String(port)], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  while (!(await isAnswering(`${target}/status`))) await sleep(POLL_INTERVAL_MS);
  return createProxyMiddleware({ target, ws: true });
}

/** Builds the web app for production, and resolves to middleware that serves it. */
export async function serveProductionBuild() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'lugtone-preview-'));
  process.on('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));
  await runExpo(
    ['export', '--platform', 'web', '--output-dir', outputDirectory, ...WORKER_FLAGS],
    PROJECT_DIRECTORY,
  );
  return express.static(outputDirectory);
}

function isAnswering(url) {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}
