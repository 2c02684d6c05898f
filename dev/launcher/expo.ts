export const EXPO_CLI = require.resolve('expo/bin/cli');

/** The project uses no Expo account or hosted service, so the CLI has no reason to go online. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};
