import type { FollowedCalendar } from '@porchlight/common/contracts/follows';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { confirm, showError, showToast } from '../../../components/feedback';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet } from '../../../components/MenuSheet';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { Spinner } from '../../../components/Spinner';
import { useFollows, useRefreshFollow, useUnfollow } from '../../../services/follows';
import { space } from '../../../theme/scales';
import { useDates } from '../../../utils/dates';
import { describeFieldError } from '../../../utils/errors';
import { useNow } from '../../../utils/serverClock';
import { joinFacts } from '../../../utils/text';
import { RetryRow } from './RetryRow';

function FollowRow({ id, name, eventCount, skipped, refreshedAt, problem }: FollowedCalendar): ReactNode {
  const { t } = useTranslation();
  const when = useDates().ago(refreshedAt, useNow());
  const refreshing = useRefreshFollow(id);
  const removal = useUnfollow(id);
  const [open, setOpen] = useState(false);

  const refresh = (): void =>
    refreshing.mutate(undefined, {
      onSuccess: (fresh) =>
        showToast(fresh.problem ? describeFieldError(fresh.problem, t) : t('follows.upToDate', { name })),
      onError: showError,
    });

  async function stop(): Promise<void> {
    const question = { title: t('follows.stopTitle', { name }), message: t('follows.stopMessage') };
    if (await confirm({ ...question, action: t('follows.stop'), danger: true }))
      removal.mutate(undefined, { onError: showError });
  }

  return (
    <>
      <SettingsRow
        icon={CalendarSync}
        label={name}
        detail={joinFacts(
          t('events.imports.eventCount', { count: eventCount }),
          skipped > 0 && t('follows.skipped', { count: skipped }),
          t('follows.refreshed', { when }),
        )}
        trailing={
          refreshing.isPending || removal.isPending ? (
            <Spinner />
          ) : (
            <IconButton
              icon={EllipsisVertical}
              size={20}
              tone="muted"
              label={t('follows.options', { name })}
              onPress={() => setOpen(true)}
              style={styles.options}
            />
          )
        }
      />
      {!!problem && (
        <Banner
          icon={TriangleAlert}
          text={`${describeFieldError(problem, t)} ${t('follows.keptCopy')}`}
          style={styles.problem}
        />
      )}
      <MenuSheet
        title={name}
        open={open}
        onClose={() => setOpen(false)}
        items={[
          { icon: RefreshCw, label: t('follows.refresh'), onPress: refresh },
          { icon: Trash, label: t('follows.stop'), danger: true, onPress: stop },
        ]}
      />
    </>
  );
}

export function FollowList(): ReactNode {
  const { t } = useTranslation();
  const { data: follows = [], error, refetch } = useFollows();
  if (follows.length === 0 && !error) return null;
  return (
    <SettingsCard caption={t('follows.caption')} footnote={t('follows.hourly')}>
      {follows.map((follow) => (
        <FollowRow key={follow.id} {...follow} />
      ))}
      {error && <RetryRow error={error} onRetry={refetch} />}
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  options: { margin: -10 },
  problem: { marginHorizontal: space.sm, marginBottom: space.sm },
});
