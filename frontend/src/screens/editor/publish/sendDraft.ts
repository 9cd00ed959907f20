import type { ErrorCode } from '@porchlight/common/contracts/errors';
import { photosOf, plainTextOf, type BodyBlock, type PostBody } from '@porchlight/common/contracts/postBody';
import { postsApi, type Post } from '@porchlight/common/contracts/posts';
import { rowAround, type FormerPlace } from '@porchlight/common/rules/photoRows';
import { blogLooks, defaultBlogLook, defaultBlogThemeId } from '@porchlight/common/themes/builtIn';
import { randomUUID } from 'expo-crypto';
import isEqual from 'fast-deep-equal';
import { call } from '../../../services/client/api';
import { draftOfPost, type Draft } from '../../../services/stores/drafts';
import { deviceZone } from '../../../utils/dates';
import { AppError, codeOf, isMissing, statusOf } from '../../../utils/errors';
import type { DraftSession } from '../DraftSession';
import { contentOf, digestOf } from './content';
import {
  askAboutComments,
  askAboutDeletedPost,
  askAboutOtherVersion,
  askAboutRefusedPart,
} from './questions';

const keyOf = (block: BodyBlock): string =>
  block.type === 'photo' ? block.attrs.mediaId : plainTextOf({ type: 'doc', content: [block] });

/** Where the block at `place` among `before` belongs among `after`, going by its nearest unchanged neighbour. */
function placeAmong(after: string[], before: string[], place: number): number {
  function indexAfter(key: string | undefined): number {
    const index = key ? after.indexOf(key) : -1;
    return key && index === after.lastIndexOf(key) ? index : -1;
  }
  for (let distance = 1; distance <= before.length; distance += 1) {
    const [above, below] = [indexAfter(before[place - distance]), indexAfter(before[place + distance])];
    if (above >= 0) return above + distance;
    if (below >= 0) return Math.max(below - distance + 1, 0);
    if (distance > place) break;
  }
  return place;
}

/** Where these photos of a published body go back into a draft of it, one after another. */
export function formerPlaces(published: PostBody, draft: PostBody, mediaIds: string[]): FormerPlace[] {
  const keys = draft.content.map(keyOf);
  const kept = new Set(keys);
  return published.content.flatMap((photo) => {
    if (photo.type !== 'photo' || !mediaIds.includes(photo.attrs.mediaId)) return [];
    // Other removed photos take up no place any more.
    const blocks = published.content.filter(
      (block) => block === photo || block.type !== 'photo' || keys.includes(keyOf(block)),
    );
    const index = Math.min(placeAmong(keys, blocks.map(keyOf), blocks.indexOf(photo)), keys.length);
    keys.splice(index, 0, photo.attrs.mediaId);
    const row = rowAround(published.content, photo.attrs.mediaId).map(({ mediaId }) => mediaId);
    const at = row.indexOf(photo.attrs.mediaId);
    const left = row
      .slice(0, at)
      .filter((id) => kept.has(id) || mediaIds.includes(id))
      .at(-1);
    const mediaId = row.some((id) => kept.has(id)) && (left ?? row.slice(at + 1).find((id) => kept.has(id)));
    return {
      attrs: photo.attrs,
      index,
      beside: mediaId ? { mediaId, side: left ? 'after' : 'before' } : undefined,
    };
  });
}

/** `stored` means that the server's copy now says what the draft that was sent says. */
export type Outcome =
  { result: 'stored' | 'compare' | 'discard'; post: Post } | { result: 'again' | 'stopped' };

/** By then the group and the post are known to exist, so what a write cannot find is a custom theme. */
const throwThemeError =
  ({ themeId, partOf }: Draft) =>
  (error: unknown): never => {
    throw isMissing(error) && !partOf && !(themeId in blogLooks) ? new AppError('postThemeGone', 400) : error;
  };

/** The digest is stored first, to tell this post, after a lost reply, from one that another device published. */
async function createPost(session: DraftSession, draft: Draft): Promise<Post> {
  const { postId: id, groupId, partOf } = draft;
  await session.change({ sentDigest: await digestOf(contentOf(draft)) });
  return call(postsApi.create, {
    body: { ...contentOf(draft), id, groupId, partOf, zone: deviceZone() },
  }).catch(throwThemeError(draft));
}

