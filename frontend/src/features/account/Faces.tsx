import type { Author } from '@porchlight/common/contracts/author';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { themedStyles } from '../../contexts/palette';
import { ProfileAvatar } from './ProfileAvatar';

const MAX_FACES = 4;
const OVERLAP = 6;

/** The first few of some people, overlapping. The words beside it name or count them. */
export function Faces({ authors, size }: { authors: (Author | null)[]; size: 24 | 32 }): ReactNode {
  const styles = useStyles();
  if (authors.length === 0) return null;
  return (
    <Row gap={0} style={styles.row}>
      {authors.slice(0, MAX_FACES).map((author, index) => (
        <ProfileAvatar key={index} author={author} size={size} style={styles.face} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { paddingLeft: OVERLAP - 1 },
  face: { marginLeft: -OVERLAP, borderWidth: 1.5, borderColor: palette.ground },
}));
