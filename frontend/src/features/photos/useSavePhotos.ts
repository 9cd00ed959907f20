import { useEffect } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { confirm, showError, showToast } from '../../components/feedback';
import type { PhotoFile } from '../../device/photos';
import { downloadPhoto, useMediaAccess, type MediaAccess } from '../../services/media';
import { noteSaved } from '../../services/stores/savedPhotos';
import { codeOf, describeError, isMissing } from '../../utils/errors';
import { i18n } from '../../utils/i18n';

interface Progress {
  done: number;
  total: number;
}

interface PhotoSaver {
  /** Asks for permission and reports the outcome itself. Photos join a save that is under way. */
  save(mediaIds: string[]): Promise<void>;
  /** Undefined while nothing is being saved. */
  progress?: Progress;
  stop(): void;
}

interface FetchedPhoto {
  mediaId: string;
  file: PhotoFile;
  name: string;
}

/** One queue for the whole app, so that saving goes on when its screen closes. */
const queue = new Set<string>();
const useProgress = create<{ progress?: Progress }>(() => ({}));
let running: Promise<void> | undefined;

const stop = (): void => queue.clear();

async function offerSettings(): Promise<void> {
  const opens = await confirm({
    title: i18n.t('photos.accessOff.title'),
    message: i18n.t('photos.accessOff.message'),
    action: i18n.t('general.openSettings'),
  });
  if (opens) await Linking.openSettings();
}

async function saveTogether({ photos }: MediaAccess, fetched: FetchedPhoto[], note: string): Promise<void> {
  const hasArrived = await photos.saveTogether?.(fetched, note);
  for (const { mediaId, file } of fetched) {
    if (hasArrived) noteSaved(mediaId);
    file.release();
  }
}

async function saveQueued(access: MediaAccess): Promise<void> {
  const { t } = i18n;
  let done = 0;
  let wasStopped = false;
  const errors: unknown[] = [];
  const gathered: FetchedPhoto[] = [];
  const total = (): number => done + errors.length + queue.size;
  for (const mediaId of queue) {
    useProgress.setState({ progress: { done, total: total() } });
    try {
      if (gathered.some((photo) => photo.mediaId === mediaId)) continue;
      const file = await downloadPhoto(access, mediaId);
      const name = `Porchlight-${mediaId.slice(0, 8)}`;
      if (file.save) {
        await file.save(name).finally(() => file.release());
        noteSaved(mediaId);
      } else gathered.push({ mediaId, file, name });
      done += 1;
    } catch (error) {
      errors.push(error);
      // One photo that has just gone, or is lost, is no reason to give up on the rest.
      if (!isMissing(error) && codeOf(error) !== 'photoMissing') break;
    } finally {
      wasStopped = !queue.delete(mediaId);
    }
  }
  const reason = errors.length ? describeError(errors.at(-1)) : '';
  const counts = { done, total: total(), reason };
  if (gathered.length) {
    // Not awaited: the user may leave the share sheet open for as long as they like.
    if (!wasStopped)
      saveTogether(access, gathered, reason && t('photos.fetchedSome', counts)).catch(showError);
  } else if (!reason) showToast(t('photos.saved', { count: done }));
  else showToast(done ? t('photos.savedSome', counts) : reason);
}

async function savePhotos(access: MediaAccess, mediaIds: string[]): Promise<void> {
  if (!(await access.photos.askToSave())) return offerSettings();
  for (const mediaId of mediaIds) queue.add(mediaId);
  return (running ??= saveQueued(access).finally(() => {
    running = undefined;
    stop();
    useProgress.setState({ progress: undefined });
  }));
}

export function useSavePhotos(): PhotoSaver {
  const access = useMediaAccess();
  const save = (mediaIds: string[]): Promise<void> => savePhotos(access, mediaIds).catch(showError);
  return { save, stop, progress: useProgress(({ progress }) => progress) };
}

export function useSavingEndsWithSession(): void {
  useEffect(() => stop, []);
}
