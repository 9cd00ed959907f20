import { photosOf } from '@porchlight/common/contracts/postBody';
import { useSession } from '../../contexts/session';
import { deleteDraft, listDrafts, type Draft } from '../../services/drafts';
import { useDraftPhotos } from '../photos/useDraftPhotos';

const mediaIdsOf = ({ body, copies }: Draft): string[] => [
  ...photosOf(body).map(({ mediaId }) => mediaId),
  ...Object.keys(copies),
];

/** Deletes a draft, and the device's copies of those of its photos that no other draft holds. */
export function useDiscardDraft(groupId: string): (draft: Draft) => Promise<void> {
  const { userId } = useSession();
  const photos = useDraftPhotos(groupId);
  return async (draft) => {
    await deleteDraft(userId, draft);
    const stillHeld = new Set((await listDrafts(userId, groupId)).flatMap(mediaIdsOf));
    // The draft is gone, so a copy that stays behind is no reason to report a failure.
    await photos
      .forget(mediaIdsOf(draft).filter((mediaId) => !stillHeld.has(mediaId)))
      .catch(() => undefined);
  };
}
