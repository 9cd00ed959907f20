import { useEffect, useState, type ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useSession } from '../../contexts/session';
import { useDrafts } from '../../features/posts/useDrafts';
import { useEntry } from '../../services/calendar';
import { usePost } from '../../services/posts';
import {
  blankDraft,
  blankPartOf,
  draftOfPost,
  isNewPartOf,
  titleFromEntry,
  type Draft,
} from '../../services/stores/drafts';
import { namedEntry, type ScreenProps } from '../../utils/routes';
import { linkTo } from './DetailSheets';
import type { DraftSession } from './DraftSession';
import { PartOffer } from './PartOffer';
import { PostEditor } from './PostEditor';
import { sessionOf } from './publish/publishDraft';
import { DraftSessionProvider } from './sessionContext';

interface Opening {
  data: DraftSession | undefined;
  error: unknown;
  refetch(): unknown;
}

/** Opens the stored draft that the address names, or else starts one: blank, a part, from a post, or from a calendar entry. */
function useOpenedSession({ route }: ScreenProps<'PostEditor'>): Opening {
  const { groupId, draftId, postId = '', partOf = '' } = route.params;
  const { userId } = useSession();
  const [session, setSession] = useState<DraftSession>();
  const drafts = useDrafts(groupId, !session);
  const stored =
    drafts.data?.find(({ id }) => id === draftId) ??
    drafts.data?.find((draft) => draft.postId === postId) ??
    drafts.data?.find(isNewPartOf(partOf));
  const starting = !session && !!drafts.data && !stored;
  const entryName = namedEntry(route.params);
  const entry = useEntry(starting ? entryName : undefined);
  const sourceId = postId || partOf;
  const post = usePost(groupId, sourceId, starting && !!sourceId);

  function started(): Draft | undefined {
    if (postId) return post.data && draftOfPost(post.data, draftId);
    if (partOf) return post.data && blankPartOf(post.data, draftId);
    if (!entryName) return blankDraft(groupId, draftId);
    const link = entry.data && linkTo(entry.data, entryName);
    return link && { ...blankDraft(groupId, draftId), title: titleFromEntry(link), date: link.date, link };
  }

  const draft = starting ? started() : stored;
  if (draft && !session) setSession(sessionOf(userId, draft, !!stored));

  const { error, refetch } = drafts.data ? (sourceId ? post : entry) : drafts;
  return { data: session, error, refetch };
}

function OpenedEditor(props: ScreenProps<'PostEditor'>): ReactNode {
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

export function PostEditorScreen(props: ScreenProps<'PostEditor'>): ReactNode {
  const { kind, entryId, draftId } = props.route.params;
  const [meetupId, setMeetupId] = useState(kind === 'meetup' && !draftId ? entryId : undefined);
  if (meetupId) return <PartOffer meetupId={meetupId} onNewPost={() => setMeetupId(undefined)} />;
  return <OpenedEditor {...props} />;
}
