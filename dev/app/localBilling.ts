import type { Billing } from '@porchlight/frontend/src/device/billing';
import { call } from '@porchlight/frontend/src/services/client/api';
import { storeApi } from './storeApi';

/** Takes no money. Its entitlements are in the dev server's memory, where the server reads them too. */
export const localBilling: Billing = {
  getOffer: async () => ({ price: '€2.99', period: 'month', trialRenews: false }),
  startTrial: () => call(storeApi.startTrial).then(() => 'done'),
  purchase: () => call(storeApi.purchase).then(() => 'done'),
  restore: async () => 'done',
  entitlement: async () => (await call(storeApi.entitlement)).entitlement,
};
