import { SECOND } from '@porchlight/common/durations';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { overPhoto } from '../../theme/palettes';
import { radius, TOUCH_SIZE } from '../../theme/scales';

const RETRY_DELAYS = [4 * SECOND, 15 * SECOND, 60 * SECOND];

interface FailedPhoto {
  mediaId: string;
  retry(): void;
}

const useFailedPhotos = create<FailedPhoto[]>(() => []);

/** Tries a photo that failed to load again a few times by itself, and whenever a `PhotoRetry` is pressed. */
export function usePhotoRetries(failedId: string | undefined, retries: number, onRetry: () => void): void {
  const retry = useEffectEvent(onRetry);
  useEffect(() => {
    if (!failedId) return;
    const photo = { mediaId: failedId, retry: () => retry() };
    useFailedPhotos.setState((all) => [...all, photo], true);
    const timer = retries in RETRY_DELAYS ? setTimeout(photo.retry, RETRY_DELAYS[retries]) : undefined;
    return () => {
      clearTimeout(timer);
      useFailedPhotos.setState((all) => all.filter((other) => other !== photo), true);
    };
  }, [failedId, retries]);
}

function RetryButton(): ReactNode {
  const { t } = useTranslation();
  const retryAll = (): void => useFailedPhotos.getState().forEach(({ retry }) => retry());
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Touchable
        label={`${t('editor.photo.notLoaded')} ${t('general.retry')}`}
        onPress={retryAll}
        style={styles.button}
      >
        <Icon icon={RotateCw} size={22} colour={overPhoto.ink} />
      </Touchable>
    </View>
  );
}

/** Lies over a photo that failed to load. It is apart from `Photo`, which is often inside a button of its own. */
export function PhotoRetry({ mediaId }: { mediaId: string }): ReactNode {
  return useFailedPhotos((all) => all.some((photo) => photo.mediaId === mediaId)) && <RetryButton />;
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: overPhoto.shade,
  },
});
