import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDraftPhotos } from '../../../features/photos/useDraftPhotos';
import { useUploads } from '../../../services/uploads';
import { stopAll } from '../../../utils/listeners';
import { useDraftSession } from '../sessionContext';

/** Gives the page each picture that it asks for. One that cannot be had yet follows its upload or the network. */
export function usePagePictures(): void {
  const session = useDraftSession();
  const draftPhotos = useDraftPhotos(session.draft.groupId);
  useEffect(() => {
    const owed = new Set<string>();
    async function supply(mediaId: string): Promise<void> {
      owed.add(mediaId);
      const address = await draftPhotos.addressOf(mediaId);
      if (address && owed.delete(mediaId)) session.send({ type: 'showPicture', mediaId, address });
    }
    const stops = [
      session.listen((event) => event.type === 'pictureWanted' && void supply(event.mediaId)),
      onlineManager.subscribe((online) => online && owed.forEach((mediaId) => void supply(mediaId))),
      useUploads.subscribe((uploads, before) => {
        for (const mediaId of owed)
          if (uploads[mediaId]?.picture !== before[mediaId]?.picture) void supply(mediaId);
      }),
    ];
    return stopAll(stops);
  }, [session, draftPhotos]);
}
