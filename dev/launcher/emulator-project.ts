import { watch } from 'node:fs';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { context } from 'esbuild';
import emulatorConfig from '@/test/firebase.json';
import { LOOPBACK, type Ports } from '../environment';

const RULES_FILE = 'firestore.rules';

function buildEmulatorConfig(ports: Ports, host: string): object {
  return {
    ...emulatorConfig,
    emulators: {
      ...emulatorConfig.emulators,
      auth: { host, port: ports.auth },
      functions: { host, port: ports.functions },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
    },
  };
}

/**
 * Assembles a Firebase project directory, because the CLI reads neither ports from the
 * environment nor rules from outside its directory. Rebuilds on edits until `signal` aborts.
 */
export async function prepareEmulatorProject(
  ports: Ports,
  host: string,
  functionsEntry: string,
  signal: AbortSignal,
): Promise<string> {
  // Not under .cache: the emulator does not reload functions from a hidden directory.
  const directory = resolve('test/dist', `emulators-${ports.app}`);
  const functionsDirectory = join(directory, emulatorConfig.functions.source);
  await mkdir(functionsDirectory, { recursive: true });
  await writeFile(
    join(directory, 'firebase.json'),
    JSON.stringify(buildEmulatorConfig(ports, host)),
  );
  await writeFile(join(functionsDirectory, '.env.local'), `SHAAR_PORT=${ports.app}\n`);
  await copyFile('functions/package.json', join(functionsDirectory, 'package.json'));

  const copyRules = (): Promise<void> => copyFile(RULES_FILE, join(directory, RULES_FILE));
  await copyRules();
  watch('.', { signal }, (_event, fileName) => {
    if (fileName === RULES_FILE) copyRules().catch(console.error);
  });

  const bundler = await context({
    entryPoints: [functionsEntry],
    tsconfig: 'tsconfig.json',
    outfile: join(functionsDirectory, 'dist/index.js'),
    bundle: true,
    platform: 'node',
    external: ['firebase-admin', 'firebase-functions'],
  });
  signal.addEventListener('abort', () => void bundler.dispose());
  await bundler.rebuild();
  await bundler.watch();
  return directory;
}
