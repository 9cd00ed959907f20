import { premiumApi, premiumTopics, type Plan } from '@porchlight/common/contracts/premium';
import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useDevice } from '../contexts/device';
import { useSession } from '../contexts/session';
import type { Billing, Offer } from '../device/billing';
import { Fault } from '../utils/faults';
import { useOnline } from '../utils/online';
import { call } from './api';
import { refresh, type DataKey } from './queries';
import { useWrite } from './useWrite';

export type StoreAction = 'startTrial' | 'purchase' | 'restore';

const planKey: DataKey = ['me', null, 'plan'];
const offerKey: DataKey = ['me', null, 'offer'];

export const usePlan = (): UseQueryResult<Plan> =>
  useQuery({ queryKey: planKey, queryFn: () => call(premiumApi.get) });

/** Undefined in a build that has no store. */
export function useBilling(): Billing | undefined {
  const { billingFor } = useDevice();
  const { userId } = useSession();
  return useMemo(() => billingFor?.(userId), [billingFor, userId]);
}

function blameStore(error: unknown): never {
  throw error instanceof Fault ? error : new Fault('storeUnreachable');
}

export const useOffer = (billing: Billing): UseQueryResult<Offer> =>
  useQuery({
    queryKey: offerKey,
    queryFn: () => billing.getOffer().catch(blameStore),
    meta: { memoryOnly: true },
  });

async function refreshPlan(client: QueryClient): Promise<Plan> {
  const plan = await call(premiumApi.refresh);
  await refresh(client, premiumTopics);
  return plan;
}

export function useStoreAction(billing: Billing): UseMutationResult<void, Error, StoreAction> {
  const client = useQueryClient();
  return useWrite({
    async mutationFn(action) {
      if ((await billing[action]().catch(blameStore)) === 'cancelled') return;
      const { kind } = await refreshPlan(client);
      if (kind === 'free') throw new Fault(action === 'restore' ? 'nothingToRestore' : 'purchasePending');
    },
  });
}

/** Catches a purchase that the server never heard of, because the app was closed or offline just after it. */
export function usePurchaseCatchUp(): void {
  const billing = useBilling();
  const client = useQueryClient();
  const online = useOnline();
  const isFree = usePlan().data?.kind === 'free';
  useEffect(() => {
    if (!billing || !online || !isFree) return;
    billing
      .entitlement()
      .then((held) => held && refreshPlan(client))
      // The next opening tries again, and Restore shows a failure.
      .catch(() => undefined);
  }, [billing, client, online, isFree]);
}