function findPost(id: string): Promise<Post | undefined> {
  return call(postsApi.get, { params: { id } }).catch((error: unknown) => {
    if (isMissing(error)) return undefined;
    throw error;
  });
}

/** A question about a post would make no sense on another screen, so it waits for the editor. */
function requireEditor({ isOpen }: DraftSession): void {
  if (!isOpen) throw new AppError('postNeedsChoice');
}

async function startNewPost(session: DraftSession): Promise<Outcome> {
  await session.change({ postId: randomUUID(), version: undefined, sentDigest: undefined });
  return { result: 'again' };
}

const partErrorCodes: (ErrorCode | undefined)[] = [
  'mainPostGone',
  'closedToParts',
  'tooManyParts',
  'partsTooLarge',
];

/** A part that its post cannot take is offered as a post of its own. A custom theme may be someone else's. */
async function publishAlone(session: DraftSession, error: unknown): Promise<Outcome> {
  if (!session.isOpen) throw error;
  if (!(await askAboutRefusedPart(error))) return { result: 'stopped' };
  const theme = !(session.draft.themeId in blogLooks) && {
    themeId: defaultBlogThemeId,
    look: defaultBlogLook,
  };
  await session.change({ partOf: undefined, ...theme });
  return { result: 'again' };
}

/** A part that was detached meanwhile has a heading of its own now. Detaching alone is no other version. */
async function takeOwnHeading(session: DraftSession, draft: Draft, post: Post): Promise<Outcome> {
  const { title, date, themeId, look, link } = draftOfPost(post);
  const version = draft.version === post.version - 1 ? post.version : draft.version;
  await session.change({ partOf: undefined, title, date, themeId, look, link, version });
  return { result: 'again' };
}

async function mayDropPhotos(session: DraftSession, draft: Draft, post: Post): Promise<boolean> {
  const kept = new Set(photosOf(draft.body).map(({ mediaId }) => mediaId));
  const commented = post.photos.filter(({ mediaId, commentCount }) => commentCount > 0 && !kept.has(mediaId));
  if (!commented.length) return true;
  requireEditor(session);
  const answer = await askAboutComments(commented);
  if (answer === 'restore') {
    const mediaIds = commented.map(({ mediaId }) => mediaId);
    session.send({
      type: 'restorePhotos',
      photos: formerPlaces(draftOfPost(post).body, draft.body, mediaIds),
    });
  }
  return answer === 'drop';
}

/** Brings the server's post into line with this state of the draft, asking the writer wherever something would be lost. */
export async function sendDraft(session: DraftSession, draft: Draft): Promise<Outcome> {
  const earlier = await findPost(draft.postId);
  let post = earlier;
  try {
    if (!draft.version) post ??= await createPost(session, draft);
  } catch (error) {
    if (partErrorCodes.includes(codeOf(error))) return publishAlone(session, error);
    if (codeOf(error) !== 'postDeleted') throw error;
  }
  if (!post) {
    requireEditor(session);
    return (await askAboutDeletedPost()) ? startNewPost(session) : { result: 'stopped' };
  }

  if (draft.partOf && !post.partOf) return takeOwnHeading(session, draft, post);

  const mine = contentOf(draft);
  const theirs = contentOf(draftOfPost(post));
  const refreshTheme = !!draft.version && !isEqual(draft.look, post.look);
  if (isEqual(mine, theirs) && !refreshTheme) return { result: 'stored', post };

  const { version } = post;
  if (earlier && version !== draft.version && (await digestOf(theirs)) !== draft.sentDigest) {
    requireEditor(session);
    const answer = await askAboutOtherVersion();
    if (!answer) return { result: 'stopped' };
    if (answer === 'asNew') return startNewPost(session);
    if (answer !== 'replace') return { result: answer, post };
  }
  if (!(await mayDropPhotos(session, draft, post))) return { result: 'stopped' };

  await session.change({ version, sentDigest: await digestOf(mine) });
  const body = isEqual(mine.body, theirs.body) ? undefined : mine.body;
  const changes = { ...mine, body, version, refreshTheme, zone: deviceZone() };
  return call(postsApi.update, { params: { id: post.id }, body: changes }).then(
    (edited) => ({ result: 'stored', post: edited }),
    (error: unknown) => (statusOf(error) === 409 ? { result: 'again' } : throwThemeError(draft)(error)),
  );
}
