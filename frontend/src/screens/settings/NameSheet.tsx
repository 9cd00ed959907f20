import { displayName, type User } from '@porchlight/common/contracts/me';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { InlineError } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { FormField } from '../../components/TextField';
import { useRecordForm } from '../../features/forms/useRecordForm';
import { useUpdateMe } from '../../services/me';

const schema = z.object({ displayName });

interface Props {
  me: User;
  open: boolean;
  onClose(): void;
}

export function NameSheet({ me, open, onClose }: Props): ReactNode {
  const { t } = useTranslation();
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
      <Button label={t('general.save')} loading={write.isPending} onPress={submit} />
    </Sheet>
  );
}
