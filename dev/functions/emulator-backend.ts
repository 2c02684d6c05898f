import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Backend } from '@/functions/backend';
import type { BankGateway } from '@/functions/bank/gateway-client';
import { LOOPBACK, PROJECT_ID, type Ports } from '../environment';
import { createDevDependencies } from './dependencies';

/** Returns a backend for running function code in this process against the emulators. */
export function createEmulatorBackend(
  ports: Ports,
  gateway: BankGateway,
  projectId: string = PROJECT_ID,
): Backend {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app =
    getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return {
    ...createDevDependencies(gateway),
    db: getFirestore(app),
    auth: getAuth(app),
    logger: console,
  };
}
