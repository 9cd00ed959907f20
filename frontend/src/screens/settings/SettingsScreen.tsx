import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { Deferred } from '../../components/Deferred';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { useWords } from '../../contexts/words';
import { CalendarSyncRow } from '../../features/deviceCalendar/CalendarSyncRow';
import { RecentlyDeletedRow } from '../../features/events/RecentlyDeletedRow';
import { Bell } from '../../features/inbox/Bell';
import { space } from '../../theme/scales';
import { AccountCard } from './AccountCard';
import { AppearanceCard } from './AppearanceCard';
import { Colophon } from './Colophon';
import { ExportMyDataRow } from './ExportMyDataRow';
import { MyProfile } from './MyProfile';
import { SubscriptionCard } from './SubscriptionCard';

export function SettingsScreen(): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  return (
    <Screen>
      <Header title={t('general.tabs.settings')}>
        <Bell />
      </Header>
      <Deferred>
        <ScrollBody gap={space.lg}>
          <MyProfile />
          <SettingsCard caption={t('settings.inGroups')}>
            <SettingsRow
              glyph={UsersRound}
              label={t('settings.profiles')}
              onPress={() => navigate('Profiles')}
            />
            <SettingsRow
              glyph={BellRing}
              label={t('settings.notifications')}
              onPress={() => navigate('NotificationSettings')}
            />
          </SettingsCard>
          <AppearanceCard />
          <SettingsCard caption={t('general.tabs.calendar')}>
            <CalendarSyncRow />
            <SettingsRow
              glyph={CalendarPlus}
              label={t('settings.otherCalendars')}
              onPress={() => navigate('OtherCalendars')}
            />
            <RecentlyDeletedRow />
          </SettingsCard>
          <SubscriptionCard />
          <SettingsCard caption={t('settings.yourData')}>
            <SettingsRow
              glyph={BookOpen}
              label={t('exporting.blog.pick')}
              detail={t('exporting.blog.detail')}
              onPress={() => navigate('ExportBlogs')}
            />
            <ExportMyDataRow />
          </SettingsCard>
          <AccountCard />
          <Colophon />
        </ScrollBody>
      </Deferred>
    </Screen>
  );
}
