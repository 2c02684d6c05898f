export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Version of every Firestore document and device record. See docs/storage.md. */
export const FORMAT_VERSION = 1;

export const SESSION_IDLE_TIMEOUT_MS = 15 * MINUTE_MS;
export const SESSION_MAX_DURATION_MS = 12 * HOUR_MS;
export const MAX_SIGN_IN_ATTEMPTS = 5;
export const LOCKOUT_DURATION_MS = 30 * MINUTE_MS;
export const ONE_TIME_CODE_LENGTH = 6;
export const ONE_TIME_CODE_TTL_MS = 5 * MINUTE_MS;
export const CODE_RESEND_INTERVAL_MS = 30 * SECOND_MS;
export const MAX_CODE_SENDS = 3;

export const CALL_TIMEOUT_MS = 10 * SECOND_MS;
export const BANK_TIMEOUT_MS = 8 * SECOND_MS;
export const QUOTE_DELAY_MS = 15 * MINUTE_MS;
export const QUOTE_LEASE_MS = 150 * SECOND_MS;
export const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;

export const MAX_REQUEST_BYTES = 32 * 1024;
export const MAX_QUOTES_PER_REQUEST = 300;
export const MAX_VALIDITY_DAYS = 90;
export const MAX_NAME_LENGTH = 40;
export const MAX_VIRTUAL_PORTFOLIOS = 10;
export const MAX_VIRTUAL_POSITIONS = 200;
export const MAX_VIRTUAL_START_CASH = '1000000000';
export const MAX_WATCHLISTS = 10;
export const MAX_WATCHLIST_SIZE = 50;
export const MAX_ALERTS = 30;

/** Calls per minute by rate class: per customer, or per IP address before sign-in. */
export const CALLS_PER_MINUTE = { read: 600, command: 60, signIn: 300 } as const;
export type RateClass = keyof typeof CALLS_PER_MINUTE;
