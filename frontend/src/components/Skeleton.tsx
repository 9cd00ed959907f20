import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../contexts/palette';
import { radius, space } from '../theme/scales';

/** Grey blocks of these heights, where content is about to be. */
export function Skeleton({ heights = [96, 96, 96] }: { heights?: number[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('general.loading')} style={styles.stack}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height, opacity: 1 - (0.6 * index) / heights.length }]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stack: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 12,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    overflow: 'hidden',
  },
  block: { borderRadius: radius.md, backgroundColor: palette.fill },
}));
