import type { GroupSummary } from '@porchlight/common/contracts/groups';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo, pictureProps } from '../../features/photos/Photo';
import { MemoryCard } from '../../features/posts/MemoryCard';
import { radius, space } from '../../theme/scales';
import { useColumnWidth } from '../../utils/layout';

const GAP = 2;
const STRIP_SHAPE = 3.3;
/** Of the strip's width, by how many photos it holds. */
const shares = [[1], [0.6, 0.4], [0.5, 0.25, 0.25]];

/** A group's latest post photos, across the top of its card. */
export function PhotoStrip({ photos = [] }: Partial<Pick<GroupSummary, 'photos'>>): ReactNode {
  const width = useColumnWidth() - 2 * space.gutter;
  const room = width - GAP * (photos.length - 1);
  if (!photos.length) return null;
  return (
    <View style={styles.strip}>
      {photos.map((photo, index) => (
        <Photo
          key={index}
          {...pictureProps(photo)}
          width={room * (shares[photos.length - 1]?.[index] ?? 0)}
          height={Math.round(width / STRIP_SHAPE)}
        />
      ))}
    </View>
  );
}

/** The best of my groups' memories: one with a photo if there is one. */
export function BestMemory({ groups }: { groups: GroupSummary[] }): ReactNode {
  const [best] = groups
    .flatMap(({ name, memory }) => (memory ? { name, ...memory } : []))
    .sort((a, b) => Number(!!b.post.cover) - Number(!!a.post.cover) || b.score - a.score);
  return best && <MemoryCard memory={best} groupName={best.name} style={styles.memory} />;
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: GAP,
    marginTop: -space.md,
    marginHorizontal: -space.md,
    marginBottom: 2,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
    overflow: 'hidden',
  },
  memory: { marginBottom: 12 },
});
