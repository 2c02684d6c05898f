import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export function getChromiumOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath)
    throw new Error(
      'Chromium is required, but "chromium" is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  // No host name resolves, so the browser can reach only the loopback address.
  return {
    executablePath,
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--disable-quic',
      '--disable-gpu',
    ],
  };
}
