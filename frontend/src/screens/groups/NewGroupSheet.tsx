import { zodResolver } from '@hookform/resolvers/zod';
import { coverColours, newGroup } from '@porchlight/common/contracts/groups';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { useWords } from '../../contexts/words';
import { useCreateGroup, useGroups } from '../../services/groups';
import { toGroup } from '../../utils/routes';
import { GroupFields } from './GroupFields';

interface Props {
  open: boolean;
  onClose(): void;
}

/** The form outlives the sheet, so closing it loses nothing. */
export function NewGroupSheet({ open, onClose }: Props): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const create = useCreateGroup();
  const mine = useGroups().data;
  const form = useForm({
    resolver: zodResolver(newGroup),
    defaultValues: { name: '' },
  });

  const startAfresh = useEffectEvent(() => {
    if (form.getValues('name') && !create.isSuccess) return;
    const unusedColour = coverColours.find((colour) => !mine?.some((group) => group.colour === colour));
    form.reset({ id: randomUUID(), name: '', colour: unusedColour ?? coverColours[0] });
    create.reset();
  });
  useEffect(() => {
    if (open) startAfresh();
  }, [open]);

  const submit = form.handleSubmit((fields) =>
    create.mutate(fields, {
      onSuccess(group) {
        onClose();
        // A group of one needs friends before anything else.
        navigation.navigate(...toGroup(group.id, 'members'));
      },
    }),
  );
  return (
    <Sheet title={t('groups.new')} open={open} onUp={() => form.setFocus('name')} onClose={onClose}>
      <GroupFields control={form.control} onSubmit={submit} />
      <InlineError error={create.error} />
      <Button label={t('groups.create')} busy={create.isPending} onPress={() => submit()} />
    </Sheet>
  );
}
