import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineError } from '../../../components/Banner';
import { SettingsCard } from '../../../components/SettingsCard';
import { SwitchRow } from '../../../components/SettingsRow';
import { useDevice } from '../../../contexts/device';
import { AccessOffBanner } from '../../../features/calendar/CalendarAccessBanner';
import { BirthdayRow } from '../../../features/sharing/BirthdayRow';
import { useCalendarAccess } from '../../../services/deviceCalendar/access';
import { useCountPhone } from '../../../services/deviceCalendar/busyTimes';
import { useShareFreeTimes, useSharing } from '../../../services/sharing';

export function SharingCard({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const { calendar } = useDevice();
  const access = useCalendarAccess();
  const { data: sharing, error } = useSharing();
  const times = useShareFreeTimes(groupId);
  const phone = useCountPhone();
  const shares = times.isPending ? times.variables : !!sharing?.freeTimeGroupIds.includes(groupId);
  const phoneCounts = phone.isPending ? phone.variables : !!sharing?.phoneCounts;
  return (
    <>
      <SettingsCard caption={t('sharing.caption')}>
        <SwitchRow
          icon={CalendarClock}
          label={t('sharing.busy')}
          detail={t('sharing.busyDetail')}
          on={shares}
          disabled={!sharing}
          onChange={(on) => times.mutate(on)}
        />
        {shares && calendar && (
          <SwitchRow
            icon={Smartphone}
            label={t('sharing.phone')}
            detail={t('sharing.phoneDetail')}
            on={phoneCounts}
            onChange={(on) => phone.mutate(on)}
          />
        )}
        <BirthdayRow groupId={groupId} />
      </SettingsCard>
      {shares && phoneCounts && access === 'denied' && (
        <AccessOffBanner text={t('sharing.phoneNeedsAccess')} />
      )}
      <InlineError error={times.error ?? phone.error ?? (!sharing && error)} />
    </>
  );
}
