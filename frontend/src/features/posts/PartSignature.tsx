import type { Author } from '@porchlight/common/contracts/author';
import { postSpacing, postType } from '@porchlight/common/rules/postType';
import { titleTypeOf } from '@porchlight/common/themes/decor';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { usePalette } from '../../contexts/palette';
import { heavy, space } from '../../theme/scales';
import { ProfileAvatar } from '../account/ProfileAvatar';
import { usePostTheme } from '../themes/PostTheme';

function Rule(): ReactNode {
  const { frame } = usePostTheme().decor;
  const dashes = frame === 'taped' || frame === 'stitched' ? '6 4' : undefined;
  return (
    <View aria-hidden style={styles.rule}>
      <Svg width="100%" height={2}>
        <Line
          x1={0}
          y1={1}
          x2="100%"
          y2={1}
          stroke={usePalette().accent}
          strokeOpacity={0.5}
          strokeDasharray={dashes}
        />
      </Svg>
    </View>
  );
}

interface Props {
  author: Author | null;
  label: string;
  /** An action, at the far end. */
  children?: ReactNode;
}

/** Opens a friend's part, in the post's theme. */
export function PartSignature({ author, label, children }: Props): ReactNode {
  const { look, faces } = usePostTheme();
  return (
    <Row style={styles.signature}>
      <Rule />
      <ProfileAvatar author={author} size={32} />
      <Text
        role="heading"
        aria-level={2}
        tone="accent"
        style={[styles.label, titleTypeOf(look, postType.subheading), { fontFamily: faces.title }]}
      >
        {label}
      </Text>
      <Rule />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  signature: { paddingTop: space.md, paddingBottom: postSpacing.block },
  rule: { flex: 1, minWidth: space.sm },
  label: { ...heavy, flexShrink: 1, paddingRight: 2 },
});
