import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { confirm, copyText, openAddress, showError } from '../../../components/feedback';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow, SwitchRow } from '../../../components/SettingsRow';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../contexts/device';
import { useIncludePersonal, useSubscription, useSwitchSubscription } from '../../../services/calendarFiles';
import { space } from '../../../theme/scales';
import { useDates } from '../../../utils/dates';
import { RetryRow } from './RetryRow';

function PersonalEventsRow({ on }: { on: boolean }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useIncludePersonal();

  async function turn(wanted: boolean): Promise<void> {
    const question = {
      title: t('follows.feed.title'),
      message: t('follows.feed.message'),
      action: t('follows.feed.action'),
    };
    if (!wanted || (await confirm(question))) mutate(wanted, { onError: showError });
  }

  return (
    <SwitchRow
      icon={UserRound}
      label={t('follows.feed.label')}
      detail={on ? t('follows.feed.message') : undefined}
      on={on}
      disabled={isPending}
      onChange={turn}
    />
  );
}

export function SubscriptionCard(): ReactNode {
  const { t } = useTranslation();
  const { opensWebcal } = useDevice();
  const dates = useDates();
  const { data, error, refetch } = useSubscription();
  const { data: address, mutate, isPending } = useSwitchSubscription();
  const since = data?.createdAt;

  const turn = (on: boolean): void => mutate(on, { onError: showError });

  async function revoke(then: 'off' | 'renew'): Promise<void> {
    const agreed = await confirm({
      title: t(`events.subscription.${then}Title`),
      message: t('events.subscription.revokeMessage'),
      action: t(`events.subscription.${then}`),
      danger: true,
    });
    if (agreed) turn(then === 'renew');
  }

  const shown = since ? address : undefined;
  return (
    <SettingsCard
      caption={t('events.subscription.caption')}
      footnote={t(shown ? 'events.subscription.shownOnce' : 'events.subscription.help')}
    >
      <SwitchRow
        icon={Link}
        label={t('events.subscription.label')}
        detail={since ? t('events.subscription.since', { date: dates.date(since) }) : undefined}
        on={!!since}
        disabled={!data || isPending}
        onChange={(on) => (on ? turn(true) : revoke('off'))}
      />
      {shown && (
        <Text selectable variant="meta" tone="text" style={styles.address}>
          {shown}
        </Text>
      )}
      {shown && (
        <SettingsRow
          icon={Copy}
          label={t('events.subscription.copy')}
          trailing={null}
          onPress={() => copyText(shown, t('events.subscription.copied'))}
        />
      )}
      {shown && opensWebcal && (
        <SettingsRow
          icon={CalendarPlus}
          label={t('events.subscription.open')}
          onPress={() => openAddress(shown.replace(/^https?/, 'webcal'))}
        />
      )}
      {since && <PersonalEventsRow on={!!data.includesPersonal} />}
      {since && !shown && (
        <SettingsRow
          icon={RefreshCw}
          label={t('events.subscription.renew')}
          disabled={isPending}
          onPress={() => revoke('renew')}
        />
      )}
      {error && !data && <RetryRow error={error} onRetry={refetch} />}
    </SettingsCard>
  );
}

const styles = StyleSheet.create({ address: { paddingHorizontal: space.md, paddingVertical: 14 } });
