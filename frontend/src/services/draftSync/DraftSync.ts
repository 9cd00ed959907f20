import { draftsApi, type DraftHead, type StoredDraft } from '@porchlight/common/contracts/drafts';
import { photosOf } from '@porchlight/common/contracts/postBody';
import { MINUTE } from '@porchlight/common/durations';
import { onlineManager } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import { Backoff } from '../../utils/Backoff';
import { AppError, codeOf, isMissing, reportIfBug, statusOf } from '../../utils/errors';
import { call } from '../client/api';
import { listDrafts, replaceDraft, type Draft } from '../stores/drafts';
import { nextStep } from './nextStep';
import {
  byId,
  deleteRecord,
  digestOf,
  findUnsyncedIds,
  readDeletedIds,
  readRecords,
  storeRecord,
  versionOf,
  type SyncRecord,
  type Version,
} from './records';

/** The editor saves twice a second, and the server hears of it at most this often. */
const SYNC_DELAY = 1500;
/** Enough for a list that another tab's writes have overtaken. */
const SENT_KEPT = 8;

export interface SyncHost {
  userId: string;
  /** Starts uploading those of these photos that this device has, and says whether it has any. */
  uploadPhotos(draft: Draft, mediaIds: string[]): Promise<boolean>;
  forgetPhotos(draft: Draft): Promise<void>;
  onBothKept(): void;
  onRefused(error: unknown): void;
  onUnsynced(ids: string[]): void;
}

const isPassing = (error: unknown): boolean =>
  ['unreachable', 'draftChanged'].includes(codeOf(error) ?? '') ||
  statusOf(error) === 429 ||
  statusOf(error) >= 500;

/** Keeps the drafts on this device and on the server in step. The editor only ever writes the device's copy. */
export class DraftSync {
  private readonly stopping = new AbortController();
  private readonly options = { signal: this.stopping.signal };
  private readonly inTurn = pLimit(1);
  private readonly retries = new Backoff(MINUTE);
  /** By draft id, the state in which it was turned down. It is tried again once that changes. */
  private readonly refused = new Map<string, string>();
  private timer?: ReturnType<typeof setTimeout>;
  private latest = Promise.resolve();

  constructor(private readonly host: SyncHost) {}

  readonly run = (): Promise<void> => {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (!this.inTurn.pendingCount) this.latest = this.inTurn(() => this.syncAll().catch(reportIfBug));
    return this.latest;
  };

  readonly runSoon = (): void => {
    if (!this.isStopped) this.timer ??= setTimeout(this.run, SYNC_DELAY);
  };

  /** Also tries what was refused, as after joining a group again. */
  readonly runAfresh = (): void => {
    this.refused.clear();
    this.runSoon();
  };

  readonly stop = (): void => {
    this.stopping.abort();
    this.retries.reset();
    clearTimeout(this.timer);
  };

  private get isStopped(): boolean {
    return this.stopping.signal.aborted;
  }

  /** Nothing may be written for a user whose storage has been wiped. */
  private get userId(): string {
    if (this.isStopped) throw new AppError('unreachable');
    return this.host.userId;
  }

  private async syncAll(): Promise<void> {
    let unsynced: string[] | undefined;
    try {
      if (onlineManager.isOnline()) unsynced = await this.compareAll();
      this.retries.reset();
    } catch (error) {
      reportIfBug(error);
      if (isPassing(error) && !this.isStopped) this.retries.schedule(this.run);
    }
    this.host.onUnsynced(unsynced ?? (await findUnsyncedIds(this.userId)));
  }

  /** The list is read first, so that all in it that came from this device is in the records. */
  private async compareAll(): Promise<string[]> {
    const heads = byId((await call(draftsApi.list, undefined, this.options)).items);
    const records = await readRecords(this.userId);
    const drafts = byId(await listDrafts(this.userId));
    const deletedIds = await readDeletedIds(this.userId);
    const unsynced: string[] = [];
    let setback: unknown;
    for (const id of new Set([...deletedIds, ...drafts.keys(), ...heads.keys(), ...records.keys()])) {
      const [draft, head] = [drafts.get(id), heads.get(id)];
      const local = draft && (await versionOf(draft));
      const state = `${local?.digest} ${head?.digest} ${heads.size}`;
      let isSafe = false;
      try {
        if (this.refused.get(id) !== state && onlineManager.isOnline())
          isSafe = await this.syncOne(
            records.get(id) ?? { id, sent: [] },
            local,
            head,
            deletedIds.includes(id),
          );
      } catch (error) {
        if (isPassing(error) || this.isStopped) setback = error;
        else {
          if (!this.refused.has(id)) this.host.onRefused(error);
          this.refused.set(id, state);
        }
      }
      if (draft && !isSafe) unsynced.push(id);
    }
    if (setback) throw setback;
    return unsynced;
  }

