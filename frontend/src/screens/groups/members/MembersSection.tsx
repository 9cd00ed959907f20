import type { Group } from '@porchlight/common/contracts/groups';
import type { Member } from '@porchlight/common/contracts/members';
import Crown from 'lucide-react-native/icons/crown';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { List } from '../../../components/List';
import { Loaded } from '../../../components/Loaded';
import type { MenuItem } from '../../../components/MenuSheet';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { Caption, Text } from '../../../components/Text';
import { useSession } from '../../../contexts/session';
import { ProfileAvatar } from '../../../features/account/ProfileAvatar';
import { useSafetyMenu } from '../../../features/safety/useSafetyMenu';
import { useMembers } from '../../../services/groups';
import { useBlockedPeople } from '../../../services/safety';
import { space } from '../../../theme/scales';
import { useDates } from '../../../utils/dates';
import { GroupSettings } from './GroupSettings';
import { InviteCard } from './InviteCard';
import { MemberSheet } from './MemberSheet';

interface Props {
  member: Member;
  isMe: boolean;
  isBlocked: boolean;
  onManage(member: Member): void;
}

function MemberRow({ member, isMe, isBlocked, onManage }: Props): ReactNode {
  const { t } = useTranslation();
  const joined = t('groups.members.joined', { date: useDates().date(member.joinedAt) });
  const name = member.profile.nickname;
  return (
    <Row gap={12} style={styles.row}>
      <ProfileAvatar author={member.profile} size={40} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        {isBlocked ? (
          <Text variant="meta" tone="danger">
            {t('safety.block.tag')}
          </Text>
        ) : (
          <Text variant="meta">{isMe ? t('general.you') : joined}</Text>
        )}
      </View>
      {member.role === 'owner' && <Tag icon={Crown} label={t('groups.members.owner')} />}
      {!isMe && (
        <IconButton
          icon={EllipsisVertical}
          size={20}
          tone="muted"
          label={t('groups.members.optionsFor', { name })}
          onPress={() => onManage(member)}
          style={styles.options}
        />
      )}
    </Row>
  );
}

export function MembersSection({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const query = useMembers(group.id);
  const [managed, setManaged] = useState<{ member: Member; open: boolean }>();
  const manage = (member: Member): void => setManaged({ member, open: true });
  const blocked = useBlockedPeople().data;
  const isBlocked = (member: Member): boolean => !!blocked?.some((person) => person.userId === member.userId);
  const { itemsFor, reportSheet } = useSafetyMenu();
  const safetyItemsOf = (member: Member): MenuItem[] =>
    itemsFor({
      kind: 'profile',
      id: member.profile.id,
      author: member.profile,
      isAuthorBlocked: isBlocked(member),
    });
  const drawMember = ({ item }: { item: Member }): ReactElement => (
    <MemberRow member={item} isMe={item.userId === userId} isBlocked={isBlocked(item)} onManage={manage} />
  );
  return (
    <>
      <Loaded query={query} skeleton={[164, 48, 48, 48]}>
        {(members) => (
          <List
            data={members}
            keyExtractor={(member) => member.userId}
            renderItem={drawMember}
            ListHeaderComponent={
              <View style={styles.head}>
                <InviteCard group={group} />
                <Caption>{t('general.sections.members')}</Caption>
              </View>
            }
            ListFooterComponent={
              <GroupSettings group={group} others={members.filter((member) => member.userId !== userId)} />
            }
          />
        )}
      </Loaded>
      {managed && (
        <MemberSheet
          groupId={group.id}
          {...managed}
          isOwner={group.role === 'owner'}
          items={safetyItemsOf(managed.member)}
          onClose={() => setManaged({ ...managed, open: false })}
          onGone={() => setManaged(undefined)}
        />
      )}
      {reportSheet}
    </>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.gutter, paddingTop: space.sm, paddingBottom: space.xs },
  row: { minHeight: 56, paddingVertical: space.xs },
  words: { flex: 1 },
  options: { marginRight: -12 },
});
