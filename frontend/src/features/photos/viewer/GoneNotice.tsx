import Copy from 'lucide-react-native/icons/copy';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { copyText } from '../../../components/feedback';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { themedStyles } from '../../../contexts/palette';
import { COLUMN_WIDTH, radius, space } from '../../../theme/scales';

interface Props {
  /** The comment that was being written. */
  text: string;
  /** Left out when no photo is left. */
  onNext?(): void;
}

/** Stands in for a photo that went while a comment on it was being written. */
export function GoneNotice({ text, onNext }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  useAnnouncement(t('blog.viewer.gone'));
  return (
    <ScrollView contentContainerStyle={[styles.notice, { paddingBottom }]}>
      <View role="alert" style={styles.heading}>
        <Icon icon={ImageOff} size={40} tone="muted" />
        <Text variant="strong" centred>
          {t('blog.viewer.gone')}
        </Text>
        <Text tone="muted" centred>
          {t('blog.viewer.goneUnsent')}
        </Text>
      </View>
      <View style={styles.comment}>
        <Text selectable>{text}</Text>
      </View>
      <Button
        icon={Copy}
        label={t('blog.thread.copy')}
        onPress={() => void copyText(text, t('blog.thread.copied'))}
      />
      {onNext && <Button variant="plain" label={t('blog.viewer.next')} onPress={() => onNext()} />}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: {
    flexGrow: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
  },
  heading: { alignItems: 'center', gap: space.sm },
  comment: { padding: space.md, borderRadius: radius.md, backgroundColor: palette.fill },
}));
