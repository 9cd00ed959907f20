import { zodResolver } from '@hookform/resolvers/zod';
import { newGroup, type Group } from '@porchlight/common/contracts/groups';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import { Sheet } from '../../../components/Sheet';
import { useWords } from '../../../contexts/words';
import { useUpdateGroup } from '../../../services/groups';
import { GroupFields } from '../GroupFields';

interface Props {
  group: Group;
  open: boolean;
  onClose(): void;
}

export function EditGroupSheet({ group: { id, name, colour }, open, onClose }: Props): ReactNode {
  const { t } = useWords();
  const update = useUpdateGroup(id);
  const form = useForm({ resolver: zodResolver(newGroup), values: { name, colour } });
  const submit = form.handleSubmit((changes) => update.mutate(changes, { onSuccess: onClose }));
  return (
    <Sheet title={t('groups.manage.edit')} open={open} onClose={onClose}>
      <GroupFields control={form.control} onSubmit={submit} />
      <InlineError error={update.error} />
      <Button label={t('general.save')} busy={update.isPending} onPress={() => submit()} />
    </Sheet>
  );
}
