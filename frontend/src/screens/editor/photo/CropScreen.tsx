import { bodyLimits, type PhotoAttrs, type PhotoCrop } from '@porchlight/common/contracts/postBody';
import { fitCrop, photoSpaceOf, placeRow, turnedOnce } from '@porchlight/common/rules/photoLayout';
import { blocksOf, changePhotos, rowAround } from '@porchlight/common/rules/photoRows';
import { StatusBar } from 'expo-status-bar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Overlay } from '../../../components/Overlay';
import { Row } from '../../../components/Row';
import { Slider } from '../../../components/Slider';
import { Text } from '../../../components/Text';
import { PaletteProvider } from '../../../contexts/palette';
import type { ChosenPhoto } from '../../../device/editor';
import { darkPalette } from '../../../theme/palettes';
import { COLUMN_WIDTH, space } from '../../../theme/scales';
import { useColumnWidth } from '../../../utils/layout';
import { useDraftSession } from '../sessionContext';
import { CropStage } from './CropStage';
import { ShapeChoices } from './ShapeChoices';

const STEPS_PER_ZOOM = 20;
/** As a share of the picture. */
const NUDGE = 0.05;

const nudges = [
  { side: 'left', icon: ChevronLeft, x: -NUDGE, y: 0 },
  { side: 'up', icon: ChevronUp, x: 0, y: -NUDGE },
  { side: 'down', icon: ChevronDown, x: 0, y: NUDGE },
  { side: 'right', icon: ChevronRight, x: NUDGE, y: 0 },
] as const;

const rounded = (share: number): number => Number(share.toFixed(4));

/** Pan, zoom, turn and shape. The post changes on Done, as one undo step. */
export function CropScreen({ photo: chosen, onClose }: { photo: ChosenPhoto; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { send } = useDraftSession();
  const insets = useSafeAreaInsets();
  const room = photoSpaceOf(useColumnWidth(), useWindowDimensions().height);
  const [changes, setChanges] = useState<Pick<PhotoAttrs, 'crop' | 'turn' | 'shape'>>({});
  const { mediaId } = chosen;

  const blocks = changePhotos(blocksOf([{ type: 'photos', photos: chosen.rowPhotos }]), [mediaId], changes);
  const placed = placeRow(rowAround(blocks, mediaId), room).photos.find(
    (each) => each.photo.mediaId === mediaId,
  );
  if (!placed) return null;
  const { photo, box } = placed;

  const adjust = (change: (crop: PhotoCrop) => PhotoCrop): void =>
    setChanges((last) => {
      const picture = { ...chosen, ...last };
      const { x, y, zoom } = fitCrop({ ...picture, crop: change(fitCrop(picture, box).crop) }, box).crop;
      return { ...last, crop: { x: rounded(x), y: rounded(y), zoom: rounded(zoom) } };
    });

  const zoomTo = (step: number): void => adjust((crop) => ({ ...crop, zoom: 1 + step / STEPS_PER_ZOOM }));

  function finish(): void {
    send({ type: 'changePhotos', mediaIds: [mediaId], changes });
    onClose();
  }

  return (
    <Overlay label={t('editor.crop.name')} onRequestClose={onClose}>
      <PaletteProvider value={darkPalette}>
        <View style={[styles.ground, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <StatusBar style="light" />
          <Header title={t('editor.crop.name')} closes onBack={onClose}>
            <Button compact label={t('general.done')} onPress={finish} style={styles.done} />
          </Header>
          <CropStage photo={photo} box={box} onAdjust={adjust} />
          <ScrollView style={styles.foot} contentContainerStyle={styles.controls}>
            <Text variant="meta" centred>
              {t('editor.crop.hint')}
            </Text>
            <Row>
              <Icon icon={ZoomOut} size={20} tone="muted" />
              <Slider
                label={t('editor.crop.zoom')}
                value={Math.round(((photo.crop?.zoom ?? 1) - 1) * STEPS_PER_ZOOM)}
                max={(bodyLimits.zoom - 1) * STEPS_PER_ZOOM}
                onSlide={zoomTo}
                onChange={zoomTo}
                style={styles.zoom}
              />
              <Icon icon={ZoomIn} size={20} tone="muted" />
            </Row>
            <ShapeChoices
              value={photo.shape ?? 'original'}
              onChange={(shape) => setChanges({ ...changes, shape })}
            />
            <Row wrap spread gap={0} style={styles.buttons}>
              <IconButton
                icon={RotateCw}
                label={t('editor.photo.turn')}
                onPress={() => setChanges({ ...changes, ...turnedOnce(photo) })}
              />
              <Row gap={0}>
                {nudges.map(({ side, icon, x, y }) => (
                  <IconButton
                    key={side}
                    icon={icon}
                    tone="muted"
                    label={t(`editor.crop.${side}`)}
                    onPress={() => adjust((crop) => ({ ...crop, x: crop.x + x, y: crop.y + y }))}
                  />
                ))}
              </Row>
              <Button
                compact
                variant="plain"
                label={t('editor.crop.reset')}
                onPress={() => setChanges({ crop: null, turn: null, shape: null })}
              />
            </Row>
          </ScrollView>
        </View>
      </PaletteProvider>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: darkPalette.ground },
  done: { marginRight: 10 },
  foot: { flexGrow: 0, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  controls: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: 12, paddingBottom: space.sm },
  zoom: { flex: 1 },
  buttons: { marginHorizontal: -12 },
});
