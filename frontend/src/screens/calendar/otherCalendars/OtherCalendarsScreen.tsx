import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { Screen, ScrollBody } from '../../../components/Screen';
import { SettingsCard } from '../../../components/SettingsCard';
import { PhoneCalendarsCard } from '../../../features/calendar/PhoneCalendarsCard';
import { RecentlyDeletedRow } from '../../../features/calendar/RecentlyDeletedRow';
import { space } from '../../../theme/scales';
import type { ScreenProps } from '../../../utils/routes';
import { ExportCard } from './ExportCard';
import { ImportCard } from './ImportCard';
import { ImportList } from './ImportList';
import { SubscriptionCard } from './SubscriptionCard';

export function OtherCalendarsScreen({ navigation }: ScreenProps<'OtherCalendars'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('events.otherCalendars')} onBack={navigation.goBack} />
      <ScrollBody gap={space.lg}>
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
