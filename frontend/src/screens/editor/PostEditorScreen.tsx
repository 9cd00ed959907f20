import { useEffect, useState, type ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useSession } from '../../contexts/session';
import { useDrafts } from '../../features/posts/useDrafts';
import { useEntry } from '../../services/calendar';
import { usePost } from '../../services/posts';
import { blankDraft, draftOfPost, titleFromEntry, type Draft } from '../../services/stores/drafts';
import { namedEntry, type ScreenProps } from '../../utils/routes';
import { linkTo } from './DetailSheets';
import type { DraftSession } from './DraftSession';
import { PostEditor } from './PostEditor';
import { sessionOf } from './publish/publishDraft';
import { DraftSessionProvider } from './sessionContext';

interface Opening {
  data: DraftSession | undefined;
  error: unknown;
  refetch(): unknown;
}

/** Opens the stored draft that the address names, or else starts one: blank, from a post, or from a calendar entry. */
function useOpenedSession({ route }: ScreenProps<'PostEditor'>): Opening {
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

export function PostEditorScreen(props: ScreenProps<'PostEditor'>): ReactNode {
  const { navigation } = props;
  const opening = useOpenedSession(props);
  const session = opening.data;
  // With the draft's id in the address, a reload comes back to it.
  useEffect(() => {
    if (session) navigation.setParams({ draftId: session.draft.id });
  }, [navigation, session]);
  if (session) {
    return (
      <DraftSessionProvider value={session}>
        <PostEditor />
      </DraftSessionProvider>
    );
  }
  return (
    <Screen>
      <Header closes onBack={navigation.goBack} />
      <Loaded query={opening} skeleton={[38, 28, 120]}>
        {() => null}
      </Loaded>
    </Screen>
  );
}
