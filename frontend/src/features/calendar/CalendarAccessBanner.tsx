import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../components/Banner';
import { useDevice } from '../../contexts/device';
import { useCalendarAccess } from '../../services/deviceCalendar/access';
import { useSyncFailure } from '../../services/deviceCalendar/useCalendarSync';
import { useMe } from '../../services/me';

interface AccessOffBannerProps {
  text: string;
  style?: StyleProp<ViewStyle>;
}

export function AccessOffBanner({ text, style }: AccessOffBannerProps): ReactNode {
  const { t } = useTranslation();
  const { calendar } = useDevice();
  return (
    <Banner
      icon={CalendarOff}
      title={t('calendar.access.off')}
      text={text}
      onPress={() => calendar?.openSettings()}
      style={style}
    />
  );
}

/** Says why meetups do not reach the device's calendar. While they do, it draws nothing. */
export function CalendarAccessBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const access = useCalendarAccess();
  const switchedOn = useMe().data?.calendarSync;
  const { retry } = useSyncFailure();

  if (switchedOn && access === 'denied')
    return <AccessOffBanner text={t('calendar.access.offDetail')} style={style} />;
  return (
    retry && (
      <Banner
        tone="danger"
        icon={CalendarX}
        title={t('calendar.sync.failed')}
        text={t('calendar.sync.tryAgain')}
        onPress={retry}
        style={style}
      />
    )
  );
}
