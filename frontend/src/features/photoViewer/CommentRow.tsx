import type { PhotoComment } from '@porchlight/common/contracts/comments';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { LinkedText } from '../../components/LinkedText';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useWords } from '../../contexts/words';
import { space } from '../../theme/scales';
import { nameOf } from '../../utils/nameOf';
import { ProfileAvatar } from '../people/ProfileAvatar';

interface Props extends Pick<PhotoComment, 'author' | 'text'> {
  /** When it was written, or that it is on its way. */
  note: string;
  onDelete?(): void;
}

export function CommentRow({ author, text, note, onDelete }: Props): ReactNode {
  const { t } = useWords();
  return (
    <View role="listitem" style={styles.row}>
      <ProfileAvatar author={author} size={32} style={styles.face} />
      <View style={styles.words}>
        <Row>
          <Text kind="label" numberOfLines={1} style={styles.name}>
            {nameOf(author)}
          </Text>
          <Text kind="meta" style={styles.note}>
            {note}
          </Text>
        </Row>
        <LinkedText selectable text={text} />
      </View>
      {onDelete && (
        <IconButton
          glyph={Trash}
          label={t('blog.thread.delete')}
          size={18}
          tone="muted"
          onPress={() => onDelete()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: space.gutter, paddingRight: 10, paddingVertical: 6 },
  face: { marginTop: space.xs },
  words: { flex: 1, paddingHorizontal: 10 },
  name: { flexShrink: 1 },
  note: { flexShrink: 0 },
});
