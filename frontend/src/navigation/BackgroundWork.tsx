import { useEffect, type ReactNode } from 'react';
import { useFeedbackEndsWithSession } from '../components/feedback';
import { useUnloadGuard } from '../components/useWebPage';
import { useDevice } from '../contexts/device';
import { useRejectedWriteNotices } from '../features/meetups/rejectedWrites';
import { useOpenPollDaysKept } from '../features/meetups/useMySchedule';
import { useDeviceReport } from '../features/notifications/useDeviceReport';
import { usePush } from '../features/notifications/usePush';
import { useReminders } from '../features/notifications/useReminders';
import { useUnreadBadge } from '../features/notifications/useUnreadBadge';
import { useSavingEndsWithSession } from '../features/photos/useSavePhotos';
import { useDraftSync } from '../features/posts/useDraftSync';
import { Paywall } from '../features/premium/Paywall';
import { useAppThemeSync } from '../features/themes/appThemeStore';
import { useBackgroundPublishing } from '../screens/editor/publish/useBackgroundPublishing';
import { useEditorFetchedAhead } from '../screens/editor/useEditorFetchedAhead';
import { useCalendarPrefetch } from '../services/calendarPrefetch';
import { usePhoneBusyTimesSync } from '../services/deviceCalendar/busyTimes';
import { useCalendarSync } from '../services/deviceCalendar/useCalendarSync';
import { useExportsEndWithSession } from '../services/exports';
import { useFlashExpiry } from '../services/flash';
import { usePurchaseCatchUp } from '../services/premium';
import { useLiveUpdates } from '../services/socket/useLiveUpdates';
import { useStoredSavedMarks } from '../services/stores/savedPhotos';
import { countFlashOnItsWay, useUnsentFlashResumed } from '../services/transfers/flashUploads';
import { useUploadQueue } from '../services/transfers/uploads';
import { useInterruptedLink } from './useInterruptedLink';
import { usePurgeOfLeftGroups } from './usePurgeOfLeftGroups';

/** What runs for a signed-in user, whichever screen is open. */
export function BackgroundWork(): ReactNode {
  useLiveUpdates();
  useRejectedWriteNotices();
  usePush();
  useDeviceReport();
  useUnreadBadge();
  useInterruptedLink();
  useAppThemeSync();
  usePurchaseCatchUp();

  useOpenPollDaysKept();
  useCalendarPrefetch();
  useCalendarSync();
  usePhoneBusyTimesSync();
  useReminders();
  const { reloadOnZoneChange } = useDevice();
  useEffect(() => reloadOnZoneChange?.(), [reloadOnZoneChange]);

  useEditorFetchedAhead();
  useUploadQueue();
  useBackgroundPublishing();
  useDraftSync();
  useUnsentFlashResumed();
  // With the tab closed, friends would get nothing until the next visit.
  useUnloadGuard(() => countFlashOnItsWay() > 0);
  useFlashExpiry();
  useStoredSavedMarks();

  usePurgeOfLeftGroups();
  useSavingEndsWithSession();
  useExportsEndWithSession();
  useFeedbackEndsWithSession();
  return <Paywall />;
}
