import { photosOf } from '@porchlight/common/contracts/postBody';
import type { Post } from '@porchlight/common/contracts/posts';
import { onlineManager, type QueryClient } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import type { DraftPhotos } from '../../../features/photos/useDraftPhotos';
import { discardDraft } from '../../../features/posts/useDrafts';
import { notePostSaved } from '../../../services/posts';
import type { Draft } from '../../../services/stores/drafts';
import { isOnItsWay, useUploads, type Upload } from '../../../services/transfers/uploads';
import { AppError, codeOf } from '../../../utils/errors';
import { Listeners, waitWhile } from '../../../utils/listeners';
import { DraftSession } from '../DraftSession';
import { contentOf } from './content';
import { sendDraft } from './sendDraft';

interface Services {
  client: QueryClient;
  photos: DraftPhotos;
}

type PublishResult =
  | { result: 'stored' | 'compare' | 'discard'; post: Post }
  | { result: 'failed'; error: unknown }
  | { result: 'stopped' };

export type PublishEvent = PublishResult & { session: DraftSession };

/** Tells how each try ended, since the editor that started it may be gone by then. */
export const publishEvents = new Listeners<PublishEvent>();

/** By draft id. */
const publishingSessions = new Map<string, DraftSession>();

/** A draft on its way out has one session, which an editor that opens it shares. */
export function sessionOf(userId: string, draft: Draft, wasStored: boolean): DraftSession {
  const session = publishingSessions.get(draft.id) ?? new DraftSession(userId, draft, wasStored);
  if (session.isPublishing) publishingSessions.set(draft.id, session);
  return session;
}

export const isAnyDraftPublishing = (): boolean => publishingSessions.size > 0;

/** For the end of a user's session. Drafts that outlive it go out after their next sign-in. */
export function stopAllPublishing(): void {
  publishingSessions.forEach((session) => session.end());
  publishingSessions.clear();
}

const mediaIdsOf = ({ body }: Draft): string[] => photosOf(body).map(({ mediaId }) => mediaId);

const uploadsOf = (draft: Draft): Upload[] =>
  mediaIdsOf(draft).flatMap((mediaId) => useUploads.getState()[mediaId] ?? []);

/** The draft's photos that are neither on the server nor in the queue. */
export const unqueuedPhotos = (draft: Draft): string[] =>
  mediaIdsOf(draft).filter(
    (mediaId) => draft.copies[mediaId] === 'unsent' && !useUploads.getState()[mediaId],
  );

/** Waits for the network and the uploads, or until the writer cancels. */
const waitUntilReady = (session: DraftSession): Promise<void> =>
  waitWhile(
    () => session.isPublishing && (!onlineManager.isOnline() || uploadsOf(session.draft).some(isOnItsWay)),
    [onlineManager, useUploads, session.store],
  );

/** Gives nothing when another round is needed. */
async function sendOnce(
  session: DraftSession,
  { client, photos }: Services,
): Promise<PublishResult | undefined> {
  if (!session.isOpen) await session.catchUp();
  const sent = await session.collect();
  if (!session.isPublishing) return { result: 'stopped' };
  if (uploadsOf(sent).some(isOnItsWay)) return undefined;
  if (uploadsOf(sent).some(({ state }) => state === 'failed')) throw new AppError('photosNotSent');

  const outcome = await sendDraft(session, sent);
  if (!('post' in outcome)) return outcome.result === 'again' ? undefined : { result: 'stopped' };
  notePostSaved(client, outcome.post);
  if (outcome.result === 'compare') return outcome;
  if (outcome.result === 'stored') {
    // The writer may have typed on, here or in another tab, while the request was out.
    if (!session.isOpen) await session.catchUp();
    const latest = await session.collect();
    if (!isEqual([contentOf(latest), latest.look], [contentOf(sent), sent.look])) return undefined;
  }
  session.end();
  await discardDraft(session.userId, session.draft, photos);
  return outcome;
}

async function sendUntilStored(session: DraftSession, services: Services): Promise<PublishResult> {
  // The post's id, and the wish to publish it, must be on the device before the server hears of it.
  await session.change({ publishing: 'pending' });
  contentOf(await session.collect());
  for (;;) {
    if (!session.isPublishing) return { result: 'stopped' };
    services.photos.send(unqueuedPhotos(session.draft));
    session.store.setState({ stage: 'waiting' });
    await waitUntilReady(session);
    session.store.setState({ stage: 'sending' });
    const result = await sendOnce(session, services).catch((error: unknown) => {
      // The server has swept these since they were sent.
      if (error instanceof AppError && error.code === 'photosMissing')
        services.photos.send(Object.keys(error.details.fields ?? {}));
      else if (session.isOpen || codeOf(error) !== 'unreachable') throw error;
    });
    if (result) return result;
  }
}

/**
 * Waits for the network and the uploads, and deletes the draft only once the server's copy matches it. It goes on
 * when the editor closes.
 */
export async function publishDraft(session: DraftSession, services: Services): Promise<void> {
  if (session.store.getState().stage !== 'idle') return;
  session.store.setState({ stage: 'sending' });
  publishingSessions.set(session.draft.id, session);
  const outcome = await sendUntilStored(session, services).catch((error: unknown): PublishResult => ({
    result: 'failed',
    error,
  }));
  publishingSessions.delete(session.draft.id);
  if (!session.hasEnded) {
    void session.change({
      publishing: outcome.result === 'failed' && !session.isOpen ? 'failed' : undefined,
    });
    session.store.setState({ stage: 'idle' });
  }
  publishEvents.emit({ ...outcome, session });
}
