import { linkRequest } from '@porchlight/common/contracts/signIn';
import { invitePath } from '@porchlight/common/rules/links';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { useDevice } from '../../contexts/device';
import { useSessionState } from '../../contexts/session';
import { useWords } from '../../contexts/words';
import { useAppForm } from '../../features/forms/useAppForm';
import { useArrival } from '../../services/arrival';
import { signIn } from '../../services/signIn';
import { codeOf, Fault } from '../../utils/faults';
import { AppleStep } from './AppleStep';
import { LanguageSwitch } from './LanguageSwitch';
import { Porch } from './Porch';
import { useEnter } from './useEnter';

interface Props {
  email: string;
  onSent(email: string): void;
}

export function EmailStep({ email, onSent }: Props): ReactNode {
  const { t } = useWords();
  const { links, appleSignIn, OtherSignIn } = useDevice();
  const { wasRefused } = useSessionState();
  const { inviteCode } = useArrival();
  const enter = useEnter();
  const {
    form,
    write: request,
    submit,
  } = useAppForm({
    schema: linkRequest,
    values: { email },
    send: (values) => signIn.requestLink(values.email),
    onSuccess: (_, values) => onSent(values.email),
  });
  const isRateLimited = request.isError && codeOf(request.error) === 'tooManyMails';
  return (
    <Porch title={t('general.appName')} text={t('signIn.tagline')}>
      {wasRefused && request.isIdle && <InlineError error={new Fault('signedOut')} />}
      {!!inviteCode && <Banner glyph={MailOpen} text={t('signIn.invited')} />}
      <FormField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        glyph={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <InlineError error={request.error} />
      {isRateLimited && (
        <Button
          look="outlined"
          label={t('signIn.typeCode')}
          onPress={() => onSent(request.variables.email)}
        />
      )}
      <Button label={t('signIn.sendLink')} busy={request.isPending} onPress={submit} />
      {appleSignIn && <AppleStep apple={appleSignIn} />}
      <Text kind="meta" centred>
        {t('signIn.noPassword')}
      </Text>
      {!!inviteCode && links.openInApp && (
        <Button
          look="plain"
          label={t('signIn.link.inApp')}
          onPress={() => links.openInApp?.(invitePath(inviteCode))}
        />
      )}
      <LanguageSwitch />
      {OtherSignIn && <OtherSignIn onSignedIn={enter} />}
    </Porch>
  );
}
