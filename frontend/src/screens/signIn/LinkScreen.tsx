import type { User } from '@porchlight/common/contracts/me';
import { signInPath } from '@porchlight/common/rules/links';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineError } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Spinner } from '../../components/Spinner';
import { useDevice } from '../../contexts/device';
import { useWrite } from '../../services/client/useWrite';
import { signIn, useAwaitedMail, useLinkPreview } from '../../services/signIn';
import { useClearPendingLink, usePendingLink } from '../../services/stores/pendingLink';
import { statusOf } from '../../utils/errors';
import { SignInLayout } from './SignInLayout';
import { useCompleteSignIn } from './useCompleteSignIn';

interface Props {
  token: string;
  /** Whoever is signed in here already. */
  currentUser?: { user: User; agreesToLeave(): Promise<boolean>; leave(): Promise<void> };
}

/** Spends nothing until a tap, since mail scanners open links too. */
export function LinkScreen({ token, currentUser }: Props): ReactNode {
  const { t } = useTranslation();
  const { openInApp } = useDevice().links;
  const enter = useCompleteSignIn();
  const drop = useClearPendingLink('signInToken');
  const preview = useLinkPreview(token);
  const attempt = useWrite({
    async mutationFn() {
      if (currentUser && !(await currentUser.agreesToLeave())) return;
      const signedIn = await signIn.verify({ token });
      await currentUser?.leave();
      usePendingLink.setState({ interruptedPath: useAwaitedMail.getState().mail?.screenPath });
      await enter(signedIn);
      drop();
    },
  });

  const error = attempt.error ?? preview.error;
  const hasEnded = statusOf(error) === 400;
  const cancel = <Button variant="plain" label={t('general.cancel')} onPress={drop} />;
  if (hasEnded || !preview.data) {
    return (
      <SignInLayout title={t('general.appName')}>
        {error ? <InlineError error={error} /> : <Spinner />}
        {error && !hasEnded && <Button label={t('general.retry')} onPress={() => preview.refetch()} />}
        {hasEnded ? (
          <Button label={t(currentUser ? 'signIn.continue' : 'signIn.link.getNew')} onPress={drop} />
        ) : (
          cancel
        )}
      </SignInLayout>
    );
  }

  const { email } = preview.data;
  const isMine = currentUser?.user.email === email;
  return (
    <SignInLayout
      title={t('signIn.link.title')}
      text={t(isMine ? 'signIn.link.already' : 'signIn.link.as', { email })}
    >
      <InlineError error={error} />
      <Button
        label={t(openInApp ? 'signIn.link.inBrowser' : 'signIn.continue')}
        loading={attempt.isPending}
        onPress={() => (isMine ? drop() : attempt.mutate())}
      />
      {openInApp && (
        <Button
          variant="outlined"
          label={t('signIn.link.inApp')}
          onPress={() => openInApp(signInPath(token))}
        />
      )}
      {!isMine && cancel}
    </SignInLayout>
  );
}
