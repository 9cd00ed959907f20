import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDraftPhotos } from '../../../features/photos/useDraftPhotos';
import { useUploads } from '../../../services/transfers/uploads';
import { stopAll } from '../../../utils/listeners';
import { useDraftSession } from '../sessionContext';

/** Gives the page each picture that it asks for. One that cannot be had yet follows its upload, the network or Retry. */
export function usePagePictures(): void {
  const session = useDraftSession();
  const draftPhotos = useDraftPhotos(session.draft.groupId);
  useEffect(() => {
    const pending = new Set<string>();
    function markUnloaded(mediaId: string, isUnloaded: boolean): void {
      const { unloadedIds } = session.store.getState();
      if (unloadedIds.includes(mediaId) === isUnloaded) return;
      const others = unloadedIds.filter((id) => id !== mediaId);
      session.store.setState({ unloadedIds: isUnloaded ? [...others, mediaId] : others });
    }
    async function supply(mediaId: string): Promise<void> {
      pending.add(mediaId);
      markUnloaded(mediaId, false);
      const address = await draftPhotos
        .addressOf(mediaId)
        .catch(() => markUnloaded(mediaId, onlineManager.isOnline()));
      if (address && pending.delete(mediaId)) session.send({ type: 'showPicture', mediaId, address });
    }
    const supplyPending = (): void => pending.forEach((mediaId) => void supply(mediaId));
    const stops = [
      session.listen(({ type }) => type === 'retryWanted' && supplyPending()),
      session.listen((event) => event.type === 'pictureWanted' && void supply(event.mediaId)),
      onlineManager.subscribe((online) => online && supplyPending()),
      useUploads.subscribe((uploads, before) => {
        for (const mediaId of pending)
          if (uploads[mediaId]?.picture !== before[mediaId]?.picture) void supply(mediaId);
      }),
    ];
    return stopAll(stops);
  }, [session, draftPhotos]);
}
