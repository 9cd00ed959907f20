import { newGroup, type Group } from '@porchlight/common/contracts/groups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineError } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useRecordForm } from '../../../features/forms/useRecordForm';
import { useUpdateGroup } from '../../../services/groups';
import { GroupFields } from '../GroupFields';

interface Props {
  group: Group;
  open: boolean;
  onClose(): void;
}

export function EditGroupSheet({ group, open, onClose }: Props): ReactNode {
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
