import { SECOND } from '@porchlight/common/durations';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { showError, showToast } from '../../components/feedback';
import { DraftSync, type SyncHost } from '../../services/draftSync/DraftSync';
import { findUnsyncedIds, readDeletedIds } from '../../services/draftSync/records';
import { useGroups } from '../../services/groups';
import { useMediaAccess, type MediaAccess } from '../../services/media';
import { onFrame } from '../../services/socket/LiveSocket';
import { watchDrafts } from '../../services/stores/drafts';
import { useUploads } from '../../services/transfers/uploads';
import { onAppState } from '../../utils/appState';
import { codeOf, reportIfBug } from '../../utils/errors';
import { i18n } from '../../utils/i18n';
import { stopAll } from '../../utils/listeners';
import { draftPhotosOf } from '../photos/useDraftPhotos';
import { forgetPhotosOf } from './useDrafts';

/** How long signing out waits for the server before it warns. */
const LAST_SYNC_TIMEOUT = 3 * SECOND;

const useUnsynced = create<{ ids: string[] }>(() => ({ ids: [] }));
let running: DraftSync | undefined;

export const useIsOnlyOnDevice = (draftId: string): boolean =>
  useUnsynced(({ ids }) => ids.includes(draftId));

/** Sends what it can, and then counts the drafts that wiping this device would cost. */
export async function countDraftsAtRisk(userId: string): Promise<number> {
  const waiting = [...(await findUnsyncedIds(userId)), ...(await readDeletedIds(userId))];
  if (!waiting.length) return 0;
  await Promise.race([running?.run(), new Promise((resolve) => setTimeout(resolve, LAST_SYNC_TIMEOUT))]);
  return (await findUnsyncedIds(userId)).length;
}

const hostOf = (access: MediaAccess): SyncHost => ({
  userId: access.userId,
  async uploadPhotos({ groupId, copies }, mediaIds) {
    const held: string[] = [];
    for (const mediaId of mediaIds) {
      const copy = await access.photos.findCopy(access.userId, mediaId);
      copy?.release();
      if (copy) held.push(mediaId);
    }
    draftPhotosOf(access, groupId).send(held.filter((mediaId) => !useUploads.getState()[mediaId]));
    return held.length > 0 || mediaIds.some((mediaId) => copies[mediaId] === 'unsent');
  },
  forgetPhotos: (draft) => forgetPhotosOf(access.userId, draft, draftPhotosOf(access, draft.groupId)),
  onBothKept: () => showToast(i18n.t('editor.drafts.bothKept')),
  onRefused: (error) => (codeOf(error) === 'tooManyDrafts' ? showError(error) : reportIfBug(error)),
  onUnsynced: (ids) => useUnsynced.setState({ ids }),
});

export function useDraftSync(): void {
  const access = useMediaAccess();
  useEffect(() => {
    const sync = new DraftSync(hostOf(access));
    running = sync;
    void sync.run();
    return stopAll([
      watchDrafts(sync.runSoon),
      onlineManager.subscribe(sync.runSoon),
      onAppState(sync.run),
      onFrame((frame) => {
        // A hidden tab leaves the news to the one in view, whose editor may hold the draft.
        if (AppState.currentState === 'background') return;
        if (frame.type === 'hello' || (frame.type === 'changed' && frame.topics.includes('drafts')))
          sync.runSoon();
      }),
      useUploads.subscribe((uploads, before) => {
        if (
          Object.values(uploads).some(
            ({ mediaId, purpose, picture }) => purpose === 'post' && picture !== before[mediaId]?.picture,
          )
        )
          sync.runSoon();
      }),
      sync.stop,
    ]);
  }, [access]);

  const groupIds = useGroups()
    .data?.map(({ id }) => id)
    .sort()
    .join();
  useEffect(() => running?.runAfresh(), [groupIds]);
}
