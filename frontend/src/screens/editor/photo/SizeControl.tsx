import { photoAlignments, photoSizes } from '@porchlight/common/contracts/postBody';
import type { PhotoChanges } from '@porchlight/common/rules/photoRows';
import AlignCenter from 'lucide-react-native/icons/align-center-vertical';
import AlignEnd from 'lucide-react-native/icons/align-end-vertical';
import AlignStart from 'lucide-react-native/icons/align-start-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Segmented } from '../../../components/Segmented';
import type { ChosenPhoto } from '../../../device/editor';
import { TOUCH_SIZE } from '../../../theme/scales';
import { useDraftSession } from '../sessionContext';

const alignIcons = { left: AlignStart, centre: AlignCenter, right: AlignEnd };

interface Props {
  photo: ChosenPhoto;
  onChange(changes: PhotoChanges): void;
}

/** The one choice of place that a photo has: out of its row, to the screen's edges, or to a side. */
function Position({ photo, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { send } = useDraftSession();
  const { mediaId, edgeToEdge } = photo;
  if (photo.rowPhotos.length > 1)
    return <Chip label={t('editor.photo.leaveRow')} onPress={() => send({ type: 'leaveRow', mediaId })} />;
  if (photo.size === 'full')
    return (
      <Chip
        label={t('editor.photo.edgeToEdge')}
        chosen={!!edgeToEdge}
        onPress={() => onChange({ edgeToEdge: !edgeToEdge })}
      />
    );
  const chosen = photo.align ?? 'centre';
  return (
    <Row role="radiogroup" aria-label={t('editor.photo.position')} gap={0}>
      {photoAlignments.map((align) => (
        <IconButton
          key={align}
          role="radio"
          aria-checked={align === chosen}
          icon={alignIcons[align]}
          size={align === chosen ? 24 : 18}
          tone={align === chosen ? 'accent' : 'muted'}
          label={t(`editor.photo.${align}`)}
          onPress={() => onChange({ align })}
        />
      ))}
    </Row>
  );
}

export function SizeControl({ photo, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.row}>
      <Segmented
        as="radio"
        label={t('editor.photo.size')}
        options={photoSizes.map((value) => ({ value, label: t(`editor.photo.${value}`) }))}
        value={photo.size}
        onChange={(size) => onChange({ size })}
        style={styles.sizes}
      />
      <View style={styles.position}>
        <Position photo={photo} onChange={onChange} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, justifyContent: 'center' },
  sizes: { flexGrow: 1 },
  // As wide as its widest content, so that the sizes stay under the finger.
  position: { minWidth: 3 * TOUCH_SIZE },
});
