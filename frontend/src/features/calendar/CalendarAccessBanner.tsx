import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../components/Banner';
import { useDevice } from '../../contexts/device';
import { useCalendarAccess } from '../../services/deviceCalendar/access';
import { useSyncFailure } from '../../services/deviceCalendar/useCalendarSync';
import { useMe } from '../../services/me';
import { useSaveMeetupFile } from './useSaveMeetupFile';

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

interface Props {
  /** Offered as a file where there is no device calendar. */
  meetup?: { id: string; title: string };
  style?: StyleProp<ViewStyle>;
}

/** Says why meetups do not reach the device's calendar. While they do, it draws nothing. */
export function CalendarAccessBanner({ meetup, style }: Props): ReactNode {
  const { t } = useTranslation();
  const { calendar } = useDevice();
  const access = useCalendarAccess();
  const switchedOn = useMe().data?.calendarSync;
  const { retry } = useSyncFailure();
  const saveFile = useSaveMeetupFile();

  if (!calendar && meetup) {
    return (
      <Banner
        icon={CalendarPlus}
        title={t('calendar.access.addByFile')}
        text={t('calendar.entry.saveFileDetail')}
        onPress={() => void saveFile(meetup)}
        style={style}
      />
    );
  }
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
