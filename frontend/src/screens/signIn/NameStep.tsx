import { userChanges } from '@porchlight/common/contracts/me';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { InlineError } from '../../components/InlineError';
import { useWords } from '../../contexts/words';
import { useAppForm } from '../../features/forms/useAppForm';
import { useLeaveDevice } from '../../features/signOut/useSignOut';
import { useUpdateMe } from '../../services/me';
import { Porch } from './Porch';

export function NameStep(): ReactNode {
  const { t } = useWords();
  const update = useUpdateMe().mutateAsync;
  const leave = useLeaveDevice();
  const { form, write, submit } = useAppForm({
    schema: userChanges,
    values: { displayName: '' },
    send: update,
  });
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
        onSubmitEditing={submit}
      />
      <InlineError error={write.error} />
      <Button label={t('signIn.continue')} busy={write.isPending} onPress={submit} />
      <Button look="plain" label={t('signIn.name.otherAccount')} onPress={() => leave()} />
    </Porch>
  );
}
