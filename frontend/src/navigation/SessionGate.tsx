import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { showToast } from '../components/feedback';
import { FeedbackHost } from '../components/FeedbackHost';
import { usePageLanguage } from '../components/useWebPage';
import { useDevice } from '../contexts/device';
import { useSessionState } from '../contexts/session';
import { useRemindersEndWithSession, useSessionCleanup } from '../features/account/useForgetUser';
import { LinkScreen } from '../screens/signIn/LinkScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { noteLink, usePendingLink } from '../services/stores/pendingLink';
import { i18n } from '../utils/i18n';
import { LazySignedInApp } from './LazySignedInApp';

function useNewReleaseNotice(): void {
  const { webPage } = useDevice();
  useEffect(
    () =>
      webPage?.followReleases(() =>
        showToast(i18n.t('browser.newRelease'), { label: i18n.t('general.reload'), onPress: webPage.reload }),
      ),
    [webPage],
  );
}

/** Sign-in stands outside the navigator, so the address that someone came for is still there afterwards. */
export function SessionGate(): ReactNode {
  const { links } = useDevice();
  const { session } = useSessionState();
  const token = usePendingLink((pendingLink) => pendingLink.signInToken);
  // Runs before the navigator rewrites a browser's address.
  useLayoutEffect(() => links.listen(noteLink), [links]);
  useRemindersEndWithSession();
  useSessionCleanup();
  usePageLanguage();
  useNewReleaseNotice();
  const wayIn = token ? <LinkScreen key={token} token={token} /> : <SignInScreen />;
  return (
    <>
      {session ? <LazySignedInApp /> : wayIn}
      <FeedbackHost />
    </>
  );
}
