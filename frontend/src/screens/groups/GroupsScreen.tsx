import type { GroupSummary } from '@porchlight/common/contracts/groups';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Loaded } from '../../components/Loaded';
import { Screen, ScrollBody } from '../../components/Screen';
import { HomeScreenHint } from '../../features/account/HomeScreenHint';
import { Bell } from '../../features/notifications/Bell';
import { space } from '../../theme/scales';
import { useNow } from '../../utils/serverClock';
import { DeletedGroups } from './DeletedGroups';
import { GroupCover } from './GroupCover';
import { BestMemory } from './GroupPhotos';
import { JoinSheet } from './joining/JoinSheet';
import { NewGroupSheet } from './NewGroupSheet';
import { StrandedDrafts } from './StrandedDrafts';
import { useLiveGroups } from './useLiveGroups';
import { VoteBanners } from './VoteBanners';

const isOutdated = ({ nextMeetup, flash }: GroupSummary, now: number): boolean =>
  [nextMeetup?.end, flash?.expiresAt].some((moment) => moment && Date.parse(moment) <= now);

function GroupList({ onAdd }: { onAdd(way: 'create' | 'join'): void }): ReactNode {
  const { t } = useTranslation();
  const query = useLiveGroups();
  const now = useNow();

  // Nothing is announced when a meetup ends or a photo's day runs out.
  const { data, refetch } = query;
  const hasOutdated = data?.some((group) => isOutdated(group, now));
  useEffect(() => {
    if (hasOutdated) void refetch();
  }, [hasOutdated, refetch]);

  const drawCover = ({ item }: { item: GroupSummary }): ReactElement => <GroupCover group={item} now={now} />;
  const joinButton = (
    <Button variant="outlined" label={t('groups.join.withCode')} onPress={() => onAdd('join')} />
  );
  return (
    <Loaded query={query} skeleton={[140, 140, 140]}>
      {(groups) =>
        groups.length ? (
          <List
            data={groups}
            keyExtractor={({ id }) => id}
            renderItem={drawCover}
            ListHeaderComponent={<VoteBanners groups={groups} now={now} />}
            ListFooterComponent={
              <>
                <BestMemory groups={groups} />
                {joinButton}
                <DeletedGroups now={now} />
                <StrandedDrafts groups={groups} />
              </>
            }
          />
        ) : (
          <ScrollBody>
            <View style={styles.empty}>
              <View>
                <EmptyState icon={Users} text={t('groups.empty')} />
              </View>
              <View style={styles.ways}>
                <Button label={t('groups.create')} onPress={() => onAdd('create')} />
                {joinButton}
              </View>
            </View>
            <DeletedGroups now={now} />
            <StrandedDrafts groups={groups} />
          </ScrollBody>
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.lg },
  ways: { gap: 12, minWidth: 240, maxWidth: '100%', alignSelf: 'center' },
});

export function GroupsScreen(): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'create' | 'join'>();
  const closeSheet = (): void => setSheet(undefined);
  return (
    <Screen>
      <Header title={t('general.tabs.groups')}>
        <IconButton icon={Plus} label={t('groups.new')} onPress={() => setSheet('create')} />
        <Bell />
      </Header>
      <GroupList onAdd={setSheet} />
      <HomeScreenHint />
      <NewGroupSheet open={sheet === 'create'} onClose={closeSheet} />
      <JoinSheet open={sheet === 'join'} onClose={closeSheet} />
    </Screen>
  );
}
