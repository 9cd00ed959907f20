import type { ReactNode } from 'react';
import { Deferred } from '../../../components/Deferred';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { SettingsCard } from '../../../components/SettingsCard';
import { useWords } from '../../../contexts/words';
import { PhoneCalendarsCard } from '../../../features/deviceCalendar/PhoneCalendarsCard';
import { RecentlyDeletedRow } from '../../../features/events/RecentlyDeletedRow';
import { space } from '../../../theme/scales';
import type { ScreenProps } from '../../../utils/routes';
import { ExportCard } from './ExportCard';
import { ImportCard } from './ImportCard';
import { ImportList } from './ImportList';
import { SubscriptionCard } from './SubscriptionCard';

export function OtherCalendarsScreen({ navigation }: ScreenProps<'OtherCalendars'>): ReactNode {
  const { t } = useWords();
  return (
    <Screen>
      <Header title={t('events.otherCalendars')} onBack={navigation.goBack} />
      <Deferred>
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
      </Deferred>
    </Screen>
  );
}
