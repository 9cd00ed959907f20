import { photoAttrs, photosOf } from '@porchlight/common/contracts/postBody';
import type { PhotoChanges } from '@porchlight/common/rules/photoRows';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Merge from 'lucide-react-native/icons/merge';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { TextField } from '../../../components/TextField';
import type { ChosenPhoto } from '../../../device/editor';
import { noFocusRing, space } from '../../../theme/scales';
import { describeFieldError } from '../../../utils/errors';
import { useKeyboardShown } from '../../../utils/layout';
import { useDraftSession, useEditing, useOnceSheetIsUp } from '../sessionContext';
import { CornerControl } from './CornerControl';
import { LayoutChoices } from './LayoutChoices';
import { runAndOfferUndo } from './offerUndo';
import { ShapeChoices } from './ShapeChoices';
import { SizeControl } from './SizeControl';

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

/** What concerns the photo's place among the others. */
function PlaceControls({ photo }: { photo: ChosenPhoto }): ReactNode {
  const { t } = useTranslation();
  const session = useDraftSession();
  const { mediaId, joinableId: besideId } = photo;
  const move = (step: -1 | 1): void => session.send({ type: 'stepPhoto', mediaId, step });
  return (
    <Row wrap style={styles.places}>
      <Chip
        label={t(photo.cover ? 'editor.photo.cover' : 'editor.photo.useAsCover')}
        chosen={photo.cover || undefined}
        onPress={() =>
          session.send(
            photo.cover
              ? { type: 'changePhotos', mediaIds: [mediaId], changes: { cover: false } }
              : { type: 'makeCover', mediaId },
          )
        }
      />
      <Chip
        label={t('editor.photo.applyToAll')}
        onPress={() =>
          void runAndOfferUndo(session, { type: 'applyToAll', mediaId }, t('editor.photo.restyled'))
        }
      />
      <Row gap={0} style={styles.moves}>
        <IconButton
          icon={Merge}
          size={20}
          label={t('editor.photo.joinRow')}
          disabled={!besideId}
          onPress={() => besideId && session.send({ type: 'joinRow', mediaId, besideId, side: 'after' })}
        />
        <IconButton
          icon={ArrowUp}
          size={20}
          label={t('editor.photo.moveUp')}
          disabled={!photo.canMoveUp}
          onPress={() => move(-1)}
        />
        <IconButton
          icon={ArrowDown}
          size={20}
          label={t('editor.photo.moveDown')}
          disabled={!photo.canMoveDown}
          onPress={() => move(1)}
        />
      </Row>
    </Row>
  );
}

export function PhotoControls({ photo }: { photo: ChosenPhoto }): ReactNode {
  const { t } = useTranslation();
  const session = useDraftSession();
  const [captioning, setCaptioning] = useState(false);
  // Above the caption's keyboard there is room only for the caption and its photo.
  const roomy = !useKeyboardShown() || !captioning;
  const { mediaId, byKey } = photo;
  const hasOthers = useEditing(({ draft }) => photosOf(draft.body).length > 1);
  const change = (changes: PhotoChanges): void =>
    session.send({ type: 'changePhotos', mediaIds: [mediaId], changes });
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
          <SizeControl photo={photo} onChange={change} />
          <CornerControl photo={photo} />
          <ShapeChoices value={photo.shape ?? 'original'} onChange={(shape) => change({ shape })} />
        </>
      )}
      <CaptionField key={mediaId} photo={photo} onFocus={() => setCaptioning(true)} />
      {roomy && <PlaceControls photo={photo} />}
      {roomy && hasOthers && (
        <LayoutChoices
          onChoose={(layout) =>
            void runAndOfferUndo(session, { type: 'applyLayout', layout }, t('editor.layouts.applied'))
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { ...noFocusRing },
  places: { rowGap: 0, marginTop: -space.sm, marginBottom: space.xs },
  moves: { marginLeft: 'auto', marginRight: -12 },
});
