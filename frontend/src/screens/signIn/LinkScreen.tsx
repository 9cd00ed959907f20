import type { User } from '@porchlight/common/contracts/me';
import { signInPath } from '@porchlight/common/rules/links';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Spinner } from '../../components/Spinner';
import { useDevice } from '../../contexts/device';
import { useWords } from '../../contexts/words';
import { useArrival, useDropArrival } from '../../services/arrival';
import { useAwaitedMail } from '../../services/awaitedMail';
import { signIn, useLinkPreview } from '../../services/signIn';
import { useWrite } from '../../services/useWrite';
import { statusOf } from '../../utils/faults';
import { Porch } from './Porch';
import { useEnter } from './useEnter';

interface Props {
  token: string;
  /** Whoever is signed in here already. */
  occupant?: { user: User; agreesToLeave(): Promise<boolean>; leave(): Promise<void> };
}

/** Spends nothing until a tap, since mail scanners open links too. */
export function LinkScreen({ token, occupant }: Props): ReactNode {
  const { t } = useWords();
  const { openInApp } = useDevice().links;
  const enter = useEnter();
  const drop = useDropArrival('signInToken');
  const preview = useLinkPreview(token);
  const attempt = useWrite({
    async mutationFn() {
      if (occupant && !(await occupant.agreesToLeave())) return;
      const signedIn = await signIn.verify({ token });
      await occupant?.leave();
      useArrival.setState({ interruptedPath: useAwaitedMail.getState().mail?.screenPath });
      await enter(signedIn);
      drop();
    },
  });

  const error = attempt.error ?? preview.error;
  const hasEnded = statusOf(error) === 400;
  const cancel = <Button look="plain" label={t('general.cancel')} onPress={drop} />;
  if (hasEnded || !preview.data) {
    return (
      <Porch title={t('general.appName')}>
        {error ? <InlineError error={error} /> : <Spinner />}
        {error && !hasEnded && <Button label={t('general.retry')} onPress={() => preview.refetch()} />}
        {hasEnded ? (
          <Button label={t(occupant ? 'signIn.continue' : 'signIn.link.getNew')} onPress={drop} />
        ) : (
          cancel
        )}
      </Porch>
    );
  }

  const { email } = preview.data;
  const isMine = occupant?.user.email === email;
  return (
    <Porch
      title={t('signIn.link.title')}
      text={t(isMine ? 'signIn.link.already' : 'signIn.link.as', { email })}
    >
      <InlineError error={error} />
      <Button
        label={t(openInApp ? 'signIn.link.inBrowser' : 'signIn.continue')}
        busy={attempt.isPending}
        onPress={() => (isMine ? drop() : attempt.mutate())}
      />
      {openInApp && (
        <Button look="outlined" label={t('signIn.link.inApp')} onPress={() => openInApp(signInPath(token))} />
      )}
      {!isMine && cancel}
    </Porch>
  );
}
