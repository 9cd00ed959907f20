import { linkRequest } from '@porchlight/common/contracts/signIn';
import { invitePath } from '@porchlight/common/rules/links';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InlineError } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { FormField } from '../../components/TextField';
import { useDevice } from '../../contexts/device';
import { useSessionState } from '../../contexts/session';
import type { AppleSignIn } from '../../device/Device';
import { LegalLinks } from '../../features/account/LegalLinks';
import { useAppForm } from '../../features/forms/useAppForm';
import { useWrite } from '../../services/client/useWrite';
import { signIn } from '../../services/signIn';
import { usePendingLink } from '../../services/stores/pendingLink';
import { AppError, codeOf } from '../../utils/errors';
import { InviteNotice } from './InviteNotice';
import { LanguageSwitch } from './LanguageSwitch';
import { SignInLayout } from './SignInLayout';
import { useCompleteSignIn } from './useCompleteSignIn';

function AppleStep({ apple }: { apple: AppleSignIn }): ReactNode {
  const { t } = useTranslation();
  const enter = useCompleteSignIn();
  const attempt = useWrite({
    async mutationFn() {
      const identity = await apple.identify();
      if (identity) await enter(await signIn.appleSignIn(identity));
    },
  });
  if (attempt.isPending) return <Button variant="quiet" label={t('signIn.signIn')} loading />;
  return (
    <>
      <apple.Button onPress={() => attempt.mutate()} />
      <InlineError error={attempt.error} />
    </>
  );
}

interface Props {
  email: string;
  onSent(email: string): void;
}

export function EmailStep({ email, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const { links, appleSignIn, OtherSignIn } = useDevice();
  const { wasRefused } = useSessionState();
  const { inviteCode } = usePendingLink();
  const enter = useCompleteSignIn();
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
    <SignInLayout title={t('general.appName')} text={t('signIn.tagline')}>
      {wasRefused && request.isIdle && <InlineError error={new AppError('signedOut')} />}
      {!!inviteCode && <InviteNotice inviteCode={inviteCode} />}
      <FormField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        icon={Mail}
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
          variant="outlined"
          label={t('signIn.typeCode')}
          onPress={() => onSent(request.variables.email)}
        />
      )}
      <Button label={t('signIn.sendLink')} loading={request.isPending} onPress={submit} />
      {appleSignIn && <AppleStep apple={appleSignIn} />}
      <Text variant="meta" centred>
        {t('signIn.noPassword')}
      </Text>
      {!!inviteCode && links.openInApp && (
        <Button
          variant="plain"
          label={t('signIn.link.inApp')}
          onPress={() => links.openInApp?.(invitePath(inviteCode))}
        />
      )}
      <LanguageSwitch />
      <View>
        <Text variant="meta" centred>
          {t('safety.links.accepting')}
        </Text>
        <LegalLinks />
      </View>
      {OtherSignIn && <OtherSignIn onSignedIn={enter} />}
    </SignInLayout>
  );
}
