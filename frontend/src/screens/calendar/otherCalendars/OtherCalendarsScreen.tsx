import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showError } from '../../../components/feedback';
import { Header } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { Screen, ScrollBody } from '../../../components/Screen';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { Spinner } from '../../../components/Spinner';
import { PhoneCalendarsCard } from '../../../features/calendar/PhoneCalendarsCard';
import { RecentlyDeletedRow } from '../../../features/calendar/RecentlyDeletedRow';
import { useExportCalendar } from '../../../services/calendarFiles';
import { space } from '../../../theme/scales';
import type { ScreenProps } from '../../../utils/routes';
import { FollowCard } from './FollowCard';
import { FollowList } from './FollowList';
import { ImportCard } from './ImportCard';
import { ImportList } from './ImportList';
import { SubscriptionCard } from './SubscriptionCard';

function ExportCard(): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, data } = useExportCalendar();
  return (
    <SettingsCard
      caption={t('events.export.caption')}
      footnote={data?.fitsOneFile === false ? t('events.export.inParts') : undefined}
    >
      <SettingsRow
        icon={CalendarDays}
        label={t('events.export.action')}
        detail={t('events.export.detail')}
        trailing={isPending ? <Spinner /> : <Icon icon={Download} size={18} tone="muted" />}
        disabled={isPending}
        onPress={() => mutate(undefined, { onError: showError })}
      />
    </SettingsCard>
  );
}

export function OtherCalendarsScreen({ navigation }: ScreenProps<'OtherCalendars'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('events.otherCalendars')} onBack={navigation.goBack} />
      <ScrollBody gap={space.lg}>
        <FollowCard />
        <FollowList />
        <ImportCard />
        <ImportList />
        <PhoneCalendarsCard />
        <SubscriptionCard />
        <ExportCard />
        <SettingsCard>
          <RecentlyDeletedRow />
        </SettingsCard>
      </ScrollBody>
    </Screen>
  );
}
