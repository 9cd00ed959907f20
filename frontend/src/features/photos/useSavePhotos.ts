import { useCallback, useEffect } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { confirm, showFault, showToast } from '../../components/feedback';
import { downloadPhoto, useMediaAccess, type MediaAccess } from '../../services/media';
import { noteSaved } from '../../services/savedPhotos';
import { describeFault, isMissing } from '../../utils/faults';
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

async function saveOne(access: MediaAccess, mediaId: string): Promise<void> {
  const file = await downloadPhoto(access, mediaId);
  await file.save(`Porchlight-${mediaId.slice(0, 8)}`).finally(() => file.release());
  noteSaved(mediaId);
}

async function saveLine(access: MediaAccess): Promise<void> {
  let done = 0;
  const faults: unknown[] = [];
  const total = (): number => done + faults.length + line.size;
  for (const mediaId of line) {
    useProgress.setState({ progress: { done, total: total() } });
    try {
      await saveOne(access, mediaId);
      done += 1;
    } catch (fault) {
      faults.push(fault);
      // One photo that has just gone is no reason to give up on the rest.
      if (!isMissing(fault)) break;
    } finally {
      line.delete(mediaId);
    }
  }
  if (!faults.length) return showToast(translator.t('photos.saved', { count: done }));
  const reason = describeFault(faults.at(-1));
  showToast(done ? translator.t('photos.savedSome', { done, total: total(), reason }) : reason);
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
