import { photoAttrs, photoSizes } from '@porchlight/common/contracts/postBody';
import Check from 'lucide-react-native/icons/check';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Segmented } from '../../../components/Segmented';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import type { ChosenPhoto } from '../../../device/editor';
import { noFocusRing, space } from '../../../theme/scales';
import { describeFieldError } from '../../../utils/errors';
import { useKeyboardShown } from '../../../utils/layout';
import { useDraftSession, useOnceSheetIsUp } from '../sessionContext';
import { CornerControl } from './CornerControl';
import { LayoutChoices } from './LayoutChoices';
import { runAndOfferUndo } from './offerUndo';

interface Props {
  photo: ChosenPhoto;
  onFocus(): void;
}

function CaptionField({ photo, onFocus }: Props): ReactNode {
  const { t } = useTranslation();
  const { send } = useDraftSession();
  // A phone's page answers a moment late, which would upset typing, so the field leads while it has the focus.
  const [typed, setTyped] = useState<string>();
  const value = typed ?? photo.caption ?? '';
  const error = photoAttrs.shape.caption.safeParse(value).error?.issues[0]?.message;
  return (
    <TextField
      label={t(value ? 'editor.photo.caption' : 'editor.photo.addCaption')}
      aria-label={t('editor.photo.caption')}
      value={value}
      error={error && describeFieldError(error, t)}
      enterKeyHint="done"
      onChangeText={(caption) => {
        setTyped(caption);
        send({ type: 'captionPhoto', mediaId: photo.mediaId, caption });
      }}
      onFocus={onFocus}
      onBlur={() => setTyped(undefined)}
    />
  );
}

export function PhotoControls({ photo }: { photo: ChosenPhoto }): ReactNode {
  const { t } = useTranslation();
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
          <Text variant="caption" aria-hidden style={styles.caption}>
            {t('editor.photo.size')}
          </Text>
          <Segmented
            as="radio"
            label={t('editor.photo.size')}
            options={photoSizes.map((value) => ({ value, label: t(`editor.photo.${value}`) }))}
            value={photo.size}
            onChange={(size) =>
              session.send({ type: 'changePhotos', mediaIds: [mediaId], changes: { size } })
            }
          />
          <CornerControl photo={photo} />
        </>
      )}
      <CaptionField key={mediaId} photo={photo} onFocus={() => setCaptioning(true)} />
      {roomy && (
        <>
          <Row style={styles.buttons}>
            <Button
              variant="quiet"
              icon={photo.cover ? Check : undefined}
              label={t(photo.cover ? 'editor.photo.cover' : 'editor.photo.useAsCover')}
              disabled={photo.cover}
              onPress={() => session.send({ type: 'makeCover', mediaId })}
              style={styles.button}
            />
            <Button
              variant="quiet"
              label={t('editor.photo.applyToAll')}
              onPress={() =>
                void runAndOfferUndo(session, { type: 'applyToAll', mediaId }, t('editor.photo.restyled'))
              }
              style={styles.button}
            />
          </Row>
          <LayoutChoices
            onChoose={(layout) =>
              void runAndOfferUndo(session, { type: 'applyLayout', layout }, t('editor.layouts.applied'))
            }
          />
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
