import type { Persistence } from 'firebase/auth';
import type { Language } from '@/domain/schemas/primitives';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** The phone features that the app uses and that a browser lacks. */
export interface Device {
  authPersistence: Persistence;
  secureStorage: KeyValueStorage;
  /** For large public data; Android caps AsyncStorage at 6 MB in all. */
  fileCache: Omit<KeyValueStorage, 'removeItem'>;
  hasBiometrics: () => Promise<boolean>;
  authenticateUser: (prompt: string, cancelLabel: string) => Promise<boolean>;
  protectAppSwitcher: () => Promise<void>;
  /** Makes native UI, such as the keyboard, follow the chosen appearance. */
  applyAppearance: (appearance: 'system' | 'light' | 'dark') => void;
  /** Sets the native layout direction, restarting the app if that is needed and allowed. */
  applyLanguage: (language: Language, options: { allowRestart: boolean }) => Promise<void>;
  shareCsv: (fileName: string, contents: string) => Promise<void>;
  /** The receiving app may read a shared file late, so the files stay until sign-out. */
  deleteSharedFiles: () => void;
}
