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

export function runExpoExport(projectDirectory, args, settings) {
  const env = { ...process.env, ...EXPO_ENVIRONMENT, ...settings, NODE_ENV: 'production' };
  return promisify(execFile)(process.execPath, [EXPO_CLI, 'export', ...args], {
    cwd: projectDirectory,
    env,
  });
}

/** Makes an optimised web export of an Expo project, and returns a request handler for it. */
export async function exportWebApp(projectDirectory) {
  await runExpoExport(projectDirectory, ['--platform', 'web'], {
    EXPO_PUBLIC_SENTRY_DSN: `http://key@${SENTRY_HOST}/1`,
  });
  const root = resolve(projectDirectory, 'dist');
  return express()
    .use(express.static(root, { maxAge: '1h', index: false }))
    .use((_request, response) => response.sendFile('index.html', { root }));
}

export function serveWebApp(app, signal) {
  return once(app.listen({ port: BROWSER_PORTS.app, host: LOOPBACK, signal }), 'listening');
}

/** Starts the backend, and serves an export of the dev entry in place of the Expo server. */
export async function startWebStack(group) {
  const [app] = await Promise.all([exportWebApp('dev'), startBackend(group, BROWSER_PORTS)]);
  await serveWebApp(app, group.signal);
}
