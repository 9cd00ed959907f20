import { MINUTE } from '@porchlight/common/durations';
import { downloadZip } from 'client-zip';
import { ask, showError, showToast } from '../../components/feedback';
import { i18n } from '../../utils/i18n';
import { share } from './browserShare';

const canShare = (files: File[]): boolean => 'canShare' in navigator && navigator.canShare({ files });

/**
 * A page is never told whether a download arrived, and in-app browsers drop them, so this claims no more than that
 * it began, and offers the share sheet as another way.
 */
export function downloadFile(file: File, note = ''): void {
  const { t } = i18n;
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  const files = [file];
  const instead = { label: t('photos.files.share'), onPress: () => void share({ files }).catch(showError) };
  showToast(`${note} ${t('photos.files.downloading')}`.trim(), canShare(files) ? instead : undefined);
}

/** iOS delivers only one of several downloads. */
async function asOneFile(files: File[]): Promise<File> {
  if (files.length === 1 && files[0]) return files[0];
  return new File([await downloadZip(files).blob()], 'Porchlight-photos.zip', { type: 'application/zip' });
}

async function chooseWay(files: File[], note: string): Promise<'share' | 'download' | undefined> {
  const isHandheld = matchMedia('(pointer: coarse)').matches;
  // A computer's share sheet can't save.
  if (!canShare(files) || (!isHandheld && files.length === 1)) return 'download';
  // The sheet opens only just after a tap, so a slow fetch needs another.
  if (isHandheld && !note && navigator.userActivation?.isActive) return 'share';
  const { t } = i18n;
  return ask({
    title: t('photos.files.ready', { count: files.length }),
    message: note || undefined,
    choices: [
      { answer: 'share', label: t('photos.files.saveOrShare') },
      { answer: 'download', label: t('blog.viewer.download'), variant: 'quiet' },
    ],
  });
}

/** Gives true when the share sheet took the photos, which is the only arrival that a browser reports. */
export async function handOverPhotos(files: File[], note: string): Promise<boolean> {
  const { t } = i18n;
  const download = async (): Promise<void> => downloadFile(await asOneFile(files), note);
  const way = await chooseWay(files, note);
  // A sheet may refuse what `canShare` allowed: Chrome's takes ten files at most.
  const wasTaken = way === 'share' ? await share({ files }).catch(() => undefined) : undefined;
  if (wasTaken === false)
    showToast(t('photos.files.notSaved'), {
      label: t('blog.viewer.download'),
      onPress: () => void download().catch(showError),
    });
  else if (way && !wasTaken) await download();
  return !!wasTaken;
}
