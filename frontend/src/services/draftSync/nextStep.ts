import type { SyncRecord } from './records';

/** One draft's state on this device and on the server, by digest. */
export interface DraftState {
  record: Pick<SyncRecord, 'agreed' | 'sent'>;
  local?: { digest: string; basedOn?: string };
  /** It was published or discarded here. One that is merely absent is never taken for that. */
  wasDeleted?: boolean;
  /** It `isOlder` than the agreed version when the server has been restored from a backup. */
  remote?: { digest: string; hasEnded?: boolean; isOlder?: boolean };
}

/** `keepBoth` and `renew` move the device's copy to a new id: beside the server's, or in place of one that has ended. */
export type SyncStep =
  'agree' | 'push' | 'pull' | 'keepBoth' | 'renew' | 'deleteHere' | 'deleteThere' | 'forget';

/** A three-way comparison. No step drops a version that its writer has not replaced or ended. */
export function nextStep({ record: { agreed, sent }, local, wasDeleted, remote }: DraftState): SyncStep {
  if (!local) {
    if (!remote || remote.hasEnded) return 'forget';
    return wasDeleted && [agreed, ...sent].includes(remote.digest) ? 'deleteThere' : 'pull';
  }
  if (!remote) return 'push';
  // Nothing is agreed about a draft that this device itself ended, by emptying it, and then filled again.
  if (remote.hasEnded)
    return agreed && [agreed, remote.digest].includes(local.digest) ? 'deleteHere' : 'renew';
  if (remote.digest === local.digest) return 'agree';
  if (local.digest === agreed && remote.digest !== sent.at(-1) && !remote.isOlder) return 'pull';
  return [local.basedOn, ...sent].includes(remote.digest) ? 'push' : 'keepBoth';
}
