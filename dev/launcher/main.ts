import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { getLocalUrl, getPorts, LOOPBACK, readBasePort, type Ports } from '../environment';
import { TEST_LOGINS, TEST_PASSWORD } from '../test-logins';
import { startBackend, waitForUrl } from './backend';
import { EXPO_CLI, EXPO_ENVIRONMENT } from './expo';
import { runWithProcessGroup, type ProcessGroup } from './process-group';

function printInstructions(ports: Ports, logPath: string, isLan: boolean): void {
  const lines = [
    '',
    `Shaar             ${getLocalUrl(ports.app)}`,
    ...(isLan ? [`On a phone        exp://<this computer's address>:${ports.app}`] : []),
    `Simulated bank    ${getLocalUrl(ports.bank)}`,
    `Functions log     ${logPath}`,
    '',
    `Test logins (password ${TEST_PASSWORD}; all prices are simulated):`,
    ...Object.entries(TEST_LOGINS).map(
      ([loginId, description]) => `  ${loginId.padEnd(10)}${description}`,
    ),
    '',
    'Press Ctrl-C to stop.',
  ];
  console.log(lines.join('\n'));
}

async function runDevelopmentStack(group: ProcessGroup): Promise<void> {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const ports = getPorts(readBasePort());

  console.log('Starting the emulators and the simulated bank…');
  const logPath = await startBackend(group, ports, { host: lan ? '0.0.0.0' : LOOPBACK });
  group.spawnProcess(
    'Expo',
    process.execPath,
    [
      '--dns-result-order=ipv4first',
      EXPO_CLI,
      'start',
      'dev',
      '--port',
      String(ports.app),
      lan ? '--lan' : '--localhost',
    ],
    { env: EXPO_ENVIRONMENT },
  );
  await waitForUrl(getLocalUrl(ports.app), group.signal);
  printInstructions(ports, logPath, lan);

  await once(group.signal, 'abort');
  group.signal.throwIfAborted();
}

runWithProcessGroup(runDevelopmentStack);
