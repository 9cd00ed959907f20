import { limits } from '@porchlight/common/limits';
import { withRadius } from '@porchlight/common/rules/photoRows';
import Square from 'lucide-react-native/icons/square';
import Squircle from 'lucide-react-native/icons/squircle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Slider } from '../../../components/Slider';
import { Text } from '../../../components/Text';
import type { ChosenPhoto } from '../../../device/editor';
import { space } from '../../../theme/scales';
import { useDraftSession } from '../sessionContext';

const ends = {
  square: { icon: Square, radius: 0 },
  round: { icon: Squircle, radius: limits.maxCornerRadius },
};

interface EndProps {
  end: keyof typeof ends;
  onSet(radius: number): void;
}

function EndButton({ end, onSet }: EndProps): ReactNode {
  const { t } = useTranslation();
  const { icon, radius } = ends[end];
  return (
    <IconButton
      icon={icon}
      size={20}
      tone="muted"
      label={t(`editor.photo.${end}`)}
      onPress={() => onSet(radius)}
    />
  );
}

/** A drag only redraws the one photo. The post changes when the finger lifts, as one undo step. */
export function CornerControl({ photo }: { photo: ChosenPhoto }): ReactNode {
  const { t } = useTranslation();
  const { send } = useDraftSession();
  const [trial, setTrial] = useState<{ of: ChosenPhoto; radius: number }>();
  const trying = trial?.of === photo;
  const shown = trying ? trial.radius : photo.cornerRadius;
  const { mediaId } = photo;

  function tryOut(radius: number): void {
    setTrial({ of: photo, radius });
    send({ type: 'tryCorners', mediaId, radius });
  }

  const settle = (radius: number): void => {
    setTrial({ of: photo, radius });
    send({ type: 'changePhotos', mediaIds: [mediaId], changes: withRadius(photo, radius) });
  };

  return (
    <View>
      <Row aria-hidden style={styles.head}>
        <Text variant="caption" style={styles.wide}>
          {t('editor.photo.corners')}
        </Text>
        {photo.themeCorners && !trying && <Text variant="meta">{t('editor.photo.fromTheme')}</Text>}
        <Text variant="strong">{shown}</Text>
      </Row>
      <Row gap={space.xs} style={styles.ends}>
        <EndButton end="square" onSet={settle} />
        <Slider
          label={t('editor.photo.corners')}
          value={shown}
          max={limits.maxCornerRadius}
          onSlide={tryOut}
          onChange={settle}
          style={styles.wide}
        />
        <EndButton end="round" onSet={settle} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { marginTop: space.sm, marginBottom: -6 },
  wide: { flex: 1 },
  // The icons line up with the sheet's gutter, and their targets reach past it.
  ends: { marginHorizontal: -12 },
});
