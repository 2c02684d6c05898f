import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import type { Ports } from '../environment';

const PREREQUISITES = {
  java: 'Java 17 or later is required for the Firestore emulator, but "java" is not on PATH.',
  firebase:
    'The Firebase CLI is required, but "firebase" is not on PATH. Run: npm install -g firebase-tools@14',
};

export async function checkPrerequisites(): Promise<void> {
  for (const [command, message] of Object.entries(PREREQUISITES)) {
    if (!(await which(command, { nothrow: true }))) throw new Error(message);
  }
}

export async function checkPortsAreFree(ports: Ports, host: string): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch(() => {
      throw new Error(
        `Port ${port} (${name}) is in use. Set SHAAR_PORT to move all ports, for example SHAAR_PORT=${ports.app + 100}.`,
      );
    });
    await once(server.close(), 'close');
  }
}
