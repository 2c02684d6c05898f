import type { Dependencies } from '@/functions/backend';
import { createGatewayClient, type BankGateway } from '@/functions/bank/gateway-client';
import { DEV_SECRETS, getLocalUrl, type Ports } from '../environment';

export function connectSimulatedBank(ports: Ports): BankGateway {
  return createGatewayClient(() => ({
    url: getLocalUrl(ports.bank),
    token: DEV_SECRETS.gatewayToken,
  }));
}

export function createDevDependencies(gateway: BankGateway): Dependencies {
  return {
    identity: gateway,
    trading: gateway,
    messages: gateway,
    clock: Date,
    getFeedSecret: () => DEV_SECRETS.feedSecret,
    getHashKey: () => DEV_SECRETS.hashKey,
  };
}
