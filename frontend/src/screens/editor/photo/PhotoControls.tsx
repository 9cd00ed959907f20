import { photoSizes } from '@porchlight/common/contracts/postBody';
import Check from 'lucide-react-native/icons/check';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Segmented } from '../../../components/Segmented';
import { Text } from '../../../components/Text';
import { useWords } from '../../../contexts/words';
import type { ChosenPhoto } from '../../../device/editor';
import { noFocusRing, space } from '../../../theme/scales';
import { CaptionField } from './CaptionField';
import { CornerControl } from './CornerControl';
import { LookChoices } from './LookChoices';
import { runAndOfferUndo } from './offerUndo';
import { useDraftSession } from '../sessionContext';
import { useKeyboardShown } from '../../../utils/keyboard';
import { useOnceSheetIsUp } from '../useOnceSheetIsUp';

export function PhotoControls({ photo }: { photo: ChosenPhoto }): ReactNode {
  const { t } = useWords();
  const session = useDraftSession();
  const [captioning, setCaptioning] = useState(false);
  // Above the caption's keyboard there is room only for the caption and its photo.
  const roomy = !useKeyboardShown() || !captioning;
  const { mediaId, byKey } = photo;
  const controls = useRef<View>(null);
  useOnceSheetIsUp(() => byKey && controls.current?.focus(), mediaId);
  return (
    <View
      ref={controls}
      tabIndex={-1}
      role="group"
      aria-label={photo.caption || t('editor.photo.name')}
      style={styles.controls}
    >
      {roomy && (
        <>
          <Text kind="caption" aria-hidden style={styles.caption}>
            {t('editor.photo.size')}
          </Text>
          <Segmented
            as="radio"
            label={t('editor.photo.size')}
            options={photoSizes.map((value) => ({ value, label: t(`editor.photo.${value}`) }))}
            value={photo.size}
            onChange={(size) => session.send({ type: 'stylePhoto', mediaId, style: { size } })}
          />
          <CornerControl photo={photo} />
        </>
      )}
      <CaptionField key={mediaId} photo={photo} onFocus={() => setCaptioning(true)} />
      {roomy && (
        <>
          <Row style={styles.buttons}>
            <Button
              look="quiet"
              glyph={photo.cover ? Check : undefined}
              label={t(photo.cover ? 'editor.photo.cover' : 'editor.photo.useAsCover')}
              disabled={photo.cover}
              onPress={() => session.send({ type: 'makeCover', mediaId })}
              style={styles.button}
            />
            <Button
              look="quiet"
              label={t('editor.photo.applyToAll')}
              onPress={() =>
                void runAndOfferUndo(session, { type: 'applyToAll', mediaId }, t('editor.photo.restyled'))
              }
              style={styles.button}
            />
          </Row>
          <LookChoices />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { ...noFocusRing },
  caption: { marginBottom: space.sm },
  buttons: { alignItems: 'stretch' },
  button: { flex: 1, paddingHorizontal: space.sm },
});
