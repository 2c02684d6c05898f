import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClient, type FirebaseClient } from '@/services/firebase';
import { FIREBASE_OPTIONS, type Ports } from '../environment';

export function connectToEmulators(
  hostname: string,
  ports: Ports,
  persistence: Persistence,
): FirebaseClient {
  const firebase = createFirebaseClient(FIREBASE_OPTIONS, persistence);
  connectAuthEmulator(firebase.auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, hostname, ports.firestore);
  connectFunctionsEmulator(firebase.functions, hostname, ports.functions);
  return firebase;
}
