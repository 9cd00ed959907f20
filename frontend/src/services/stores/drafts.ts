import type { Author } from '@porchlight/common/contracts/author';
import { draftLimits } from '@porchlight/common/contracts/drafts';
import { characterCount, truncate } from '@porchlight/common/contracts/fields';
import { photoRadiusOf, type Look } from '@porchlight/common/contracts/look';
import type { Picture } from '@porchlight/common/contracts/media';
import type { PhotoNode } from '@porchlight/common/contracts/postBody';
import { POST_TITLE_LENGTH, type Post, type PostLink } from '@porchlight/common/contracts/posts';
import { applyLayout } from '@porchlight/common/rules/postLayouts';
import { defaultBlogLook, defaultBlogThemeId } from '@porchlight/common/themes/builtIn';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import isEqual from 'fast-deep-equal';
import type { Writing } from '../../device/editor';
import { dayOf } from '../../utils/dates';
import { AppError } from '../../utils/errors';
import { Listeners } from '../../utils/listeners';
import type { EntryParams } from '../../utils/routes';
import { serverNow } from '../../utils/serverClock';
import { readUserEntries, storeUserEntry, userKey } from '../../utils/userStorage';

/** Marks a draft that was published or discarded here, until the server has been told. */
export const DELETED_DRAFT_PREFIX = 'deletedDraft/';

/** An entry that has since been deleted has no id left, only its title and date. */
export interface DraftLink extends PostLink {
  kind: EntryParams['kind'] | null;
  entryId: string | null;
  occurrenceStart: string | null;
  /** The post has it already, and keeps the title and date that it was published with. */
  published?: true;
}

/** Stored as JSON, one key each. A release that changes this must still read every earlier `format`. */
export interface Draft extends Writing {
  format: 1;
  id: string;
  groupId: string;
  /** Made with the draft, so that publishing twice cannot make two posts. */
  postId: string;
  /** Makes it a part of that post, whose title, date and theme it only shows. */
  partOf?: string;
  /** The version of the published post that this draft changes. A new post has none. */
  version?: number;
  /** Tells a write of ours whose reply was lost from one made elsewhere. */
  sentDigest?: string;
  /** The writer has pressed Publish: it is still to go out, or it failed after the editor was closed. */
  publishing?: 'pending' | 'failed';
  date: string;
  themeId: string;
  look: Look;
  link: DraftLink | null;
  /** The photos that have a copy on this device, by media id. Removed ones stay, since an undo may want them. */
  copies: Record<string, 'unsent' | 'sent'>;
  savedAt: number;
  /** Whose flash photos it uses, by media id, for the preview. The server keeps its own note. */
  credits?: Record<string, Author>;
  /** The digest of the version from another device that this one was written on top of. */
  basedOn?: string;
  /** It was set beside another device's version of the same draft. */
  isSecondVersion?: true;
}

const watchers = new Listeners();
export const watchDrafts = watchers.add;

const replacements = new Listeners<{ id: string; next?: Draft }>();
/** Syncing has changed a stored draft, moved it to another id or deleted it. */
export const onDraftReplaced = replacements.add;

let writesBegun = 0;

const entryNameOf = ({ groupId, id }: Draft): string => `draft/${groupId}/${id}`;

/** In one group or in all, latest first. */
export async function listDrafts(userId: string, groupId?: string): Promise<Draft[]> {
  const drafts = await readUserEntries<Draft>(userId, groupId ? `draft/${groupId}/` : 'draft/');
  return drafts.sort((one, other) => other.savedAt - one.savedAt);
}

/** Starts the write before it returns, so that a browser tab that is closing still finishes it. */
export async function saveDraft(userId: string, draft: Draft): Promise<void> {
  const text = JSON.stringify({ ...draft, savedAt: serverNow() });
  if (new TextEncoder().encode(text).length > draftLimits.bytes) throw new AppError('postTooIntricate');
  writesBegun += 1;
  await storeUserEntry(userId, entryNameOf(draft), text);
  watchers.emit();
}

