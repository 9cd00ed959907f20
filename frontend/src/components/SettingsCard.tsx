import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../contexts/palette';
import { radius, space } from '../theme/scales';
import { Caption, Text } from './Text';

interface Props {
  caption?: string;
  footnote?: string;
  children: ReactNode;
}

export function SettingsCard({ caption, footnote, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {caption !== undefined && <Caption>{caption}</Caption>}
      <View style={styles.card}>
        {Children.map(children, (row) => row && <View style={styles.row}>{row}</View>)}
      </View>
      {footnote !== undefined && <Text variant="meta">{footnote}</Text>}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  section: { gap: space.sm },
  card: { borderRadius: radius.md, backgroundColor: palette.fill, overflow: 'hidden' },
  // The first row's line falls outside the card.
  row: { marginTop: -1, borderTopWidth: 1, borderColor: palette.hairline },
}));
