import type { DeletedGroup } from '@porchlight/common/contracts/deletedGroups';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { InlineError } from '../../components/Banner';
import { confirm, showToast } from '../../components/feedback';
import { MenuSheet } from '../../components/MenuSheet';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { useWrite } from '../../services/client/useWrite';
import { useDeletedGroups, useEraseGroup, useRestoreGroup } from '../../services/groups';
import { space } from '../../theme/scales';
import { useDates } from '../../utils/dates';

/** The groups that I deleted and can still bring back. Draws nothing while there are none. */
export function DeletedGroups({ now }: { now: number }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const groups = useDeletedGroups().data?.filter(({ purgeAt }) => Date.parse(purgeAt) > now) ?? [];
  const [menu, setMenu] = useState<{ group: DeletedGroup; open: boolean }>();
  const restoreGroup = useRestoreGroup().mutateAsync;
  const eraseGroup = useEraseGroup().mutateAsync;
  const {
    mutate: run,
    error,
    isPending,
  } = useWrite({ mutationFn: (action: () => Promise<void>) => action() });

  async function restore({ id, name }: DeletedGroup): Promise<void> {
    await restoreGroup(id);
    showToast(t('groups.deleted.restored', { name }));
  }

  async function erase({ id, name }: DeletedGroup): Promise<void> {
    const question = {
      title: t('groups.deleted.eraseTitle', { name }),
      message: t('groups.deleted.eraseMessage'),
    };
    if (!(await confirm({ ...question, action: t('groups.deleted.eraseAction'), danger: true }))) return;
    await eraseGroup(id);
    showToast(t('groups.deleted.erased', { name }));
  }

  return (
    <>
      {groups.length > 0 && (
        <View style={styles.section}>
          <InlineError error={error} />
          <SettingsCard caption={t('groups.deleted.caption')} footnote={t('groups.deleted.note')}>
            {groups.map((group) => (
              <SettingsRow
                key={group.id}
                leading={<Avatar name={group.name} colour={group.colour} />}
                label={group.name}
                detail={t('groups.deleted.keptUntil', { date: dates.date(group.purgeAt) })}
                disabled={isPending}
                onPress={() => setMenu({ group, open: true })}
              />
            ))}
          </SettingsCard>
        </View>
      )}
      {menu && (
        <MenuSheet
          title={menu.group.name}
          open={menu.open}
          onClose={() => setMenu({ ...menu, open: false })}
          items={[
            {
              icon: Undo2,
              label: t('groups.deleted.restore'),
              detail: t('groups.deleted.restoreDetail'),
              onPress: () => run(() => restore(menu.group)),
            },
            {
              icon: Trash,
              danger: true,
              label: t('groups.deleted.erase'),
              onPress: () => run(() => erase(menu.group)),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: space.md, marginTop: space.lg } });
