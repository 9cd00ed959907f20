import type { PhotoComment } from '@porchlight/common/contracts/comments';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { confirm, showError } from '../../components/feedback';
import { IconButton } from '../../components/IconButton';
import { LinkedText } from '../../components/LinkedText';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/session';
import { useDeleteComment } from '../../services/comments';
import { useGroup } from '../../services/groups';
import { space } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import { useNow } from '../../utils/serverClock';
import { nameOf } from '../../utils/text';
import { ProfileAvatar } from '../account/ProfileAvatar';
import { ContentMenu } from '../safety/ContentMenu';
import type { Outbound } from './useSending';

interface Props extends Pick<ViewProps, 'role' | 'style'> {
  groupId: string;
  /** A stored one, or mine on its way. */
  comment: PhotoComment | Outbound;
  thumbnail?: ReactNode;
}

export function CommentRow({ groupId, comment, thumbnail, role, style }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const now = useNow();
  const { userId } = useSession();
  const { data: group } = useGroup(groupId);
  const deletion = useDeleteComment(groupId);
  const stored = 'createdAt' in comment ? comment : undefined;
  const author = stored ? stored.author : (group?.activeProfile ?? null);
  const name = nameOf(author, t);

  async function remove(unwanted: PhotoComment): Promise<void> {
    const question = { title: t('blog.thread.deleteTitle'), quote: unwanted.text };
    if (!(await confirm({ ...question, action: t('general.delete'), danger: true }))) return;
    await deletion.mutateAsync(unwanted).catch(showError);
  }

  return (
    <View role={role} style={[styles.row, style]}>
      <ProfileAvatar author={author} size={32} style={styles.face} />
      <View style={styles.words}>
        <Row wrap style={styles.byline}>
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="meta" style={styles.name}>
            {stored ? dates.ago(stored.createdAt, now) : t('blog.thread.sending')}
          </Text>
        </Row>
        <LinkedText selectable text={comment.text} />
      </View>
      {thumbnail}
      {stored && (
        <View style={styles.action}>
          {author?.userId === userId ? (
            <IconButton
              icon={Trash}
              label={t('blog.thread.delete')}
              size={18}
              tone="muted"
              onPress={() => void remove(stored)}
            />
          ) : (
            <ContentMenu
              subject={{ kind: 'comment', id: stored.id, author, quote: stored.text }}
              label={t('safety.commentOptions', { name })}
              title={name}
              size={18}
              tone="muted"
              items={[
                group?.role === 'owner' && {
                  label: t('blog.thread.delete'),
                  icon: Trash,
                  danger: true,
                  onPress: () => void remove(stored),
                },
              ]}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: 6 },
  face: { marginTop: space.xs },
  words: { flex: 1, paddingHorizontal: 10 },
  byline: { rowGap: 0 },
  name: { flexShrink: 1 },
  action: { marginRight: -10 },
});
