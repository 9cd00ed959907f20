import { photoLooks, type PhotoLook } from '@porchlight/common/rules/photoLooks';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useWords } from '../../../contexts/words';
import { space } from '../../../theme/scales';
import { LookMiniature } from './LookMiniature';
import { runAndOfferUndo } from './offerUndo';
import { useDraftSession } from '../sessionContext';

export const LookChoices = memo(function LookChoices(): ReactNode {
  const { t } = useWords();
  const session = useDraftSession();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('editor.looks.name')}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {(Object.keys(photoLooks) as PhotoLook[]).map((look) => (
        <Chip
          key={look}
          label={t(`editor.looks.${look}`)}
          leading={<LookMiniature look={look} />}
          onPress={() =>
            void runAndOfferUndo(session, { type: 'applyLook', look }, t('editor.photo.restyled'))
          }
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.gutter, marginTop: space.sm, marginBottom: -space.sm },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
