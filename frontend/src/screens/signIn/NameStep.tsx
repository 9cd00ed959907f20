import { userChanges } from '@porchlight/common/contracts/me';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineError } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormField } from '../../components/TextField';
import { useLeaveDevice } from '../../features/account/useSignOut';
import { useAppForm } from '../../features/forms/useAppForm';
import { useUpdateMe } from '../../services/me';
import { SignInLayout } from './SignInLayout';

export function NameStep(): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateMe().mutateAsync;
  const leave = useLeaveDevice();
  const { form, write, submit } = useAppForm({
    schema: userChanges,
    values: { displayName: '' },
    send: update,
  });
  return (
    <SignInLayout title={t('signIn.name.title')} text={t('signIn.name.hint')}>
      <FormField
        control={form.control}
        name="displayName"
        label={t('signIn.name.label')}
        icon={UserRound}
        autoComplete="given-name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <InlineError error={write.error} />
      <Button label={t('signIn.continue')} loading={write.isPending} onPress={submit} />
      <Button variant="plain" label={t('signIn.name.otherAccount')} onPress={() => leave()} />
    </SignInLayout>
  );
}
