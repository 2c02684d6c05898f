import { parseArgs } from 'node:util';
import { startBackend } from '@/dev/launcher/backend';
import { runWithProcessGroup } from '@/dev/launcher/process-group';
import { SOAK_PORTS } from '../support/ports';
import { runSoak } from './soak';

runWithProcessGroup(async (group) => {
  const { values } = parseArgs({
    options: {
      orders: { type: 'string', default: '10000' },
      customers: { type: 'string', default: '100' },
      seed: { type: 'string', default: '1' },
      without: { type: 'string' },
    },
  });
  await startBackend(group, SOAK_PORTS);
  const settings = {
    orderCount: Number(values.orders),
    customerCount: Number(values.customers),
    seed: Number(values.seed),
    without: values.without,
  };
  const { orders, lost, duplicated, mismatched, placedCount, fillCount, faultCounts } =
    await runSoak(SOAK_PORTS, settings);

  console.table(Object.fromEntries(Object.entries(faultCounts).sort()));
  console.log(`The bank holds ${placedCount} orders with ${fillCount} fills.`);
  console.log(`orders=${orders} lost=${lost} duplicated=${duplicated} mismatched=${mismatched}`);
  if (lost + duplicated + mismatched > 0) process.exitCode = 1;
});
