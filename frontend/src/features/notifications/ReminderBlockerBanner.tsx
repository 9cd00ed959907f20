import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useDevice } from '../../contexts/device';
import { useReminderBlocker } from '../../services/reminders';

/** Leads to the phone's setting that would silence or delay a reminder, if there is one. */
export function ReminderBlockerBanner(): ReactNode {
  const { t } = useTranslation();
  const { reminders } = useDevice();
  const blocker = useReminderBlocker();
  return (
    blocker && (
      <Banner
        icon={BellOff}
        title={t(`calendar.reminders.${blocker}`)}
        text={t(`calendar.reminders.${blocker}Detail`)}
        onPress={() => reminders?.openSettings(blocker)}
      />
    )
  );
}
