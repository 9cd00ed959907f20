import { photosOf } from '@porchlight/common/contracts/postBody';
import { confirm } from '../../components/feedback';
import { useSession } from '../../contexts/session';
import { deleteDraft, listDrafts, type Draft } from '../../services/drafts';
import { translator } from '../../utils/language';
import { useDraftPhotos, type DraftPhotos } from '../photos/useDraftPhotos';

const mediaIdsOf = ({ body, copies }: Draft): string[] => [
  ...photosOf(body).map(({ mediaId }) => mediaId),
  ...Object.keys(copies),
];

/** Deletes a draft, and the device's copies of those of its photos that no other draft holds. */
export async function discardDraft(userId: string, draft: Draft, photos: DraftPhotos): Promise<void> {
  await deleteDraft(userId, draft);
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

export function confirmDiscardDraft({ version }: Draft): Promise<boolean> {
  const { t } = translator;
  return confirm({
    title: t('editor.drafts.discardTitle'),
    message: t(version ? 'editor.drafts.discardEdit' : 'editor.drafts.discardNew'),
    action: t('editor.drafts.discard'),
    danger: true,
  });
}
