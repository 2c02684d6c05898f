import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { CONTRACT_PATH, renderContract } from '@/dev/scripts/contract-document';

test('the documented bank contract matches the schemas', async () => {
  await expect(renderContract()).toMatchFileSnapshot(resolve(CONTRACT_PATH));
});
