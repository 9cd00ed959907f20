import type { Member } from '@porchlight/common/contracts/members';
import Crown from 'lucide-react-native/icons/crown';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineError } from '../../../components/Banner';
import { confirm } from '../../../components/feedback';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { Sheet } from '../../../components/Sheet';
import { Spinner } from '../../../components/Spinner';
import { useMakeOwner, useRemoveMember } from '../../../services/groups';

interface Props {
  groupId: string;
  member: Member;
  open: boolean;
  onClose(): void;
  onGone(): void;
}

/** What the owner can do about one member. */
export function MemberSheet({ groupId, member, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const writes = { makeOwner: useMakeOwner(groupId), remove: useRemoveMember(groupId) };
  const name = member.profile.nickname;

  async function act(action: keyof typeof writes): Promise<void> {
    const agreed = await confirm({
      title: t(`groups.members.${action}Title`, { name }),
      message: t(`groups.members.${action}Message`),
      action: t(`groups.members.${action}`),
      danger: action === 'remove',
    });
    if (agreed) writes[action].mutate(member.userId, { onSuccess: sheet.onClose });
  }

  return (
    <Sheet title={name} {...sheet}>
      <SettingsCard>
        <SettingsRow
          icon={Crown}
          label={t('groups.members.makeOwner')}
          trailing={writes.makeOwner.isPending && <Spinner />}
          onPress={() => act('makeOwner')}
        />
        <SettingsRow
          danger
          icon={UserRoundX}
          label={t('groups.members.remove')}
          trailing={writes.remove.isPending && <Spinner />}
          onPress={() => act('remove')}
        />
      </SettingsCard>
      <InlineError error={writes.makeOwner.error ?? writes.remove.error} />
    </Sheet>
  );
}
