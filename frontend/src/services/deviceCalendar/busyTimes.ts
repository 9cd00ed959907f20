import { sharingApi, sharingLimits, type BusyTime } from '@porchlight/common/contracts/sharing';
import { DAY } from '@porchlight/common/durations';
import { spanOf } from '@porchlight/common/rules/clash';
import { mergeSpans } from '@porchlight/common/rules/freeTimes';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '../../contexts/device';
import { useSession } from '../../contexts/session';
import type { DeviceCalendar } from '../../device/deviceCalendar';
import { useOnline } from '../../utils/appState';
import { reportIfBug } from '../../utils/errors';
import { serverNow } from '../../utils/serverClock';
import { call } from '../client/api';
import { useSharing, useSharingWrite } from '../sharing';
import { useCalendarChoice } from '../stores/calendarChoices';
import { useAskForAccess } from './access';
import type { Account } from './markers';
import { readPhoneEntries } from './phoneEntries';

/** All that ever leaves the phone of its own calendars. */
async function readBusyTimes(
  device: DeviceCalendar,
  account: Account,
  hidden: string[],
): Promise<BusyTime[]> {
  const within = { from: serverNow() - DAY, to: serverNow() + sharingLimits.phoneDays * DAY };
  const entries = await readPhoneEntries(device, account, hidden, [
    new Date(within.from),
    new Date(within.to),
  ]);
  return mergeSpans(entries.filter(({ busy }) => busy).map(spanOf), within)
    .slice(0, sharingLimits.phoneSpans)
    .map(({ from, to }) => ({ start: new Date(from).toISOString(), end: new Date(to).toISOString() }));
}

export function useCountPhone(): UseMutationResult<void, Error, boolean> {
  const { calendar, serverUrl } = useDevice();
  const { userId } = useSession();
  const [hidden] = useCalendarChoice('hiddenPhoneCalendars');
  const askForAccess = useAskForAccess().mutateAsync;
  return useSharingWrite(async (counts: boolean) => {
    if (!counts || !calendar) return call(sharingApi.forgetPhone);
    await askForAccess();
    await call(sharingApi.countPhone, {
      body: { busy: await readBusyTimes(calendar, { serverUrl, userId }, hidden) },
    });
  });
}

/** While this phone counts, sends its busy times on opening, on returning and on reconnecting. */
export function usePhoneBusyTimesSync(): void {
  const { calendar, serverUrl } = useDevice();
  const { userId } = useSession();
  const [hidden] = useCalendarChoice('hiddenPhoneCalendars');
  const counts = useSharing(!!calendar).data?.phoneCounts;
  const online = useOnline();

  useEffect(() => {
    if (!calendar || !counts || !online) return;
    const stop = new AbortController();
    const send = async (): Promise<void> => {
      // Another device may have ended the sharing while this one slept.
      if (!(await call(sharingApi.mine)).phoneCounts) return;
      const busy = await readBusyTimes(calendar, { serverUrl, userId }, hidden);
      await call(sharingApi.updatePhone, { body: { busy } }, { signal: stop.signal });
    };
    const run = (): void => void send().catch(reportIfBug);
    run();
    const stopListening = calendar.onReturn(run);
    return () => {
      stop.abort();
      stopListening();
    };
  }, [calendar, counts, online, hidden, serverUrl, userId]);
}
