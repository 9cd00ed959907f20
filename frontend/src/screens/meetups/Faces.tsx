import type { Member } from '@porchlight/common/contracts/members';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { themedStyles } from '../../contexts/palette';
import { ProfileAvatar } from '../../features/account/ProfileAvatar';

const MAX_FACES = 4;
const OVERLAP = 6;

/** The first few of some members, overlapping. The words beside it give their number. */
export function Faces({ members, size }: { members: Member[]; size: 24 | 32 }): ReactNode {
  const styles = useStyles();
  if (members.length === 0) return null;
  return (
    <Row gap={0} style={styles.row}>
      {members.slice(0, MAX_FACES).map(({ userId, profile }) => (
        <ProfileAvatar key={userId} author={profile} size={size} style={styles.face} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { paddingLeft: OVERLAP - 1 },
  face: { marginLeft: -OVERLAP, borderWidth: 1.5, borderColor: palette.ground },
}));
