import { zodResolver } from '@hookform/resolvers/zod';
import { userChanges } from '@porchlight/common/contracts/me';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { InlineError } from '../../components/InlineError';
import { useWords } from '../../contexts/words';
import { useLeaveDevice } from '../../features/signOut/useSignOut';
import { useUpdateMe } from '../../services/me';
import { Porch } from './Porch';

export function NameStep(): ReactNode {
  const { t } = useWords();
  const update = useUpdateMe();
  const leave = useLeaveDevice();
  const form = useForm({ resolver: zodResolver(userChanges), defaultValues: { displayName: '' } });
  const submit = form.handleSubmit((changes) => update.mutate(changes));
  return (
    <Porch title={t('signIn.name.title')} text={t('signIn.name.hint')}>
      <FormField
        control={form.control}
        name="displayName"
        label={t('signIn.name.label')}
        glyph={UserRound}
        autoComplete="given-name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <InlineError error={update.error} />
      <Button label={t('signIn.continue')} busy={update.isPending} onPress={() => submit()} />
      <Button look="plain" label={t('signIn.name.otherAccount')} onPress={() => leave()} />
    </Porch>
  );
}
