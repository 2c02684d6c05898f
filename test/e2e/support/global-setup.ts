import { ProcessGroup } from '@/dev/launcher/process-group';
import { startWebStack } from '../../support/web-stack';

export default async function startStack() {
  const group = new ProcessGroup();
  await startWebStack(group);
  return () => group.stopAll();
}
