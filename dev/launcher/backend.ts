import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { join, relative } from 'node:path';
import { retry } from 'es-toolkit';
import { CALLABLE_NAMES } from '@/domain/contracts/app-operations';
import { MINUTE_MS } from '@/domain/limits';
import { runMaintenance } from '@/functions/maintenance';
import { getFunctionUrl, getLocalUrl, LOOPBACK, PROJECT_ID, type Ports } from '../environment';
import { connectSimulatedBank } from '../functions/dependencies';
import { createEmulatorBackend } from '../functions/emulator-backend';
import { prepareEmulatorProject } from './emulator-project';
import { checkPortsAreFree, checkPrerequisites } from './preflight';
import type { ProcessGroup } from './process-group';

const POLL_INTERVAL_MS = 250;
const STARTUP_TIMEOUT_MS = 5 * MINUTE_MS;

/** Waits for any answer but 404, which the emulator gives until it has loaded a function. */
export async function waitForUrl(url: string, signal: AbortSignal): Promise<void> {
  async function probeUrl(): Promise<void> {
    if ((await fetch(url, { signal })).status === 404) throw new Error('Not found');
  }
  await retry(probeUrl, {
    delay: POLL_INTERVAL_MS,
    retries: STARTUP_TIMEOUT_MS / POLL_INTERVAL_MS,
    signal,
  }).catch(() => {
    signal.throwIfAborted();
    throw new Error(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms.`);
  });
}

/** Starts the emulators, the simulated bank and the maintenance schedule. Returns the log's path. */
export async function startBackend(
  group: ProcessGroup,
  ports: Ports,
  { host = LOOPBACK, functionsEntry = 'dev/functions/index.ts' } = {},
): Promise<string> {
  await checkPrerequisites();
  await checkPortsAreFree(ports, host);
  const directory = await prepareEmulatorProject(ports, host, functionsEntry, group.signal);
  const logPath = relative('.', join(directory, 'emulators.log'));
  const log = createWriteStream(logPath);
  await once(log, 'open');

  group.spawnProcess(
    `The emulator suite (log: ${logPath})`,
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    {
      cwd: directory,
      env: { METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
      stdio: ['ignore', log, log],
    },
  );
  // The first request to each function starts its process, so waiting also warms them.
  await Promise.all(
    [...CALLABLE_NAMES, 'bankFeed'].map((name) =>
      waitForUrl(getFunctionUrl(ports, name), group.signal),
    ),
  );

  group.spawnProcess(
    'The simulated bank',
    process.execPath,
    ['--import', 'tsx', 'dev/bank/main.ts'],
    { env: { SHAAR_PORT: String(ports.app) } },
  );
  await waitForUrl(getLocalUrl(ports.bank), group.signal);

  const backend = createEmulatorBackend(ports, connectSimulatedBank(ports));
  await runMaintenance(backend);
  const schedule = setInterval(() => void runMaintenance(backend).catch(console.error), MINUTE_MS);
  group.signal.addEventListener('abort', () => clearInterval(schedule));
  return logPath;
}
