import MailOpen from 'lucide-react-native/icons/mail-open';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useInvitingGroup } from '../../services/signIn';
import { radius, space } from '../../theme/scales';
import { statusOf } from '../../utils/errors';

const INK = '#FFFFFF';

/** Names the group that a link invites to. Until that is known, it only says that there is one. */
export function InviteNotice({ inviteCode }: { inviteCode: string }): ReactNode {
  const { t } = useTranslation();
  const { data: group, error } = useInvitingGroup(inviteCode);
  if ([400, 404].includes(statusOf(error)))
    return <Banner icon={TicketX} title={t('groups.join.lapsed')} text={t('errors.inviteUnknown')} />;
  if (!group) return <Banner icon={MailOpen} text={t('signIn.invited')} />;
  return (
    <Row gap={14} style={[styles.cover, { backgroundColor: group.colour }]}>
      <Icon icon={MailOpen} colour={INK} />
      <View style={styles.words}>
        <Text variant="heading" style={styles.ink}>
          {group.name}
        </Text>
        <Text variant="meta" style={styles.ink}>
          {t('signIn.invitedHere')}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  cover: { paddingHorizontal: space.md, paddingVertical: 12, borderRadius: radius.md },
  words: { flex: 1 },
  ink: { color: INK },
});
