import { typedCode } from '@porchlight/common/contracts/signIn';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, InlineError } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormField } from '../../components/TextField';
import { useAndroidBack } from '../../components/useAndroidBack';
import { useAppForm } from '../../features/forms/useAppForm';
import { useWrite } from '../../services/client/useWrite';
import { signIn } from '../../services/signIn';
import { describeError } from '../../utils/errors';
import { SignInLayout } from './SignInLayout';
import { useCompleteSignIn } from './useCompleteSignIn';

interface Props {
  email: string;
  onBack(): void;
}

export function CodeStep({ email, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const enter = useCompleteSignIn();
  useAndroidBack(onBack);
  const {
    form,
    write: attempt,
    submit,
  } = useAppForm({
    schema: typedCode,
    values: { email, code: '' },
    send: (proof) => signIn.verify(proof).then(enter),
  });
  const again = useWrite({
    mutationFn: signIn.requestLink,
    onSuccess() {
      form.reset(undefined, { keepDirtyValues: false });
      if (attempt.isError) attempt.reset();
    },
  });

  const code = useWatch({ control: form.control, name: 'code' });
  const onTyped = useEffectEvent(() => {
    if (typedCode.safeParse({ email, code }).success) submit();
  });
  useEffect(() => onTyped(), [code]);

  return (
    <SignInLayout title={t('signIn.code.title')} text={t('signIn.code.sent', { email })}>
      {again.isSuccess && <Banner tone="good" icon={MailCheck} text={t('signIn.code.sentAgain')} />}
      <InlineError error={again.error} />
      <FormField
        control={form.control}
        name="code"
        label={t('signIn.code.label')}
        error={attempt.error ? describeError(attempt.error, t) : undefined}
        icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
      <Button label={t('signIn.signIn')} loading={attempt.isPending} onPress={submit} />
      <Button
        variant="quiet"
        label={t('signIn.code.again')}
        loading={again.isPending}
        onPress={() => again.mutate(email)}
      />
      <Button variant="plain" label={t('signIn.code.otherAddress')} onPress={onBack} />
    </SignInLayout>
  );
}
