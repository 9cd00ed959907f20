import type { Group } from '@porchlight/common/contracts/groups';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/Caption';
import { Row } from '../../components/Row';
import { radius, space } from '../../theme/scales';
import { ProfileList } from './ProfileList';
import { useProfileChoices } from './useProfileChoices';

export function GroupProfiles({ group }: { group: Group }): ReactNode {
  const [choices, editor] = useProfileChoices(group.id);
  return (
    <View role="group" aria-label={group.name} style={styles.section}>
      <Row>
        <View style={[styles.dot, { backgroundColor: group.colour }]} />
        <Caption numberOfLines={1} style={styles.name}>
          {group.name}
        </Caption>
      </Row>
      <ProfileList groupId={group.id} choices={choices} />
      {editor}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, paddingTop: space.gutter },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  name: { flexShrink: 1 },
});
