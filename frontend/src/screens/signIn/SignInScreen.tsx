import { useEffect, useState, type ReactNode } from 'react';
import { useDevice } from '../../contexts/device';
import { readStoredSession, useSessionState } from '../../contexts/session';
import { onAppReturn } from '../../utils/appState';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactNode {
  const { tokenVault } = useDevice();
  const { begin } = useSessionState();
  const [{ email, isSent }, setMail] = useState({ email: '', isSent: false });

  // In a browser the mailed link opens another tab. This one follows when its user comes back.
  useEffect(
    () =>
      onAppReturn(async () => {
        const session = await readStoredSession(tokenVault).catch(() => null);
        if (session) await begin(session);
      }),
    [tokenVault, begin],
  );

  if (isSent) return <CodeStep email={email} onBack={() => setMail({ email, isSent: false })} />;
  return <EmailStep email={email} onSent={(address) => setMail({ email: address, isSent: true })} />;
}
