import { useCallback, useEffect } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { confirm, showFault, showToast } from '../../components/feedback';
import type { PhotoFile } from '../../device/photos';
import { downloadPhoto, useMediaAccess, type MediaAccess } from '../../services/media';
import { noteSaved } from '../../services/savedPhotos';
import { codeOf, describeFault, isMissing } from '../../utils/faults';
import { translator } from '../../utils/language';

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

/** One line for the whole app, so that saving goes on when its screen closes. */
const line = new Set<string>();
const useProgress = create<{ progress?: Progress }>(() => ({}));
let running: Promise<void> | undefined;

const stop = (): void => line.clear();

async function offerSettings(): Promise<void> {
  const opens = await confirm({
    title: translator.t('photos.accessOff.title'),
    message: translator.t('photos.accessOff.message'),
    action: translator.t('general.openSettings'),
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

async function saveLine(access: MediaAccess): Promise<void> {
  const { t } = translator;
  let done = 0;
  let wasStopped = false;
  const faults: unknown[] = [];
  const gathered: FetchedPhoto[] = [];
  const total = (): number => done + faults.length + line.size;
  for (const mediaId of line) {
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
    } catch (fault) {
      faults.push(fault);
      // One photo that has just gone, or is lost, is no reason to give up on the rest.
      if (!isMissing(fault) && codeOf(fault) !== 'photoMissing') break;
    } finally {
      wasStopped = !line.delete(mediaId);
    }
  }
  const reason = faults.length ? describeFault(faults.at(-1)) : '';
  const counts = { done, total: total(), reason };
  if (gathered.length) {
    // Not awaited: the user may leave the share sheet open for as long as they like.
    if (!wasStopped)
      saveTogether(access, gathered, reason && t('photos.fetchedSome', counts)).catch(showFault);
  } else if (!reason) showToast(t('photos.saved', { count: done }));
  else showToast(done ? t('photos.savedSome', counts) : reason);
}

async function savePhotos(access: MediaAccess, mediaIds: string[]): Promise<void> {
  if (!(await access.photos.askToSave())) return offerSettings();
  for (const mediaId of mediaIds) line.add(mediaId);
  return (running ??= saveLine(access).finally(() => {
    running = undefined;
    stop();
    useProgress.setState({ progress: undefined });
  }));
}

export function useSavePhotos(): PhotoSaver {
  const access = useMediaAccess();
  const save = useCallback((mediaIds: string[]) => savePhotos(access, mediaIds).catch(showFault), [access]);
  return { save, stop, progress: useProgress(({ progress }) => progress) };
}

export function useSavingEndsWithSession(): void {
  useEffect(() => stop, []);
}
