import { photosOf } from '@porchlight/common/contracts/postBody';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import type { UploadNote } from '../../../device/editor';
import { useDraftPhotos } from '../../../features/photos/useDraftPhotos';
import {
  cancelUpload,
  isPermanentFailure,
  isUnfinished,
  useUploads,
  type Upload,
} from '../../../services/transfers/uploads';
import { useOnline } from '../../../utils/appState';
import { describeError } from '../../../utils/errors';
import type { DraftSession } from '../DraftSession';
import { unqueuedPhotos } from '../publish/publishDraft';
import { useDraftSession, useEditing, usePageEvents, useSyncedCommand } from '../sessionContext';

export interface DraftUploads {
  pending: number;
  firstFailedId?: string;
}

/** Records finished uploads in the draft, with the shape that the server measured. */
function noteFinished(session: DraftSession): void {
  const pictures = Object.entries(session.draft.copies).flatMap(
    ([mediaId, copy]) => (copy === 'unsent' && useUploads.getState()[mediaId]?.picture) || [],
  );
  if (!pictures.length) return;
  for (const { mediaId, width, height } of pictures)
    session.send({ type: 'setMeasured', photo: { mediaId, width, height } });
  const sent = Object.fromEntries(pictures.map(({ mediaId }) => [mediaId, 'sent' as const]));
  void session.change({ copies: { ...session.draft.copies, ...sent } });
}

/** Keeps the upload queue in step with the photos in the draft, and shows each upload on its photo. */
export function useDraftUploads(): DraftUploads {
  const { t } = useTranslation();
  const online = useOnline();
  const session = useDraftSession();
  const { send } = useDraftPhotos(session.draft.groupId);
  const page = useEditing((state) => state.page);
  const unloadedIds = useEditing((state) => state.unloadedIds);
  const mediaIds = useEditing(useShallow(({ draft }) => photosOf(draft.body).map(({ mediaId }) => mediaId)));
  const unfinished = useUploads(
    useShallow((uploads) => mediaIds.flatMap((mediaId) => uploads[mediaId] ?? []).filter(isUnfinished)),
  );

  // Removing a photo stops its upload, and undoing that starts it again.
  useEffect(() => {
    const { copies } = session.draft;
    const unsent = Object.keys(copies).filter((mediaId) => copies[mediaId] === 'unsent');
    cancelUpload(...unsent.filter((mediaId) => !mediaIds.includes(mediaId)));
    send(unqueuedPhotos(session.draft));
  }, [session, send, mediaIds]);

  useEffect(() => {
    if (!page) return;
    noteFinished(session);
    return useUploads.subscribe(() => noteFinished(session));
  }, [session, page]);

  const noteOf = ({ state, progress, error }: Upload): UploadNote =>
    state === 'failed'
      ? { text: describeError(error, t), canRetry: !isPermanentFailure(error) }
      : { text: t(online ? 'editor.photo.uploading' : 'editor.photo.waiting'), progress };
  const notLoaded: UploadNote = { text: t('editor.photo.notLoaded'), canRetry: true };
  useSyncedCommand({
    type: 'noteUploads',
    notes: {
      ...Object.fromEntries(unloadedIds.map((mediaId) => [mediaId, notLoaded])),
      ...Object.fromEntries(unfinished.map((upload) => [upload.mediaId, noteOf(upload)])),
    },
  });

  const failed = unfinished.filter(({ state }) => state === 'failed');
  usePageEvents(({ type }) => {
    if (type === 'retryWanted')
      send(failed.filter(({ error }) => !isPermanentFailure(error)).map(({ mediaId }) => mediaId));
  });
  return { pending: unfinished.length - failed.length, firstFailedId: failed[0]?.mediaId };
}
