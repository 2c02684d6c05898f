import { getPorts, readBasePort } from '@/dev/environment';

/** Each suite has its own block of ports, so that it can run beside `npm run dev`. */
export const EMULATOR_TEST_PORTS = getPorts(readBasePort() + 10);
export const BROWSER_PORTS = getPorts(readBasePort() + 20);
export const SOAK_PORTS = getPorts(readBasePort() + 30);
