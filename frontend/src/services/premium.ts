import { premiumApi, premiumTopics, type PremiumStatus } from '@porchlight/common/contracts/premium';
import { MINUTE, SECOND } from '@porchlight/common/durations';
import {
  noop,
  skipToken,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useDevice } from '../contexts/device';
import { useSession } from '../contexts/session';
import type { Billing, Entitlement, Offer } from '../device/billing';
import { useOnline } from '../utils/appState';
import { AppError } from '../utils/errors';
import { call } from './client/api';
import { refresh, type DataKey } from './client/queries';
import { useWrite } from './client/useWrite';

export type StoreAction = 'startTrial' | 'purchase' | 'restore';

const premiumStatusKey: DataKey = ['me', null, 'plan'];
const offerKey: DataKey = ['me', null, 'offer'];
/** What the store says was bought, for as long as the server has not confirmed it. */
const boughtKey: DataKey = ['me', null, 'bought'];

type Bought = Entitlement['kind'] | null;

const FIRST_CHECK_AFTER = 2 * SECOND;
const MAX_BETWEEN_CHECKS = 5 * MINUTE;

export const usePremiumStatus = (): UseQueryResult<PremiumStatus> =>
  useQuery({ queryKey: premiumStatusKey, queryFn: () => call(premiumApi.get) });

/** Undefined in a build that has no store. */
export function useBilling(): Billing | undefined {
  const { billingFor } = useDevice();
  const { userId } = useSession();
  return useMemo(() => billingFor?.(userId), [billingFor, userId]);
}

function throwStoreError(error: unknown): never {
  throw error instanceof AppError ? error : new AppError('storeUnreachable');
}

export const useOffer = (billing: Billing): UseQueryResult<Offer> =>
  useQuery({
    queryKey: offerKey,
    queryFn: () => billing.getOffer().catch(throwStoreError),
    meta: { memoryOnly: true },
  });

async function refreshPremiumStatus(client: QueryClient): Promise<PremiumStatus> {
  const status = await call(premiumApi.refresh);
  await refresh(client, premiumTopics);
  return status;
}

/** Whether the store has taken a purchase that the server has yet to confirm. */
export function useIsPurchasePending(): boolean {
  const bought = useQuery<Bought>({
    queryKey: boughtKey,
    queryFn: skipToken,
    meta: { memoryOnly: true },
  }).data;
  const client = useQueryClient();
  const kind = usePremiumStatus().data?.kind;
  const isConfirmed = !!bought && (kind === bought || kind === 'paid');
  // Or a later lapse would look like the same purchase, pending again.
  useEffect(() => {
    if (isConfirmed) client.setQueryData<Bought>(boughtKey, null);
  }, [client, isConfirmed]);
  return !!bought && !isConfirmed;
}

export function useStoreAction(billing: Billing): UseMutationResult<void, Error, StoreAction> {
  const client = useQueryClient();
  return useWrite({
    async mutationFn(action) {
      if ((await billing[action]().catch(throwStoreError)) === 'cancelled') return;
      const bought =
        action === 'restore'
          ? (await billing.entitlement().catch(throwStoreError))?.kind
          : ({ startTrial: 'trial', purchase: 'paid' } as const)[action];
      // Once the store has said yes, a late or failed check is no failure of the purchase.
      if (bought) await refreshPremiumStatus(client).catch(noop);
      client.setQueryData<Bought>(boughtKey, bought ?? null);
      if (!bought && (await refreshPremiumStatus(client)).kind === 'free')
        throw new AppError('nothingToRestore');
    },
  });
}

/** Has the server check a purchase until it confirms it, also one made just before the app closed or went offline. */
export function usePurchaseCatchUp(): void {
  const billing = useBilling();
  const client = useQueryClient();
  const online = useOnline();
  const kind = usePremiumStatus().data?.kind;
  const isPending = useIsPurchasePending();

  useEffect(() => {
    if (!billing || !online || !kind || kind === 'paid') return;
    billing
      .entitlement()
      .then((held) => held && held.kind !== kind && client.setQueryData<Bought>(boughtKey, held.kind))
      // The next opening tries again, and Restore shows a failure.
      .catch(noop);
  }, [billing, client, online, kind]);

  useEffect(() => {
    if (!isPending || !online) return;
    let timer: ReturnType<typeof setTimeout>;
    function checkAfter(wait: number): void {
      timer = setTimeout(() => {
        refreshPremiumStatus(client).catch(noop);
        checkAfter(Math.min(wait * 1.5, MAX_BETWEEN_CHECKS));
      }, wait);
    }
    checkAfter(FIRST_CHECK_AFTER);
    return () => clearTimeout(timer);
  }, [client, isPending, online]);
}
