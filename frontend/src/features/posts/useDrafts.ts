import { photosOf } from '@porchlight/common/contracts/postBody';
import { useCallback, useEffect, useState } from 'react';
import { confirm } from '../../components/feedback';
import { useSession } from '../../contexts/session';
import { deleteDraft, listDrafts, watchDrafts, type Draft } from '../../services/stores/drafts';
import { i18n } from '../../utils/i18n';
import { useDraftPhotos, type DraftPhotos } from '../photos/useDraftPhotos';

interface Drafts {
  data?: Draft[];
  error?: unknown;
}

/** My drafts in a group or in all. They are read only while `watching`, since the editor saves twice a second. */
export function useDrafts(groupId: string | undefined, watching: boolean): Drafts & { refetch(): void } {
  const { userId } = useSession();
  const [drafts, setDrafts] = useState<Drafts>({});
  const refetch = useCallback(() => {
    listDrafts(userId, groupId).then(
      (data) => setDrafts({ data }),
      (error: unknown) => setDrafts({ error }),
    );
  }, [userId, groupId]);
  useEffect(() => {
    if (!watching) return;
    refetch();
    return watchDrafts(refetch);
  }, [refetch, watching]);
  return { ...drafts, refetch };
}

const mediaIdsOf = ({ body, copies }: Draft): string[] => [
  ...photosOf(body).map(({ mediaId }) => mediaId),
  ...Object.keys(copies),
];

export async function discardDraft(userId: string, draft: Draft, photos: DraftPhotos): Promise<void> {
  await deleteDraft(userId, draft);
  await forgetPhotosOf(userId, draft, photos);
}

/** Deletes the device's copies of those of a deleted draft's photos that no other draft holds. */
export async function forgetPhotosOf(userId: string, draft: Draft, photos: DraftPhotos): Promise<void> {
  const stillHeld = new Set((await listDrafts(userId, draft.groupId)).flatMap(mediaIdsOf));
  // The draft is gone, so a copy that stays behind is no reason to report a failure.
  await photos.forget(mediaIdsOf(draft).filter((mediaId) => !stillHeld.has(mediaId))).catch(() => undefined);
}

export function useDiscardDraft(groupId: string): (draft: Draft) => Promise<void> {
  const { userId } = useSession();
  const photos = useDraftPhotos(groupId);
  return (draft) => discardDraft(userId, draft, photos);
}

/** Discards my unpublished changes to a post. */
export function useDiscardEdits(groupId: string): (postId: string) => Promise<void> {
  const { userId } = useSession();
  const discard = useDiscardDraft(groupId);
  return async (postId) => {
    for (const draft of await listDrafts(userId, groupId)) if (draft.postId === postId) await discard(draft);
  };
}

export function confirmDiscardDraft({ version }: Draft, isStranded = false): Promise<boolean> {
  const { t } = i18n;
  return confirm({
    title: t('editor.drafts.discardTitle'),
    message: t(`editor.drafts.${isStranded ? 'discardStranded' : version ? 'discardEdit' : 'discardNew'}`),
    action: t('editor.drafts.discard'),
    danger: true,
  });
}
