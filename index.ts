import { createPhoneDevice } from '@/services/device/phone';
import { readEnvironment } from '@/services/environment';
import { createFirebaseClient } from '@/services/firebase';
import { start } from './start';

const { firebaseOptions, settings } = readEnvironment();
const device = createPhoneDevice();

start({
  firebase: createFirebaseClient(firebaseOptions, device.authPersistence),
  device,
  settings,
});
