import { useIsFocused } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useWayToGroups } from '../../components/useWayToGroups';
import { useInbox, useMarkInboxRead } from '../../services/notifications';
import type { ScreenProps } from '../../utils/routes';
import { InboxRow } from './InboxRow';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactNode {
  const { t } = useTranslation();
  const wayToGroups = useWayToGroups();
  const inbox = useInbox();
  const { mutate: markRead } = useMarkInboxRead();

  // Looking at the inbox reads it, but what was new stays bold for this visit.
  const [newThisVisit, setNewThisVisit] = useState<string[]>([]);
  const unread =
    useIsFocused() && inbox.isFetchedAfterMount ? (inbox.data?.filter(({ read }) => !read) ?? []) : [];
  const arrived = unread.map(({ id }) => id).filter((id) => !newThisVisit.includes(id));
  if (arrived.length > 0) setNewThisVisit([...newThisVisit, ...arrived]);
  const newestUnreadAt = unread[0]?.lastAt;
  useEffect(() => {
    if (newestUnreadAt) markRead(newestUnreadAt);
  }, [newestUnreadAt, markRead]);

  return (
    <Screen>
      <Header title={t('inbox.title')} onBack={navigation.goBack}>
        <IconButton
          icon={SlidersHorizontal}
          label={t('inbox.settings.open')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </Header>
      <Loaded query={inbox} skeleton={[56, 56, 56, 56, 56]}>
        {(notifications) =>
          notifications.length === 0 ? (
            <EmptyState icon={Bell} text={t('inbox.empty')} action={wayToGroups} />
          ) : (
            <List
              data={notifications}
              pages={inbox}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <InboxRow notification={item} unread={!item.read || newThisVisit.includes(item.id)} />
              )}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
