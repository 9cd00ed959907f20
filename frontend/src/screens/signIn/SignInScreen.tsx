import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../contexts/device';
import { readStoredSession, useSessionState } from '../../contexts/session';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactNode {
  const { tokenVault } = useDevice();
  const { begin } = useSessionState();
  const [{ email, isSent }, setMail] = useState({ email: '', isSent: false });

  // In a browser the mailed link opens another tab. This one follows when its user comes back.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', async (state) => {
      const session = state === 'active' && (await readStoredSession(tokenVault));
      if (session) await begin(session);
    });
    return () => subscription.remove();
  }, [tokenVault, begin]);

  if (isSent) return <CodeStep email={email} onBack={() => setMail({ email, isSent: false })} />;
  return <EmailStep email={email} onSent={(address) => setMail({ email: address, isSent: true })} />;
}
