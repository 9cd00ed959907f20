import type { Group } from '@porchlight/common/contracts/groups';
import type { Member } from '@porchlight/common/contracts/members';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../components/Caption';
import { List } from '../../../components/List';
import { Loaded } from '../../../components/Loaded';
import { useSession } from '../../../contexts/session';
import { useWords } from '../../../contexts/words';
import { useMembers } from '../../../services/members';
import { space } from '../../../theme/scales';
import { GroupSettings } from './GroupSettings';
import { InviteCard } from './InviteCard';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';

export function MembersSection({ group }: { group: Group }): ReactNode {
  const { t } = useWords();
  const { userId } = useSession();
  const query = useMembers(group.id);
  const [managed, setManaged] = useState<{ member: Member; open: boolean }>();
  const manage = useCallback((member: Member) => setManaged({ member, open: true }), []);
  const onManage = group.role === 'owner' ? manage : undefined;
  const drawMember = useCallback(
    ({ item }: { item: Member }): ReactElement => (
      <MemberRow member={item} isMe={item.userId === userId} onManage={onManage} />
    ),
    [userId, onManage],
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
          onClose={() => setManaged({ ...managed, open: false })}
          onGone={() => setManaged(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.gutter, paddingTop: space.sm, paddingBottom: space.xs },
});
