import { photosOf } from '@porchlight/common/contracts/postBody';
import { postsApi, type Post } from '@porchlight/common/contracts/posts';
import { blogLooks } from '@porchlight/common/themes/builtIn';
import isEqual from 'fast-deep-equal';
import { randomUUID } from 'expo-crypto';
import { call } from '../../../services/api';
import { draftOfPost, type Draft } from '../../../services/drafts';
import { deviceZone } from '../../../utils/dates';
import { Fault, isMissing, statusOf } from '../../../utils/faults';
import type { DraftSession } from '../DraftSession';
import { contentOf, digestOf } from './content';
import { formerPlaces } from './formerPlaces';
import { askAboutComments, askAboutDeletedPost, askAboutOtherVersion } from './questions';

/** `stored` means that the server's copy now says what the draft that was sent says. */
export type Outcome =
  { result: 'stored' | 'compare' | 'discard'; post: Post } | { result: 'again' | 'stopped' };

const FIRST_VERSION = 1;

/** By then the group and the post are known to exist, so what a write cannot find is a custom theme. */
const blameTheme =
  ({ themeId }: Draft) =>
  (error: unknown): never => {
    throw isMissing(error) && !(themeId in blogLooks) ? new Fault('postThemeGone', 400) : error;
  };

/** A repeated create gives the stored post, so this is safe after a lost reply. */
function createOrFetch(draft: Draft): Promise<Post | undefined> {
  const { postId: id, groupId } = draft;
  if (!draft.version) {
    return call(postsApi.create, { body: { ...contentOf(draft), id, groupId, zone: deviceZone() } }).catch(
      blameTheme(draft),
    );
  }
  return call(postsApi.get, { params: { id } }).catch((error: unknown) => {
    if (isMissing(error)) return undefined;
    throw error;
  });
}

/** A question about a post would make no sense on another screen, so it waits for the editor. */
function requireEditor({ isOpen }: DraftSession): void {
  if (!isOpen) throw new Fault('postNeedsChoice');
}

async function startNewPost(session: DraftSession): Promise<Outcome> {
  await session.change({ postId: randomUUID(), version: undefined, sentDigest: undefined });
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
  const post = await createOrFetch(draft);
  if (!post) {
    requireEditor(session);
    return (await askAboutDeletedPost()) ? startNewPost(session) : { result: 'stopped' };
  }

  const mine = contentOf(draft);
  const theirs = contentOf(draftOfPost(post));
  const refreshTheme = !!draft.version && !isEqual(draft.look, post.look);
  if (isEqual(mine, theirs) && !refreshTheme) return { result: 'stored', post };

  const { version } = post;
  if (version !== (draft.version ?? FIRST_VERSION) && (await digestOf(theirs)) !== draft.sentDigest) {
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
    (error: unknown) => (statusOf(error) === 409 ? { result: 'again' } : blameTheme(draft)(error)),
  );
}
