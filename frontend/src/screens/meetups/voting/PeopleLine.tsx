import type { Member } from '@porchlight/common/contracts/members';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { ProfileAvatar } from '../../../features/people/ProfileAvatar';

export function PeopleLine({ people }: { people: Member[] }): ReactNode {
  return (
    <Row wrap gap={12} style={styles.line}>
      {people.map(({ userId, profile }) => (
        <Row key={userId} gap={6} style={styles.shrinks}>
          <ProfileAvatar author={profile} size={24} />
          <Text kind="meta" tone="text" numberOfLines={1} style={styles.shrinks}>
            {profile.nickname}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { flexShrink: 1, rowGap: 6 }, shrinks: { flexShrink: 1 } });
