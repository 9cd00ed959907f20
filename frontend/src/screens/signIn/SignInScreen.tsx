import { useEffect, useState, type ReactNode } from 'react';
import { useDevice } from '../../contexts/device';
import { readStoredSession, useSessionState } from '../../contexts/session';
import { awaitMail, stopAwaitingMail, useAwaitedMail } from '../../services/signIn';
import { onAppReturn } from '../../utils/appState';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactNode {
  const { tokenStore } = useDevice();
  const { begin } = useSessionState();
  const { mail } = useAwaitedMail();
  const [earlierEmail, setEarlierEmail] = useState('');

  // In a browser the mailed link opens another tab. This one follows when its user comes back.
  useEffect(
    () =>
      onAppReturn(async () => {
        const session = await readStoredSession(tokenStore).catch(() => null);
        if (session) await begin(session).then(stopAwaitingMail);
      }),
    [tokenStore, begin],
  );

  if (!mail) return <EmailStep email={earlierEmail} onSent={awaitMail} />;
  const changeAddress = (): void => {
    setEarlierEmail(mail.email);
    stopAwaitingMail();
  };
  return <CodeStep email={mail.email} onBack={changeAddress} />;
}
