import { useState } from 'react';
import { useSession } from '../../contexts/session';
import { useDrafts } from '../../features/drafts/useDrafts';
import { useEntry } from '../../services/calendar';
import { blankDraft, draftOfPost, titleFromEntry, type Draft } from '../../services/drafts';
import { usePost } from '../../services/posts';
import { namedEntry, type ScreenProps } from '../../utils/routes';
import { linkTo } from './draftLink';
import type { DraftSession } from './DraftSession';
import { sessionOf } from './publish/publishDraft';

interface Opening {
  data: DraftSession | undefined;
  error: unknown;
  refetch(): unknown;
}

/** Opens the stored draft that the address names, or else starts one: blank, from a post, or from a calendar entry. */
export function useOpenedSession({ route }: ScreenProps<'PostEditor'>): Opening {
  const { groupId, draftId, postId = '' } = route.params;
  const { userId } = useSession();
  const [session, setSession] = useState<DraftSession>();
  const drafts = useDrafts(groupId, !session);
  const stored =
    drafts.data?.find(({ id }) => id === draftId) ?? drafts.data?.find((draft) => draft.postId === postId);
  const starting = !session && !!drafts.data && !stored;
  const entryName = namedEntry(route.params);
  const entry = useEntry(starting ? entryName : undefined);
  const post = usePost(groupId, postId, starting && !!postId);

  function started(): Draft | undefined {
    if (postId) return post.data && draftOfPost(post.data, draftId);
    if (!entryName) return blankDraft(groupId, draftId);
    const link = entry.data && linkTo(entry.data, entryName);
    return link && { ...blankDraft(groupId, draftId), title: titleFromEntry(link), date: link.date, link };
  }

  const draft = starting ? started() : stored;
  if (draft && !session) setSession(sessionOf(userId, draft, !!stored));

  const { error, refetch } = drafts.data ? (postId ? post : entry) : drafts;
  return { data: session, error, refetch };
}
