import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { readUserEntries, storeUserEntry, userKey } from '../../utils/userStorage';
import { DELETED_DRAFT_PREFIX, listDrafts, type Draft } from '../stores/drafts';

const KEY_PREFIX = 'draftSync/';

/** What this device knows of a draft's copy on the server. Stored as JSON, one key each. */
export interface SyncRecord {
  id: string;
  /** The digest of the last version that both had. */
  agreed?: string;
  /** Its `savedAt`. */
  agreedAt?: string;
  /** The latest versions that were written here. Each is noted before it is sent, since the reply may be lost. */
  sent: string[];
  /** The server has the agreed version, and every photo of it that this device has. */
  isWhole?: boolean;
}

export interface Version {
  draft: Draft;
  content: string;
  digest: string;
}

/** A draft as it travels: without what is true only of this device. */
export async function versionOf(draft: Draft): Promise<Version> {
  const { id, savedAt, copies, publishing, sentDigest, basedOn, ...shared } = draft;
  const content = JSON.stringify(shared);
  return { draft, content, digest: await digestOf(content) };
}

export const digestOf = (text: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

export const byId = <Entry extends { id: string }>(entries: Entry[]): Map<string, Entry> =>
  new Map(entries.map((entry) => [entry.id, entry]));

export const readRecords = async (userId: string): Promise<Map<string, SyncRecord>> =>
  byId(await readUserEntries<SyncRecord>(userId, KEY_PREFIX));

export const readDeletedIds = (userId: string): Promise<string[]> =>
  readUserEntries<string>(userId, DELETED_DRAFT_PREFIX);

export const storeRecord = (userId: string, record: SyncRecord): Promise<void> =>
  storeUserEntry(userId, KEY_PREFIX + record.id, JSON.stringify(record));

export const deleteRecord = (userId: string, id: string): Promise<void> =>
  AsyncStorage.multiRemove([KEY_PREFIX, DELETED_DRAFT_PREFIX].map((prefix) => userKey(userId, prefix + id)));

/** The drafts of which some words or photos are on this device alone. */
export async function findUnsyncedIds(userId: string): Promise<string[]> {
  const records = await readRecords(userId);
  const versions = await Promise.all((await listDrafts(userId)).map(versionOf));
  return versions
    .filter(
      ({ draft, digest }) => !records.get(draft.id)?.isWhole || records.get(draft.id)?.agreed !== digest,
    )
    .map(({ draft }) => draft.id);
}
