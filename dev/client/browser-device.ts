import { browserLocalPersistence } from 'firebase/auth';
import type { Device } from '@/services/device/device';

const SECURE_PREFIX = 'secure-stand-in.';

/** Stand-ins for the phone features that a browser lacks. None of them is secure. */
export function createBrowserDevice(): Device {
  return {
    authPersistence: browserLocalPersistence,
    secureStorage: {
      getItem: async (key) => localStorage.getItem(SECURE_PREFIX + key),
      setItem: async (key, value) => localStorage.setItem(SECURE_PREFIX + key, value),
      removeItem: async (key) => localStorage.removeItem(SECURE_PREFIX + key),
    },
    fileCache: {
      getItem: async (fileName) => (await caches.match(`/${fileName}`))?.text() ?? null,
      setItem: async (fileName, contents) =>
        (await caches.open('files')).put(`/${fileName}`, new Response(contents)),
    },
    applyAppearance: () => undefined,
    hasBiometrics: async () => true,
    authenticateUser: async (prompt) => confirm(`${prompt} (stand-in for biometrics)`),
    protectAppSwitcher: async () => undefined,
    deleteSharedFiles: () => undefined,
    applyLanguage: async (language) => {
      document.documentElement.lang = language;
    },
    shareCsv: async (fileName, contents) => {
      const href = URL.createObjectURL(new Blob([contents], { type: 'text/csv' }));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      URL.revokeObjectURL(href);
    },
  };
}
