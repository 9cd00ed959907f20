import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { PaletteProvider } from '../../contexts/palette';
import { useWords } from '../../contexts/words';
import type { Shape } from '../../device/photos';
import { LocalPhoto } from '../../features/photos/LocalPhoto';
import { cancelUpload, isHopeless, retryUpload, useUploads } from '../../services/uploads';
import { darkPalette } from '../../theme/palettes';
import { useTileStyles } from './tileStyles';

export const UploadTile = memo(function UploadTile({
  mediaId,
  ...size
}: Shape & { mediaId: string }): ReactNode {
  const { t } = useWords();
  const styles = useTileStyles();
  const upload = useUploads((uploads) => uploads[mediaId]);
  if (!upload) return null;
  const hasFailed = upload.state === 'failed';
  const isRefused = isHopeless(upload.fault);
  return (
    <View style={styles.tile}>
      <View style={styles.unsent}>
        <LocalPhoto uri={upload.previewUri} {...size} />
      </View>
      <PaletteProvider value={darkPalette}>
        {!hasFailed && (
          <View style={styles.progress}>
            <ProgressBar share={upload.progress} label={t('flash.uploads.progress')} />
          </View>
        )}
        {isRefused && (
          <View style={styles.veil}>
            <Icon glyph={ImageOff} />
            <Text kind="tag" centred>
              {t('flash.uploads.refused')}
            </Text>
          </View>
        )}
        {hasFailed && !isRefused && (
          <Touchable onPress={() => retryUpload(mediaId)} style={styles.veil}>
            <Icon glyph={RotateCw} />
            <Text kind="tag" centred>
              {t('general.retry')}
            </Text>
          </Touchable>
        )}
        {upload.state !== 'done' && (
          <Touchable
            label={t(hasFailed ? 'flash.uploads.dismiss' : 'flash.uploads.cancel')}
            onPress={() => cancelUpload(mediaId)}
            style={styles.corner}
          >
            <View style={styles.disc}>
              <Icon glyph={X} size={16} />
            </View>
          </Touchable>
        )}
      </PaletteProvider>
    </View>
  );
});
