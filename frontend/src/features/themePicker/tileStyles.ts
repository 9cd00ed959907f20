import { themedStyles } from '../../contexts/palette';
import { radius } from '../../theme/scales';

export const useTileStyles = themedStyles((palette) => ({
  tile: { width: '33.33%', paddingHorizontal: 1, borderRadius: radius.lg },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.lg, borderColor: 'transparent' },
  chosenRing: { borderColor: palette.accent },
  picture: {
    height: 100,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: palette.hairline,
    overflow: 'hidden',
  },
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: palette.accent,
    backgroundColor: palette.accentWash,
  },
  tick: {
    position: 'absolute',
    top: -5,
    right: -5,
    padding: 3,
    borderWidth: 2,
    borderColor: palette.ground,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
  name: { fontSize: 13, lineHeight: 18, paddingHorizontal: 2 },
}));
