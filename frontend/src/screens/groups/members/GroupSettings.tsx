import { DELETED_GROUP_DAYS } from '@porchlight/common/contracts/deletedGroups';
import { newGroup, type Group } from '@porchlight/common/contracts/groups';
import type { Member } from '@porchlight/common/contracts/members';
import { useIsFocused } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Palette from 'lucide-react-native/icons/palette';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineError } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { confirm, showToast } from '../../../components/feedback';
import { MenuSheet } from '../../../components/MenuSheet';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow, SwitchRow } from '../../../components/SettingsRow';
import { Sheet } from '../../../components/Sheet';
import { ExportBlogRow } from '../../../features/account/ExportRow';
import { ProfileAvatar } from '../../../features/account/ProfileAvatar';
import { useRecordForm } from '../../../features/forms/useRecordForm';
import { useDrafts } from '../../../features/posts/useDrafts';
import { useWrite } from '../../../services/client/useWrite';
import {
  useDeleteGroup,
  useMakeOwner,
  useRemoveMember,
  useResetInvite,
  useUpdateGroup,
} from '../../../services/groups';
import { space } from '../../../theme/scales';
import { GroupFields } from '../GroupFields';
import { SharingCard } from './SharingCard';

interface EditGroupSheetProps {
  group: Group;
  open: boolean;
  onClose(): void;
}

function EditGroupSheet({ group, open, onClose }: EditGroupSheetProps): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateGroup().mutateAsync;
  const { form, write, submit } = useRecordForm({
    schema: newGroup,
    values: { name: group.name, colour: group.colour },
    open,
    edited: group,
    update: ({ id }, changes) => update({ ...changes, id }),
    onSaved: onClose,
  });
  return (
    <Sheet title={t('groups.manage.edit')} open={open} onClose={onClose}>
      <GroupFields control={form.control} onSubmit={submit} />
      <InlineError error={write.error} />
      <Button label={t('general.save')} loading={write.isPending} onPress={submit} />
    </Sheet>
  );
}

interface Props {
  group: Group;
  others: Member[];
}

export function GroupSettings({ group, others }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, name } = group;
  const isOwner = group.role === 'owner';
  const [sheet, setSheet] = useState<'edit' | 'heir'>();
  const count = useDrafts(id, useIsFocused()).data?.length;
  const draftWarning = count ? `${t('groups.manage.draftsLeft', { count })}\n\n` : '';
  const closeSheet = (): void => setSheet(undefined);
  const updating = useUpdateGroup();
  const resetInvite = useResetInvite(id).mutateAsync;
  const makeOwner = useMakeOwner(id).mutateAsync;
  const removeMember = useRemoveMember(id).mutateAsync;
  const deleteGroup = useDeleteGroup(id).mutateAsync;
  const {
    mutate: run,
    error,
    isPending,
  } = useWrite({ mutationFn: (action: () => Promise<void>) => action() });

  async function reset(): Promise<void> {
    const question = { title: t('groups.invite.resetTitle'), message: t('groups.invite.resetMessage') };
    if (!(await confirm({ ...question, action: t('groups.invite.reset') }))) return;
    await resetInvite();
    showToast(t('groups.invite.resetDone'));
  }

  async function leave(heir?: Member): Promise<void> {
    const handOver = heir ? `${t('groups.manage.heir', { name: heir.profile.nickname })}\n\n` : '';
    const question = {
      title: t('groups.manage.leaveTitle', { name }),
      message: handOver + draftWarning + t('groups.manage.leaveMessage'),
    };
    if (!(await confirm({ ...question, action: t('groups.manage.leave'), danger: true }))) return;
    if (heir) await makeOwner(heir.userId);
    await removeMember(group.activeProfile.userId);
  }

  async function destroy(): Promise<void> {
    const question = {
      title: t('groups.manage.deleteTitle', { name }),
      message: draftWarning + t('groups.manage.deleteMessage', { days: DELETED_GROUP_DAYS }),
    };
    if (await confirm({ ...question, action: t('groups.manage.delete'), danger: true })) await deleteGroup();
  }

  return (
    <View style={styles.settings}>
      <SharingCard groupId={id} />
      <InlineError error={error ?? updating.error} />
      <SettingsCard caption={t('groups.manage.caption')}>
        {isOwner && (
          <SettingsRow icon={Palette} label={t('groups.manage.edit')} onPress={() => setSheet('edit')} />
        )}
        {isOwner && (
          <SwitchRow
            icon={CalendarCheck}
            label={t('meetups.membersSettle.label')}
            detail={t('meetups.membersSettle.detail')}
            on={!!(updating.isPending ? updating.variables : group).membersSettle}
            onChange={(membersSettle) => updating.mutate({ id, membersSettle })}
          />
        )}
        {isOwner && (
          <SettingsRow
            icon={RotateCcw}
            label={t('groups.invite.reset')}
            disabled={isPending}
            onPress={() => run(reset)}
          />
        )}
        <ExportBlogRow group={group} />
        {others.length > 0 && (
          <SettingsRow
            danger
            icon={DoorOpen}
            label={t('groups.manage.leave')}
            disabled={isPending}
            onPress={() => (isOwner ? setSheet('heir') : run(leave))}
          />
        )}
        {isOwner && (
          <SettingsRow
            danger
            icon={Trash}
            label={t('groups.manage.delete')}
            disabled={isPending}
            onPress={() => run(destroy)}
          />
        )}
      </SettingsCard>
      <EditGroupSheet group={group} open={sheet === 'edit'} onClose={closeSheet} />
      <MenuSheet
        title={t('groups.manage.pickHeir')}
        open={sheet === 'heir'}
        onClose={closeSheet}
        items={others.map((member) => ({
          label: member.profile.nickname,
          leading: <ProfileAvatar author={member.profile} />,
          onPress: () => run(() => leave(member)),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ settings: { gap: space.md, marginTop: space.md } });
