import { zodResolver } from '@hookform/resolvers/zod';
import { displayName } from '@porchlight/common/contracts/me';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { InlineError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useWords } from '../../contexts/words';
import { useUpdateMe } from '../../services/me';

const resolver = zodResolver(z.object({ displayName }));

interface Props {
  name: string;
  open: boolean;
  onClose(): void;
}

/** The form outlives the sheet, so what was typed is still there after a stray swipe closes it. */
export function NameSheet({ name, open, onClose }: Props): ReactNode {
  const { t } = useWords();
  const update = useUpdateMe();
  const { control, handleSubmit, setFocus } = useForm({ resolver, values: { displayName: name } });
  const save = (): void =>
    void handleSubmit((changes) => update.mutate(changes, { onSuccess: () => onClose() }))();
  return (
    <Sheet
      open={open}
      onUp={() => setFocus('displayName')}
      onClose={onClose}
      title={t('settings.changeName')}
    >
      <Text tone="muted">{t('settings.nameHint')}</Text>
      <FormField
        control={control}
        name="displayName"
        label={t('settings.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <InlineError error={update.error} />
      <Button label={t('general.save')} busy={update.isPending} onPress={save} />
    </Sheet>
  );
}
