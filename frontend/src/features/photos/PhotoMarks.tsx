import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { themedStyles } from '../../contexts/palette';
import { overPhoto } from '../../theme/palettes';
import { radius } from '../../theme/scales';

const INSET = 6;

/** A word or two in a photo's lower corner. */
export function PhotoTag({ text, inset = INSET }: { text: string; inset?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.foot, { left: inset, bottom: inset }]}>
      <Text variant="tag" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.tag}>
        {text}
      </Text>
    </View>
  );
}

interface Props {
  selected: boolean;
  /** The photo's own, for the ring to follow. */
  corners: ViewStyle;
  inset?: number;
}

/** An empty disc on a photo that can be selected, and a tick and a ring on one that is. */
export function SelectionMark({ selected, corners, inset = INSET }: Props): ReactNode {
  const styles = useStyles();
  return (
    <>
      {selected && <View style={[StyleSheet.absoluteFill, styles.ring, corners]} />}
      <View style={[styles.disc, selected && styles.ticked, { top: inset, right: inset }]}>
        {selected && <Icon icon={Check} size={15} tone="onAccent" />}
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  foot: { position: 'absolute', right: INSET, alignItems: 'flex-start' },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radius.md,
    overflow: 'hidden',
    color: overPhoto.ink,
    backgroundColor: overPhoto.shade,
  },
  ring: { borderWidth: 3, borderColor: palette.accent },
  disc: {
    position: 'absolute',
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: overPhoto.ink,
    backgroundColor: '#00000040',
  },
  ticked: { backgroundColor: palette.accent },
}));
