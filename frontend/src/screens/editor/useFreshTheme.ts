import { lookOf } from '@porchlight/common/contracts/themes';
import isEqual from 'fast-deep-equal';
import { useEffect } from 'react';
import { usePost } from '../../services/posts';
import { useMyThemes } from '../../services/themes';
import { useDraftSession, useEditing } from './sessionContext';

/** Readers get a custom theme as it is on publishing, so the draft follows it. An edit keeps its post's own copy. */
export function useFreshTheme(): void {
  const session = useDraftSession();
  const themeId = useEditing(({ draft }) => draft.themeId);
  const look = useEditing(({ draft }) => draft.look);
  const isEdit = useEditing(({ draft }) => !!draft.version);
  const post = usePost(session.draft.groupId, session.draft.postId, isEdit).data;
  const theme = useMyThemes().data?.find(({ id }) => id === themeId);
  const keepsCopy = isEdit && (!post || (post.themeId === themeId && isEqual(post.look, look)));
  useEffect(() => {
    if (theme && !keepsCopy && !isEqual(lookOf(theme), look)) void session.change({ look: lookOf(theme) });
  }, [session, theme, keepsCopy, look]);
}
