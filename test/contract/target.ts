import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createBankServer } from '@/dev/bank/server';
import { getLocalUrl, LOOPBACK } from '@/dev/environment';
import { LEUMI_ID } from '../support/builders';
import { createLocalBank } from '../support/local-bank';

/** Returns the gateway that CONTRACT_CONFIG describes, or else starts the simulated bank. */
export async function openContractTarget() {
  if (process.env.CONTRACT_CONFIG)
    return {
      ...JSON.parse(readFileSync(process.env.CONTRACT_CONFIG, 'utf8')),
      closeTarget: () => undefined,
    };

  const { bank, runControl, runCycles } = createLocalBank();
  const token = 'contract-token';
  const server = createBankServer(bank, token).listen(0, LOOPBACK);
  await once(server, 'listening');
  const cycleTimer = setInterval(() => runCycles(1), 20);
  return {
    ...runControl('createCustomer'),
    url: getLocalUrl(server.address().port),
    token,
    restingOrder: { securityId: LEUMI_ID, quantity: '100', limitPrice: '45' },
    closeTarget: () => {
      clearInterval(cycleTimer);
      server.close();
    },
  };
}
