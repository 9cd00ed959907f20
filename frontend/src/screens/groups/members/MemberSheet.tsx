import type { Member } from '@porchlight/common/contracts/members';
import Crown from 'lucide-react-native/icons/crown';
import Eraser from 'lucide-react-native/icons/eraser';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineError } from '../../../components/Banner';
import { confirm } from '../../../components/feedback';
import type { MenuItem } from '../../../components/MenuSheet';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { Sheet, useAfterSheet } from '../../../components/Sheet';
import { Spinner } from '../../../components/Spinner';
import { useMakeOwner, useRemoveMember } from '../../../services/groups';
import { useResetProfile } from '../../../services/profiles';

interface Props {
  groupId: string;
  member: Member;
  isOwner: boolean;
  /** What any member can do. These wait until the sheet has gone. */
  items: MenuItem[];
  open: boolean;
  onClose(): void;
  onGone(): void;
}

export function MemberSheet({ groupId, member, isOwner, items, onGone, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const writes = { makeOwner: useMakeOwner(groupId), remove: useRemoveMember(groupId) };
  const resetting = useResetProfile(groupId);
  const afterSheet = useAfterSheet(sheet.onClose);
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

  async function reset(): Promise<void> {
    const question = { title: t('safety.reset.title', { name }), message: t('safety.reset.message') };
    if (await confirm({ ...question, action: t('general.remove'), danger: true }))
      resetting.mutate(member.profile.id, { onSuccess: sheet.onClose });
  }

  function finish(): void {
    afterSheet.onGone();
    onGone();
  }

  return (
    <Sheet title={name} {...sheet} onGone={finish}>
      <SettingsCard>
        {items.map((item) => (
          <SettingsRow
            key={item.label}
            {...item}
            trailing={null}
            onPress={() => afterSheet.closeThen(item.onPress)}
          />
        ))}
      </SettingsCard>
      {isOwner && (
        <SettingsCard>
          <SettingsRow
            icon={Crown}
            label={t('groups.members.makeOwner')}
            trailing={writes.makeOwner.isPending && <Spinner />}
            onPress={() => act('makeOwner')}
          />
          <SettingsRow
            danger
            icon={Eraser}
            label={t('safety.reset.action')}
            trailing={resetting.isPending && <Spinner />}
            onPress={reset}
          />
          <SettingsRow
            danger
            icon={UserRoundX}
            label={t('groups.members.remove')}
            trailing={writes.remove.isPending && <Spinner />}
            onPress={() => act('remove')}
          />
        </SettingsCard>
      )}
      <InlineError error={resetting.error ?? writes.makeOwner.error ?? writes.remove.error} />
    </Sheet>
  );
}
