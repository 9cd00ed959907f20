import { personalColour } from '@porchlight/common/contracts/groups';
import type { BlockedPerson } from '@porchlight/common/contracts/safety';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { showError, showToast } from '../../components/feedback';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen, ScrollBody } from '../../components/Screen';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { Text } from '../../components/Text';
import { useWayToGroups } from '../../components/useWayToGroups';
import { useBlockedPeople, useUnblock } from '../../services/safety';
import { useDates } from '../../utils/dates';
import type { ScreenProps } from '../../utils/routes';

function BlockedRow({ userId, name, createdAt }: BlockedPerson): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const unblocking = useUnblock();
  const unblock = (): Promise<void> =>
    unblocking.mutateAsync(userId).then(() => showToast(t('safety.unblock.done', { name })), showError);
  return (
    <SettingsRow
      leading={<Avatar name={name} colour={personalColour} />}
      label={name}
      detail={t('safety.blocked.since', { date: dates.date(createdAt) })}
      trailing={
        <Button
          compact
          variant="plain"
          label={t('safety.unblock.short')}
          aria-label={t('safety.unblock.action', { name })}
          loading={unblocking.isPending}
          onPress={unblock}
        />
      }
    />
  );
}

export function BlockedPeopleScreen({ navigation }: ScreenProps<'BlockedPeople'>): ReactNode {
  const { t } = useTranslation();
  const wayToGroups = useWayToGroups();
  return (
    <Screen>
      <Header title={t('safety.blocked.title')} onBack={navigation.goBack} />
      <Loaded query={useBlockedPeople()} skeleton={[66, 72]}>
        {(people) =>
          people.length === 0 ? (
            <EmptyState icon={ShieldCheck} text={t('safety.blocked.empty')} action={wayToGroups} />
          ) : (
            <ScrollBody>
              <Text tone="muted">{t('safety.blocked.intro')}</Text>
              <SettingsCard>
                {people.map((person) => (
                  <BlockedRow key={person.userId} {...person} />
                ))}
              </SettingsCard>
            </ScrollBody>
          )
        }
      </Loaded>
    </Screen>
  );
}
