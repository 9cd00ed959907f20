import { themedStyles } from '../../contexts/palette';
import { overPhoto } from '../../theme/palettes';
import { radius, space } from '../../theme/scales';

const INSET = 6;
const DISC = 24;

export const useTileStyles = themedStyles((palette) => ({
  tile: { borderRadius: radius.sm, backgroundColor: palette.fill, overflow: 'hidden' },
  top: { position: 'absolute', top: INSET, left: INSET, right: INSET },
  bottom: { position: 'absolute', bottom: INSET, left: INSET, right: 3 },
  progress: {
    position: 'absolute',
    bottom: INSET,
    left: INSET,
    right: INSET,
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: overPhoto.shade,
  },
  unsent: { opacity: 0.6 },
  pill: {
    minHeight: DISC,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingHorizontal: 7,
    borderRadius: radius.md,
    backgroundColor: overPhoto.shade,
  },
  pillText: { color: overPhoto.ink, flexShrink: 1 },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: overPhoto.shade,
  },
  tick: { marginLeft: 'auto', borderWidth: 2, borderColor: overPhoto.ink, backgroundColor: '#00000040' },
  ticked: { backgroundColor: palette.accent },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.sm,
    borderWidth: 3,
    borderColor: palette.accent,
  },
  veil: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    paddingTop: space.md,
    backgroundColor: overPhoto.shade,
  },
  corner: { position: 'absolute', top: 0, right: 0, paddingTop: INSET, paddingRight: INSET, padding: 14 },
}));
