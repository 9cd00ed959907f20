import { useEffect, type ReactNode } from 'react';
import { useFeedbackEndsWithSession } from '../components/feedback';
import { useUnloadGuard } from '../components/useWebPage';
import { useDevice } from '../contexts/device';
import { useAppThemeSync } from '../features/appTheme/useAppThemeSync';
import { useEditorFetchedAhead } from '../features/editor/useEditorFetchedAhead';
import { usePush } from '../features/inbox/usePush';
import { useRefusalNotices } from '../features/meetups/refusals';
import { useOpenPollDaysKept } from '../features/meetups/useMySchedule';
import { Paywall } from '../features/paywall/Paywall';
import { useSavingEndsWithSession } from '../features/photos/useSavePhotos';
import { useReminders } from '../features/reminders/useReminders';
import { useBackgroundPublishing } from '../screens/editor/publish/useBackgroundPublishing';
import { useCalendarUpkeep } from '../services/calendarUpkeep';
import { useCalendarSync } from '../services/deviceCalendar/useCalendarSync';
import { useExportsEndWithSession } from '../services/exports';
import { useFlashExpiry } from '../services/flash';
import { countFlashOnItsWay, useUnsentFlashResumed } from '../services/flashUploads';
import { usePurchaseCatchUp } from '../services/premium';
import { useStoredSavedMarks } from '../services/savedPhotos';
import { useLiveUpdates } from '../services/socket/useLiveUpdates';
import { useUploadQueue } from '../services/uploads';
import { useInterruptedLink } from './useInterruptedLink';
import { usePurgeOfLeftGroups } from './usePurgeOfLeftGroups';

/** What runs for a signed-in user, whichever screen is open. */
export function BackgroundWork(): ReactNode {
  useLiveUpdates();
  useRefusalNotices();
  usePush();
  useInterruptedLink();
  useAppThemeSync();
  usePurchaseCatchUp();

  useOpenPollDaysKept();
  useCalendarUpkeep();
  useCalendarSync();
  useReminders();
  const { reloadOnZoneChange } = useDevice();
  useEffect(() => reloadOnZoneChange?.(), [reloadOnZoneChange]);

  useEditorFetchedAhead();
  useUploadQueue();
  useBackgroundPublishing();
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
