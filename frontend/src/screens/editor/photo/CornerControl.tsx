import { limits } from '@porchlight/common/limits';
import Square from 'lucide-react-native/icons/square';
import Squircle from 'lucide-react-native/icons/squircle';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Slider } from '../../../components/Slider';
import { Text } from '../../../components/Text';
import { useWords } from '../../../contexts/words';
import type { ChosenPhoto } from '../../../device/editor';
import { space } from '../../../theme/scales';
import { useDraftSession } from '../sessionContext';

/** A drag only redraws the one photo. The post changes when the finger lifts, as one undo step. */
export function CornerControl({ photo }: { photo: ChosenPhoto }): ReactNode {
  const { t } = useWords();
  const { send } = useDraftSession();
  const [trial, setTrial] = useState<{ of: ChosenPhoto; radius: number }>();
  const trying = trial?.of === photo;
  const shown = trying ? trial.radius : photo.cornerRadius;
  const { mediaId } = photo;

  function tryOut(radius: number): void {
    setTrial({ of: photo, radius });
    send({ type: 'tryCorners', mediaId, radius });
  }

  function settle(radius: number): void {
    setTrial({ of: photo, radius });
    send({ type: 'stylePhoto', mediaId, style: { cornerRadius: radius, themeCorners: false } });
  }

  return (
    <View>
      <Row aria-hidden style={styles.head}>
        <Text kind="caption" style={styles.wide}>
          {t('editor.photo.corners')}
        </Text>
        {photo.themeCorners && !trying && <Text kind="meta">{t('editor.photo.fromTheme')}</Text>}
        <Text kind="strong">{shown}</Text>
      </Row>
      <Row gap={space.xs} style={styles.ends}>
        <IconButton
          glyph={Square}
          size={20}
          tone="muted"
          label={t('editor.photo.square')}
          onPress={() => settle(0)}
        />
        <Slider
          label={t('editor.photo.corners')}
          value={shown}
          max={limits.maxCornerRadius}
          onSlide={tryOut}
          onChange={settle}
          style={styles.wide}
        />
        <IconButton
          glyph={Squircle}
          size={20}
          tone="muted"
          label={t('editor.photo.round')}
          onPress={() => settle(limits.maxCornerRadius)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { marginTop: space.md },
  wide: { flex: 1 },
  // The icons line up with the sheet's gutter, and their targets reach past it.
  ends: { marginHorizontal: -12 },
});
