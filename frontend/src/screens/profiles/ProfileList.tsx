import { profileLimits } from '@porchlight/common/contracts/profiles';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { NotHereYet } from '../../components/NotHereYet';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { Tag } from '../../components/Tag';
import { useWords } from '../../contexts/words';
import { useMe } from '../../services/me';
import { useProfiles } from '../../services/profiles';
import { space } from '../../theme/scales';
import { ProfileRow } from './ProfileRow';
import type { ProfileChoices } from './useProfileChoices';

export function ProfileList({ groupId, choices }: { groupId: string; choices: ProfileChoices }): ReactNode {
  const { t } = useWords();
  const isPremium = useMe().data?.isPremium;
  const { data: profiles, error, refetch } = useProfiles(groupId);
  if (!profiles)
    return (
      <NotHereYet error={error} offline={t('general.offlineEmpty')} skeleton={[100]} onRetry={refetch} />
    );
  return (
    <View style={styles.list}>
      <SettingsCard>
        {profiles.map((profile) => (
          <ProfileRow key={profile.id} profile={profile} choices={choices} />
        ))}
        {profiles.length < profileLimits.perGroup && (
          <SettingsRow
            label={t('groups.profiles.add')}
            leading={
              <View style={styles.plus}>
                <Icon glyph={Plus} tone="accent" />
              </View>
            }
            trailing={isPremium ? null : <Tag label={t('groups.profiles.premium')} />}
            onPress={() => choices.edit()}
          />
        )}
      </SettingsCard>
      <InlineError error={choices.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  plus: { width: 40, alignItems: 'center' },
});
