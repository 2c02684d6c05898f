import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { LOOPBACK } from '@/dev/environment';
import { startBackend } from '@/dev/launcher/backend';
import { EXPO_CLI, EXPO_ENVIRONMENT } from '@/dev/launcher/expo';
import { BROWSER_PORTS } from './ports';

/** The reserved .invalid domain never resolves, so tests can read events that go nowhere. */
export const SENTRY_HOST = 'sentry.invalid';

/** Makes an optimised web export of an Expo project, and returns its directory. */
export async function exportWebApp(projectDirectory) {
  const env = {
    ...process.env,
    ...EXPO_ENVIRONMENT,
    NODE_ENV: 'production',
    EXPO_PUBLIC_SENTRY_DSN: `http://key@${SENTRY_HOST}/1`,
  };
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, 'export', projectDirectory, '--platform', 'web'],
    { env },
  );
  return resolve(projectDirectory, 'dist');
}

export async function serveDirectory(directory, port, signal) {
  const server = express()
    .use(express.static(directory, { maxAge: '1h', index: false }))
    .use((_request, response) => response.sendFile('index.html', { root: directory }))
    .listen({ port, host: LOOPBACK, signal });
  await once(server, 'listening');
}

/** Starts the backend, and serves an export of the dev entry in place of the Expo server. */
export async function startWebStack(group) {
  const [directory] = await Promise.all([exportWebApp('dev'), startBackend(group, BROWSER_PORTS)]);
  await serveDirectory(directory, BROWSER_PORTS.app, group.signal);
}
