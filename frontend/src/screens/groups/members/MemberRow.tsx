import type { Member } from '@porchlight/common/contracts/members';
import Crown from 'lucide-react-native/icons/crown';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useWords } from '../../../contexts/words';
import { ProfileAvatar } from '../../../features/people/ProfileAvatar';
import { useDates } from '../../../utils/dates';

interface Props {
  member: Member;
  isMe: boolean;
  /** Given only to the owner. */
  onManage?(member: Member): void;
}

export const MemberRow = memo(function MemberRow({ member, isMe, onManage }: Props): ReactNode {
  const { t } = useWords();
  const joined = t('groups.members.joined', { date: useDates().date(member.joinedAt) });
  const name = member.profile.nickname;
  return (
    <Row gap={12} style={styles.row}>
      <ProfileAvatar author={member.profile} size={40} />
      <View style={styles.words}>
        <Text kind="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text kind="meta">{isMe ? t('general.you') : joined}</Text>
      </View>
      {member.role === 'owner' && <Tag glyph={Crown} label={t('groups.members.owner')} />}
      {onManage && !isMe && (
        <IconButton
          glyph={EllipsisVertical}
          size={20}
          tone="muted"
          label={t('groups.members.optionsFor', { name })}
          onPress={() => onManage(member)}
          style={styles.options}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 56 },
  words: { flex: 1 },
  options: { marginRight: -12 },
});
