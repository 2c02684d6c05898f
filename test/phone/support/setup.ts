import { jest } from '@jest/globals';
import 'react-native-gesture-handler/jestSetup';

// Each library's own mock replaces its native half.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

jest.mock('expo-secure-store', () => jest.requireActual('./fake-secure-store'));
jest.mock('firebase/app', () => jest.requireActual('./fake-firebase'));
jest.mock('firebase/auth', () => jest.requireActual('./fake-firebase'));
jest.mock('firebase/firestore', () => jest.requireActual('./fake-firebase'));
jest.mock('firebase/functions', () => jest.requireActual('./fake-firebase'));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setTag: jest.fn(),
  captureException: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(async () => ({ success: false })),
  getEnrolledLevelAsync: jest.fn(async () => 3),
  SecurityLevel: { BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
}));
