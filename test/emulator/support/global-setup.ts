import { startBackend } from '@/dev/launcher/backend';
import { ProcessGroup } from '@/dev/launcher/process-group';
import { EMULATOR_TEST_PORTS } from '../../support/ports';

export default async function startEmulators() {
  const group = new ProcessGroup();
  await startBackend(group, EMULATOR_TEST_PORTS);
  return () => group.stopAll();
}