export async function deleteDraft(userId: string, draft: Draft): Promise<void> {
  writesBegun += 1;
  await Promise.all([
    AsyncStorage.removeItem(userKey(userId, entryNameOf(draft))),
    // Only a draft that was never stored can leave no room for its mark.
    storeUserEntry(userId, DELETED_DRAFT_PREFIX + draft.id, JSON.stringify(draft.id)).catch(() => undefined),
  ]);
  watchers.emit();
}

/** For syncing. It does nothing, and says so, if the stored draft is no longer the expected one. */
export async function replaceDraft(
  userId: string,
  expected: Draft | undefined,
  next: Draft | undefined,
): Promise<boolean> {
  const named = expected ?? next;
  if (!named) return false;
  const [key, writesBefore] = [userKey(userId, entryNameOf(named)), writesBegun];
  const stored = await AsyncStorage.getItem(key);
  if (writesBegun !== writesBefore || !isEqual(stored ? JSON.parse(stored) : undefined, expected))
    return false;
  const writing = next && storeUserEntry(userId, entryNameOf(next), JSON.stringify(next));
  // An open editor hears before its next save, which would otherwise go under the old id.
  replacements.emit({ id: named.id, next });
  if (writing) await writing;
  if (next?.id !== named.id) await AsyncStorage.removeItem(key);
  watchers.emit();
  return true;
}

/** An event's title may be longer than a post's. */
export const titleFromEntry = ({ title }: { title: string }): string =>
  characterCount(title) > POST_TITLE_LENGTH ? `${truncate(title, POST_TITLE_LENGTH - 1).trimEnd()}…` : title;

export const blankDraft = (groupId: string, id: string = randomUUID()): Draft => ({
  format: 1,
  id,
  groupId,
  postId: randomUUID(),
  title: '',
  body: { type: 'doc', content: [] },
  date: dayOf(serverNow()),
  themeId: defaultBlogThemeId,
  look: defaultBlogLook,
  link: null,
  copies: {},
  savedAt: serverNow(),
});

export function blankPartOf({ id: partOf, groupId, title, date, themeId, look }: Post, id?: string): Draft {
  return { ...blankDraft(groupId, id), partOf, title, date, themeId, look };
}

export const isNewPartOf =
  (postId: string) =>
  ({ partOf, version }: Draft): boolean =>
    partOf === postId && !version;

export function draftOfPost(post: Post, id?: string): Draft {
  const { title, date, themeId, look, version } = post;
  const content = post.body.content.map((block) => {
    if (block.type !== 'photo') return block;
    const stored = post.photos.find(({ mediaId }) => mediaId === block.attrs.mediaId);
    return { ...block, attrs: { ...block.attrs, width: stored?.width, height: stored?.height } };
  });
  const link = post.link && {
    ...post.link,
    kind: post.linkedEntryType,
    entryId: post.linkedEntryId,
    occurrenceStart: post.linkedOccurrenceStart,
    published: true as const,
  };
  const body = { ...post.body, content };
  return {
    ...blankDraft(post.groupId, id),
    postId: post.id,
    partOf: post.partOf ?? undefined,
    version,
    title,
    body,
    date,
    themeId,
    look,
    link,
  };
}

/** Saves a draft that holds photos which are already on the server. */
export async function createDraftFromPhotos(
  userId: string,
  groupId: string,
  pictures: Picture[],
  credits?: Draft['credits'],
): Promise<Draft> {
  const draft = { ...blankDraft(groupId), credits };
  const cornerRadius = photoRadiusOf[draft.look.cornerStyle];
  const photos = pictures.map<PhotoNode>(({ mediaId, width, height }) => ({
    type: 'photo',
    attrs: { mediaId, width, height, size: 'full', cornerRadius, themeCorners: true },
  }));
  draft.body.content = applyLayout(photos, 'magazine');
  await saveDraft(userId, draft);
  return draft;
}
