import { displayName, type User } from '@porchlight/common/contracts/me';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { InlineError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useWords } from '../../contexts/words';
import { useRecordForm } from '../../features/forms/useRecordForm';
import { useUpdateMe } from '../../services/me';

const schema = z.object({ displayName });

interface Props {
  me: User;
  open: boolean;
  onClose(): void;
}

export function NameSheet({ me, open, onClose }: Props): ReactNode {
  const { t } = useWords();
  const update = useUpdateMe().mutateAsync;
  const { form, write, submit } = useRecordForm({
    schema,
    values: { displayName: me.displayName },
    open,
    edited: me,
    update: (_, changes) => update(changes),
    onSaved: onClose,
  });
  return (
    <Sheet
      open={open}
      onUp={() => form.setFocus('displayName')}
      onClose={onClose}
      title={t('settings.changeName')}
    >
      <Text tone="muted">{t('settings.nameHint')}</Text>
      <FormField
        control={form.control}
        name="displayName"
        label={t('settings.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <InlineError error={write.error} />
      <Button label={t('general.save')} busy={write.isPending} onPress={submit} />
    </Sheet>
  );
}
