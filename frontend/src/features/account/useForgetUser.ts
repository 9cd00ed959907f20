import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../../components/feedback';
import { useDevice } from '../../contexts/device';
import { readStoredSession, useSessionState } from '../../contexts/session';
import type { Device } from '../../device/Device';
import { stopAwaitingMail, useAwaitedMail } from '../../services/signIn';
import { wasAccountDeleted } from '../../services/signOut';
import { forgetLatestLink, usePendingLink } from '../../services/stores/pendingLink';
import { useOnline } from '../../utils/appState';
import { forgetLanguage, i18n, restoreLanguage } from '../../utils/i18n';
import { clearUserStorage, storedUserIds } from '../../utils/userStorage';
import { useAppThemeStore } from '../themes/appThemeStore';

const wipeUser = ({ photos }: Device, userId: string): Promise<unknown> =>
  Promise.all([clearUserStorage(userId), photos.deleteCopies(userId), photos.clearCache()]);

function resetPreferences(): Promise<void> {
  useAppThemeStore.setState({ look: null });
  useAppThemeStore.persist.clearStorage();
  return forgetLanguage();
}

/** A sign-in link stays, since it may be the reason for signing out. */
function dropLinks({ links }: Device): void {
  links.clearAddress?.();
  forgetLatestLink();
  if (usePendingLink.getState().inviteCode) usePendingLink.setState({ inviteCode: undefined });
}

/** Ends the session on this device, and wipes all that it holds of the user. */
export function useForgetUser(): () => Promise<void> {
  const device = useDevice();
  const { lastSession, end } = useSessionState();
  return async () => {
    // The screens go first, so that none of them writes after the wipe.
    await end('signedOut');
    dropLinks(device);
    usePendingLink.persist.clearStorage();
    useAwaitedMail.persist.clearStorage();
    await Promise.all([lastSession && wipeUser(device, lastSession.userId), resetPreferences()]).finally(
      () => {
        device.webPage?.forgetHistory();
        device.webPage?.announceSignOut();
      },
    );
  };
}

/** Another tab has wiped the storage, where the next user may be signed in by the time that this one wakes. */
function useSignOutInOtherTabs(): void {
  const device = useDevice();
  const { lastSession, end } = useSessionState();
  const follow = useEffectEvent(async () => {
    const stored = await readStoredSession(device.tokenStore);
    if (stored && stored.token === lastSession?.token) return;
    if (lastSession) await end('signedOut');
    dropLinks(device);
    if (useAwaitedMail.getState().mail) stopAwaitingMail();
    if (lastSession && lastSession.userId !== stored?.userId) await wipeUser(device, lastSession.userId);
    if (stored) await Promise.allSettled([useAppThemeStore.persist.rehydrate(), restoreLanguage()]);
    else await resetPreferences();
  });
  useEffect(() => device.webPage?.onSignOutElsewhere(() => void follow()), [device]);
}

/** The address and any invite stay, since a link may be what brought the user back. */
function useResetOnUnauthorized(): void {
  const { tokenStore, webPage } = useDevice();
  const { lastSession, wasRefused } = useSessionState();
  const reset = useEffectEvent(async () => {
    const token = await tokenStore.read();
    if (token && token !== lastSession?.token) return;
    await resetPreferences();
    webPage?.forgetHistory();
  });
  useEffect(() => {
    if (wasRefused) void reset();
  }, [wasRefused]);
}

/** An ended session's drafts wait for their writer, unless the server says that the account is gone. */
function useWipeOfDeletedAccounts(): void {
  const device = useDevice();
  const { session, lastSession, wasRefused } = useSessionState();
  const forgetUser = useForgetUser();
  const online = useOnline();
  const refusedId = wasRefused ? lastSession?.userId : undefined;
  const wipe = useEffectEvent(async (userId: string) => {
    if (userId !== refusedId) return wipeUser(device, userId);
    await forgetUser();
    showToast(i18n.t('account.deleted'));
  });
  useEffect(() => {
    async function check(): Promise<void> {
      for (const userId of new Set([refusedId, ...(await storedUserIds())]))
        if (userId && userId !== session?.userId && (await wasAccountDeleted(userId))) await wipe(userId);
    }
    if (online) check().catch(() => undefined);
  }, [online, refusedId, session]);
}

/** Android also unmounts the app when it is merely closed, so this watches the session and not a clean-up. */
export function useRemindersEndWithSession(): void {
  const { reminders } = useDevice();
  const { session } = useSessionState();
  useEffect(() => {
    if (!session) void reminders?.clear();
  }, [reminders, session]);
}

/** Cleans up after a session that was ended elsewhere: in another tab, on another device or by the server. */
export function useSessionCleanup(): void {
  useSignOutInOtherTabs();
  useResetOnUnauthorized();
  useWipeOfDeletedAccounts();
}
