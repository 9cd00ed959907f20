import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from '../contexts/palette';
import { space } from '../theme/scales';

/** Stays in view below what scrolls. */
export function Footer({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[useStyles().footer, style]} />;
}

const useStyles = themedStyles((palette) => ({
  footer: {
    paddingHorizontal: space.gutter,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
}));
