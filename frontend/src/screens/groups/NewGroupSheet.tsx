import { coverColours, newGroup } from '@porchlight/common/contracts/groups';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InlineError } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SettingsCard } from '../../components/SettingsCard';
import { SwitchRow } from '../../components/SettingsRow';
import { Sheet } from '../../components/Sheet';
import { useRecordForm } from '../../features/forms/useRecordForm';
import { useCreateGroup, useGroups, useUpdateGroup } from '../../services/groups';
import { toGroup } from '../../utils/routes';
import { GroupFields } from './GroupFields';

interface Props {
  open: boolean;
  onClose(): void;
}

export function NewGroupSheet({ open, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const create = useCreateGroup().mutateAsync;
  const update = useUpdateGroup().mutateAsync;
  const mine = useGroups().data;
  const unusedColour =
    coverColours.find((cover) => !mine?.some((group) => group.colour === cover)) ?? coverColours[0];

  const { form, write, submit } = useRecordForm({
    schema: newGroup,
    values: { name: '', colour: unusedColour, membersSettle: false },
    open,
    existing: mine,
    create: (fields, id) => create({ ...fields, id }),
    update: ({ id }, changes) => update({ ...changes, id }),
    onSaved(group) {
      onClose();
      // A group of one needs friends before anything else.
      navigation.navigate(...toGroup(group.id, 'members'));
    },
  });
  const { field: membersSettle } = useController({ control: form.control, name: 'membersSettle' });
  return (
    <Sheet title={t('groups.new')} open={open} onUp={() => form.setFocus('name')} onClose={onClose}>
      <GroupFields control={form.control} onSubmit={submit} />
      <SettingsCard>
        <SwitchRow
          label={t('meetups.membersSettle.label')}
          detail={t('meetups.membersSettle.detail')}
          on={!!membersSettle.value}
          onChange={membersSettle.onChange}
        />
      </SettingsCard>
      <InlineError error={write.error} />
      <Button label={t('groups.create')} loading={write.isPending} onPress={submit} />
    </Sheet>
  );
}
