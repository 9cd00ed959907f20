import { eventLimits } from '@porchlight/common/contracts/events';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { confirm, showError } from '../../../components/feedback';
import { Header } from '../../../components/Header';
import { List } from '../../../components/List';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useWrite } from '../../../services/client/useWrite';
import { useDeletedEvents, useEventWrites } from '../../../services/events';
import { space } from '../../../theme/scales';
import { useOnline } from '../../../utils/appState';
import type { ScreenProps } from '../../../utils/routes';
import { DeletedEventRow } from './DeletedEventRow';

const term = { days: eventLimits.deletedDays };

export function RecentlyDeletedScreen({ navigation }: ScreenProps<'RecentlyDeleted'>): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const deleted = useDeletedEvents();
  const erasing = useWrite({ mutationFn: useEventWrites().eraseAll, onError: (error) => showError(error) });

  async function eraseAll(): Promise<void> {
    const newest = deleted.data?.[0];
    const agreed = await confirm({
      title: t('events.deleted.eraseAllTitle'),
      message: t('events.deleted.eraseMessage'),
      action: t('events.deleted.erase'),
      danger: true,
    });
    if (agreed && newest) erasing.mutate(newest.deletedAt);
  }

  const toCalendar = {
    label: t('events.deleted.toCalendar'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Calendar' }),
  };

  return (
    <Screen>
      <Header title={t('events.deleted.title')} onBack={navigation.goBack} />
      <Loaded query={deleted} skeleton={[36, 72, 72, 72]}>
        {(events) =>
          events.length === 0 ? (
            <EmptyState icon={ArchiveRestore} text={t('events.deleted.empty', term)} action={toCalendar} />
          ) : (
            <List
              data={events}
              pages={deleted}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <DeletedEventRow key={item.id} event={item} />}
              ListHeaderComponent={
                <Text variant="meta" style={styles.help}>
                  {online ? t('events.deleted.help', term) : t('events.deleted.offline')}
                </Text>
              }
              ListFooterComponent={
                deleted.hasNextPage ? undefined : (
                  <Button
                    variant="danger"
                    label={t('events.deleted.eraseAll')}
                    loading={erasing.isPending}
                    disabled={!online}
                    onPress={eraseAll}
                    style={styles.eraseAll}
                  />
                )
              }
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ help: { marginBottom: space.sm }, eraseAll: { marginTop: space.lg } });
