import type { ReactNode } from 'react';
import { usePurgeOfLeftGroups } from './usePurgeOfLeftGroups';
import { usePush } from '../features/inbox/usePush';
import { useAppThemeSync } from '../features/appTheme/useAppThemeSync';
import { useRefusalNotices } from '../features/meetups/refusals';
import { useOpenPollDaysKept } from '../features/meetups/useMySchedule';
import { Paywall } from '../features/paywall/Paywall';
import { useSavingEndsWithSession } from '../features/photos/useSavePhotos';
import { useFlashExpiry } from '../services/flash';
import { useStoredSavedMarks } from '../services/savedPhotos';
import { useUploadQueue } from '../services/uploads';
import { useEndExportsWithSession } from '../services/exports';
import { usePurchaseCatchUp } from '../services/premium';
import { useLiveUpdates } from '../services/socket/useLiveUpdates';
import { useReminders } from '../features/reminders/useReminders';
import { useCalendarUpkeep } from '../services/calendarUpkeep';
import { useCalendarSync } from '../services/deviceCalendar/useCalendarSync';

/** What runs for a signed-in user, whichever screen is open. */
export function BackgroundWork(): ReactNode {
  useAppThemeSync();
  usePurchaseCatchUp();
  useEndExportsWithSession();
  useLiveUpdates();
  useUploadQueue();
  useFlashExpiry();
  useStoredSavedMarks();
  useSavingEndsWithSession();
  useRefusalNotices();
  useOpenPollDaysKept();
  useCalendarUpkeep();
  useCalendarSync();
  useReminders();
  usePurgeOfLeftGroups();
  usePush();
  return <Paywall />;
}
