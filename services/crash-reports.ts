import * as Sentry from '@sentry/react-native';
import { redactSecrets } from './redact-secrets';

/** Console and UI breadcrumbs can quote what the user typed, so only these are kept. */
const BREADCRUMB_CATEGORIES = ['navigation', 'fetch', 'xhr'];

export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    beforeBreadcrumb: (breadcrumb) =>
      BREADCRUMB_CATEGORIES.includes(breadcrumb.category ?? '') ? redactSecrets(breadcrumb) : null,
    beforeSend: (event) => redactSecrets(event),
  });
}

export function setCrashTag(name: 'userId' | 'orderNumber', value: string | undefined): void {
  Sentry.setTag(name, value);
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
