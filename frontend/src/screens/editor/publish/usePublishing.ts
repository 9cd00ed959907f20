import type { Post } from '@porchlight/common/contracts/posts';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftPhotos } from '../../../features/photos/useDraftPhotos';
import { AppError, codeOf, describeFieldError } from '../../../utils/errors';
import type { ScreenProps } from '../../../utils/routes';
import type { SessionState } from '../DraftSession';
import type { DraftUploads } from '../photo/useDraftUploads';
import { useDraftSession, useEditing } from '../sessionContext';
import { publishDraft, publishEvents, type PublishEvent } from './publishDraft';

export interface Publishing {
  stage: SessionState['stage'];
  error: unknown;
  start(): void;
  stopWaiting(): void;
}

/** Starts publishing from the open editor, and shows how it ended. */
export function usePublishing({ firstFailedId }: DraftUploads): Publishing {
  const { t } = useTranslation();
  const session = useDraftSession();
  const navigation = useNavigation<ScreenProps<'PostEditor'>['navigation']>();
  const client = useQueryClient();
  const photos = useDraftPhotos(session.draft.groupId);
  const stage = useEditing((state) => state.stage);
  const [error, setError] = useState<unknown>();

  function showPost({ id, groupId, partOf }: Post): void {
    const params = { groupId, postId: partOf ?? id, ...(partOf && { anchor: id }) };
    const below = navigation.getState().routes.at(-2);
    const postBelow = below?.name === 'Post' && (below.params as { postId: string }).postId;
    if (postBelow === id) navigation.goBack();
    else if (postBelow && partOf) navigation.popTo('Post', params);
    else navigation.replace('Post', params);
  }

  function showError(error: unknown): void {
    if (firstFailedId) session.send({ type: 'revealPhoto', mediaId: firstFailedId, coveredHeight: 0 });
    const inTitle = error instanceof AppError && error.details.fields?.title;
    if (!inTitle) return setError(error);
    session.send({
      type: 'setTitleError',
      error: inTitle === 'required' ? t('editor.needsTitle') : describeFieldError(inTitle, t),
    });
  }

  const handleEnd = useEffectEvent((event: PublishEvent) => {
    if (event.session !== session || event.result === 'stopped') return;
    if (event.result === 'failed') return showError(event.error);
    const { post } = event;
    if (event.result === 'compare') navigation.push('Post', { groupId: post.groupId, postId: post.id });
    else if (navigation.isFocused()) showPost(post);
    else navigation.addListener('focus', () => showPost(post));
  });
  useEffect(() => publishEvents.add((event) => handleEnd(event)), []);

  useEffect(() => {
    if (session.isPublishing) void publishDraft(session, { client, photos });
  }, [session, client, photos]);

  const hasContent = useEditing(({ draft }) => draft.body.content.length > 0);
  const code = codeOf(error);
  const mended = (code === 'photosNotSent' && !firstFailedId) || (code === 'emptyPart' && hasContent);
  return {
    stage,
    error: mended ? undefined : error,
    start() {
      setError(undefined);
      void publishDraft(session, { client, photos });
    },
    stopWaiting: () => void session.change({ publishing: undefined }),
  };
}
