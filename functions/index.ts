import { defineSecret, defineString } from 'firebase-functions/params';
import { createGatewayClient } from './bank/gateway-client';
import { createFunctions } from './create-functions';
import { readHttpsUrl, readSetting } from './settings';

const gatewayUrl = defineString('BANK_GATEWAY_URL');
const gatewayToken = defineSecret('BANK_GATEWAY_TOKEN');
const feedSecret = defineSecret('BANK_FEED_SECRET');
const hashKey = defineSecret('SIGN_IN_HASH_KEY');

const gateway = createGatewayClient(() => ({
  url: readHttpsUrl(gatewayUrl),
  token: readSetting(gatewayToken),
}));

export const {
  session,
  portfolio,
  market,
  ticket,
  submitOrder,
  cancelOrder,
  modifyOrder,
  virtual,
  bankFeed,
  alertWritten,
  maintenance,
} = createFunctions(
  {
    identity: gateway,
    trading: gateway,
    messages: gateway,
    clock: Date,
    getFeedSecret: () => readSetting(feedSecret),
    getHashKey: () => readSetting(hashKey),
  },
  { secrets: [gatewayToken, feedSecret, hashKey] },
);
