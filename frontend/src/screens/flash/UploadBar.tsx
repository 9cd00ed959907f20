import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useWords } from '../../contexts/words';
import { useSavePhotos } from '../../features/photos/useSavePhotos';
import { useFlashQuota } from '../../services/flash';
import { space } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import { useOnline } from '../../utils/online';
import { Meter } from './Meter';
import { useShareFlash } from './useShareFlash';

interface Props {
  groupId: string;
  /** Left out when there is nothing to select. */
  onSelect?(): void;
}

/** The month's quota, or the progress of a save while one runs, over the Upload button. */
export function UploadBar({ groupId, onSelect }: Props): ReactNode {
  const { t } = useWords();
  const dates = useDates();
  const isOnline = useOnline();
  const quota = useFlashQuota().data;
  const { progress, stop } = useSavePhotos();
  const share = useShareFlash(groupId);
  const resets =
    quota && t('flash.resets', { day: dates.date(quota.resetsAt), time: dates.time(quota.resetsAt) });
  return (
    <>
      {progress ? (
        <Meter
          label={t('flash.saving', { number: progress.done + 1, total: progress.total })}
          share={progress.done / progress.total}
          action={{ label: t('flash.stop'), onPress: stop }}
        />
      ) : (
        <Meter
          label={
            quota
              ? t(quota.used > quota.limit ? 'flash.quotaPassed' : 'flash.quota', {
                  used: quota.used,
                  limit: quota.limit,
                })
              : t('flash.lifetime')
          }
          note={isOnline ? resets : t('flash.offline')}
          share={quota ? Math.min(quota.used / quota.limit, 1) : 0}
          action={onSelect && { label: t('flash.select'), onPress: onSelect }}
        />
      )}
      <Button
        glyph={isOnline ? ImagePlus : CloudOff}
        label={t('flash.upload')}
        disabled={!isOnline}
        onPress={share}
        style={styles.upload}
      />
    </>
  );
}

const styles = StyleSheet.create({ upload: { marginTop: space.sm } });
