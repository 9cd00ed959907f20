import { zodResolver } from '@hookform/resolvers/zod';
import { typedCode, type Proof } from '@porchlight/common/contracts/signIn';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { InlineError } from '../../components/InlineError';
import { useAndroidBack } from '../../components/useAndroidBack';
import { useWords } from '../../contexts/words';
import { signIn } from '../../services/signIn';
import { useWrite } from '../../services/useWrite';
import { describeFault } from '../../utils/faults';
import { Porch } from './Porch';
import { useEnter } from './useEnter';

interface Props {
  email: string;
  onBack(): void;
}

export function CodeStep({ email, onBack }: Props): ReactNode {
  const { t } = useWords();
  const enter = useEnter();
  useAndroidBack(onBack);
  const form = useForm({
    resolver: zodResolver(typedCode),
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit',
  });
  const attempt = useWrite({ mutationFn: (proof: Proof) => signIn.verify(proof).then(enter) });
  const again = useWrite({ mutationFn: signIn.requestLink, onSuccess: () => form.reset() });
  const submit = form.handleSubmit((proof) => attempt.isPending || attempt.mutate(proof));

  const code = useWatch({ control: form.control, name: 'code' });
  const onTyped = useEffectEvent(() => {
    form.clearErrors();
    if (attempt.isError) attempt.reset();
    if (typedCode.safeParse({ email, code }).success) void submit();
  });
  useEffect(() => onTyped(), [code]);

  return (
    <Porch title={t('signIn.code.title')} text={t('signIn.code.sent', { email })}>
      {again.isSuccess && <Banner tone="good" glyph={MailCheck} text={t('signIn.code.sentAgain')} />}
      <InlineError error={again.error} />
      <FormField
        control={form.control}
        name="code"
        label={t('signIn.code.label')}
        error={attempt.error ? describeFault(attempt.error) : undefined}
        glyph={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <Button label={t('signIn.signIn')} busy={attempt.isPending} onPress={() => submit()} />
      <Button
        look="quiet"
        label={t('signIn.code.again')}
        busy={again.isPending}
        onPress={() => again.mutate(email)}
      />
      <Button look="plain" label={t('signIn.code.otherAddress')} onPress={onBack} />
    </Porch>
  );
}
