import type { ExpoConfig } from 'expo/config';

const APP_ID = 'il.shaar.app';
const BRAND_COLOR = '#164951';
/** Added by Expo's template and by expo-screen-capture. */
const UNUSED_PERMISSIONS = [
  'READ_MEDIA_IMAGES',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

/** `assetDirectory` is relative to the Expo project, which is this directory or dev/. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  return {
    name: 'Shaar',
    slug: 'shaar',
    version: '1.0.1',
    scheme: 'shaar',
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: { bundleIdentifier: APP_ID, supportsTablet: false },
    android: {
      package: APP_ID,
      allowBackup: false,
      blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
      adaptiveIcon: { foregroundImage: `${assetDirectory}/mark.png`, backgroundColor: BRAND_COLOR },
    },
    web: { favicon: `${assetDirectory}/icon.png` },
    locales: {
      // Android resolves Hebrew by its legacy code.
      iw: { android: { app_name: 'שער' } },
      he: {
        ios: {
          CFBundleDisplayName: 'שער',
          NSFaceIDUsageDescription: 'שער משתמשת בזיהוי פנים כדי לבטל את הנעילה.',
        },
        android: { app_name: 'שער' },
      },
    },
    plugins: [
      'expo-router',
      'expo-secure-store',
      '@sentry/react-native/expo',
      // supportsRTL stays unset: the module would overwrite the user's choice at every launch.
      [
        'expo-localization',
        { supportedLocales: { ios: ['he', 'en'], android: ['he', 'iw', 'en'] } },
      ],
      [
        'expo-local-authentication',
        { faceIDPermission: 'Shaar uses Face ID to unlock your session.' },
      ],
      [
        'expo-splash-screen',
        { image: `${assetDirectory}/mark.png`, imageWidth: 220, backgroundColor: BRAND_COLOR },
      ],
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
  };
}

export default createAppConfig('./assets');
