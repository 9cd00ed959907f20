import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useWords } from '../../contexts/words';
import type { Shape } from '../../device/photos';
import { isPhotoMissing, type MediaAccess } from '../../services/media';
import { overPhoto } from '../../theme/palettes';

/** In a tile, words would run under its badge. */
const MIN_SIDE_FOR_TEXT = 140;

/** An image view does not say why it failed, so the server is asked. Gives the id of a photo whose file is lost. */
export function useMissingPhotoId(
  access: MediaAccess,
  failedId?: string,
  width?: number,
): string | undefined {
  const [missingId, setMissingId] = useState<string>();
  useEffect(() => {
    if (!failedId) return;
    void isPhotoMissing(access, failedId, width).then((isMissing) => isMissing && setMissingId(failedId));
  }, [access, failedId, width]);
  return missingId;
}

export function MissingPhoto({ width, height }: Shape): ReactNode {
  const { t } = useWords();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Icon glyph={ImageOff} size={22} colour={overPhoto.ink} />
      {Math.min(width, height) >= MIN_SIDE_FOR_TEXT && (
        <Text kind="meta" centred style={styles.text}>
          {t('photos.missing')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 8,
    backgroundColor: overPhoto.shade,
  },
  text: { color: overPhoto.ink },
});
