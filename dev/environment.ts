import { FUNCTIONS_REGION } from '@/domain/contracts/firestore-paths';

export const PROJECT_ID = 'demo-shaar';
export const LOOPBACK = '127.0.0.1';
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };
export const DEV_SECRETS = {
  gatewayToken: 'dev-gateway-token',
  feedSecret: 'dev-feed-secret',
  hashKey: 'dev-hash-key',
};

const DEFAULT_BASE_PORT = 8100;
const PORT_NAMES = [
  'app',
  'bank',
  'auth',
  'firestore',
  'functions',
  'firestoreWebsocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;
export type Ports = Record<(typeof PORT_NAMES)[number], number>;

/** The ports are consecutive, so the app derives the others from the one it was served on. */
export function getPorts(basePort: number): Ports {
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, basePort + index])) as Ports;
}

export function readBasePort(): number {
  const basePort = Number(process.env.SHAAR_PORT ?? DEFAULT_BASE_PORT);
  if (!Number.isInteger(basePort) || basePort < 1024 || basePort > 65_000)
    throw new Error('SHAAR_PORT must be an integer from 1024 to 65000.');
  return basePort;
}

export function getLocalUrl(port: number): string {
  return `http://${LOOPBACK}:${port}`;
}

export function getFunctionUrl(ports: Ports, functionName: string): string {
  return `${getLocalUrl(ports.functions)}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}
