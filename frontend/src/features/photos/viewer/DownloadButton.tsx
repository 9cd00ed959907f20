import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Spinner } from '../../../components/Spinner';
import { themedStyles } from '../../../contexts/palette';
import { useIsSaved } from '../../../services/stores/savedPhotos';
import { radius, space } from '../../../theme/scales';
import { useSavePhotos } from '../useSavePhotos';

export function DownloadButton({ mediaId }: { mediaId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { save, progress } = useSavePhotos();
  const saved = useIsSaved(mediaId);
  return (
    <IconButton
      icon={Download}
      label={t(saved ? 'blog.viewer.downloadAgain' : 'blog.viewer.download')}
      aria-busy={!!progress}
      onPress={() => void save([mediaId])}
    >
      {saved && (
        <View style={styles.saved}>
          <Icon icon={CircleCheck} size={15} tone="good" />
        </View>
      )}
      {progress && (
        <View style={styles.busy}>
          <Spinner tone="text" />
        </View>
      )}
    </IconButton>
  );
}

const useStyles = themedStyles((palette) => ({
  saved: {
    position: 'absolute',
    top: space.xs,
    right: 1,
    borderRadius: radius.pill,
    backgroundColor: palette.ground,
  },
  busy: { position: 'absolute', inset: 0, justifyContent: 'center', backgroundColor: palette.ground },
}));
