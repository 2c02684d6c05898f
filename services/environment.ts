import type { FirebaseOptions } from 'firebase/app';
import type { AppSettings } from './app-services';

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`Missing setting ${name}. See docs/deployment.md.`);
  return value;
}

/** Expo inlines a variable only where its full name is written out, hence the repetition. */
export function readEnvironment(): { firebaseOptions: FirebaseOptions; settings: AppSettings } {
  const accountWebsiteUrl = requireSetting(
    'EXPO_PUBLIC_ACCOUNT_WEBSITE_URL',
    process.env.EXPO_PUBLIC_ACCOUNT_WEBSITE_URL,
  );
  if (!accountWebsiteUrl.startsWith('https://'))
    throw new Error('EXPO_PUBLIC_ACCOUNT_WEBSITE_URL must start with https://');
  return {
    firebaseOptions: {
      apiKey: requireSetting(
        'EXPO_PUBLIC_FIREBASE_API_KEY',
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
      projectId: requireSetting(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
    },
    settings: {
      accountAppUrl: requireSetting(
        'EXPO_PUBLIC_ACCOUNT_APP_URL',
        process.env.EXPO_PUBLIC_ACCOUNT_APP_URL,
      ),
      accountWebsiteUrl,
      sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    },
  };
}