  /** Says whether the server now has all that this device has of the draft. */
  private async syncOne(
    record: SyncRecord,
    local: Version | undefined,
    head: DraftHead | undefined,
    wasDeleted: boolean,
  ): Promise<boolean> {
    const { id } = record;
    const isOlder = ({ savedAt }: DraftHead): boolean => savedAt < (record.agreedAt ?? '');
    // The list has no drafts that ended, and another tab may have overtaken it.
    const isInDoubt = !!local && (head ? isOlder(head) : !!record.agreed || record.sent.length > 0);
    const fresh = isInDoubt ? await this.find(id) : undefined;
    const remote = isInDoubt ? fresh : head;
    const step = nextStep({
      record,
      wasDeleted,
      local: local && { digest: local.digest, basedOn: local.draft.basedOn },
      remote: remote && {
        digest: remote.digest,
        hasEnded: fresh?.content === null,
        isOlder: isOlder(remote),
      },
    });
    if (local && remote && step === 'agree') return this.agree(record, local.draft, remote);
    if (local && step === 'push') return this.push(record, local, remote);
    // It is left as it is until it has gone out.
    if (local?.draft.publishing === 'pending') return false;

    if (step === 'pull') await this.pull(id, local?.draft);
    else if (local && step === 'deleteHere') await this.deleteHere(local.draft);
    else if (local) await this.moveAside(local, step === 'keepBoth');
    else if (remote && step === 'deleteThere') await this.deleteThere(remote);
    else await deleteRecord(this.userId, id);
    return true;
  }

  private find(id: string): Promise<StoredDraft | undefined> {
    return call(draftsApi.get, { params: { id } }, this.options).catch((error: unknown) => {
      if (isMissing(error)) return undefined;
      throw error;
    });
  }

  private async agree(
    record: SyncRecord,
    draft: Draft,
    { id, digest, savedAt, missingMediaIds }: DraftHead,
  ): Promise<boolean> {
    const isWhole = !(await this.host.uploadPhotos(draft, missingMediaIds));
    const isNoted = digest === record.sent.at(-1) || (digest === draft.basedOn && !record.sent.length);
    const next = {
      id,
      agreed: digest,
      agreedAt: savedAt,
      sent: isNoted ? record.sent : [...record.sent, digest].slice(-SENT_KEPT),
      isWhole,
    };
    if (!isEqual(next, record)) await storeRecord(this.userId, next);
    return isWhole;
  }

  private async push(record: SyncRecord, local: Version, remote?: DraftHead): Promise<boolean> {
    const { draft, content, digest } = local;
    const body = {
      groupId: draft.groupId,
      content,
      mediaIds: photosOf(draft.body).map(({ mediaId }) => mediaId),
      savedAt: new Date(draft.savedAt).toISOString(),
      replaces: remote?.digest,
    };
    // The version that it replaces stays among these, however many tries fail.
    const sent = record.sent.filter(
      (each, index, all) => each === remote?.digest || index > all.length - SENT_KEPT,
    );
    const sending = { ...record, sent: [...sent.filter((each) => each !== digest), digest], isWhole: false };
    await storeRecord(this.userId, sending);
    try {
      return await this.agree(
        sending,
        draft,
        await call(draftsApi.save, { params: { id: draft.id }, body }, this.options),
      );
    } catch (error) {
      // A draft that was started from a friend's address has the id of theirs.
      if (codeOf(error) !== 'idTaken' || draft.publishing === 'pending') throw error;
      await this.moveAside(local, false);
      return true;
    }
  }

  private async pull(id: string, before?: Draft): Promise<void> {
    const stored = await this.find(id);
    if (!stored?.content) return;
    const draft: Draft = {
      ...(JSON.parse(stored.content) as Draft),
      id,
      groupId: stored.groupId,
      savedAt: Date.parse(stored.savedAt),
      copies: before?.copies ?? {},
      sentDigest: before?.sentDigest,
      basedOn: stored.digest,
    };
    // One that a later release wrote waits on the server for that release.
    if (draft.format !== 1) throw new AppError('badValue');
    if (!before) await deleteRecord(this.userId, id);
    if (await replaceDraft(this.userId, before, draft)) await this.agree({ id, sent: [] }, draft, stored);
  }

  /** The new id follows from the version, so that two tabs, or a second try, make one copy. */
  private async moveAside({ draft, digest }: Version, keepsBoth: boolean): Promise<void> {
    const id = draft.id.slice(0, -12) + (await digestOf(draft.id + digest)).slice(0, 12);
    const moved: Draft = { ...draft, id, basedOn: undefined };
    if (keepsBoth) moved.isSecondVersion = true;
    if (keepsBoth && !draft.version && !draft.sentDigest) moved.postId = id;
    if ((await replaceDraft(this.userId, draft, moved)) && keepsBoth) this.host.onBothKept();
  }

  private async deleteHere(draft: Draft): Promise<void> {
    if (!(await replaceDraft(this.userId, draft, undefined))) return;
    await deleteRecord(this.userId, draft.id);
    await this.host.forgetPhotos(draft);
  }

  private async deleteThere({ id, digest }: DraftHead): Promise<void> {
    await storeRecord(this.userId, { id, sent: [digest] });
    await call(draftsApi.remove, { params: { id }, query: { digest } }, this.options);
    await deleteRecord(this.userId, id);
  }
}
