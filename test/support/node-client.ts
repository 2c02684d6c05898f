import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { connectToEmulators } from '@/dev/client/emulator-client';
import { LOOPBACK } from '@/dev/environment';
import { provideServices } from '@/services/app-services';
import { callOperation } from '@/services/callable';

/** Signs this process in, so that the app's own callable and listener services work in Node. */
export async function signInNodeClient(ports, login) {
  const firebase = connectToEmulators(LOOPBACK, ports, inMemoryPersistence);
  provideServices({ firebase });
  const { customToken, session } = await callOperation('signIn', { ...login, language: 'en' });
  await signInWithCustomToken(firebase.auth, customToken);
  return { ...firebase, session, closeClient: () => deleteApp(firebase.auth.app) };
}
