import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme/scales';

/** Every cover colour carries white, whatever the app's theme. */
export const COVER_INK = '#FFFFFF';

export const coverStyles = StyleSheet.create({
  cover: { gap: 10, padding: space.md, borderRadius: radius.md },
  ink: { flexShrink: 1, color: COVER_INK },
});
