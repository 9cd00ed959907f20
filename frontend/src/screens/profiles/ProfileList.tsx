import { profileLimits } from '@porchlight/common/contracts/profiles';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { Loaded } from '../../components/Loaded';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { Tag } from '../../components/Tag';
import { useMe } from '../../services/me';
import { useProfiles } from '../../services/profiles';
import { space } from '../../theme/scales';
import { ProfileRow } from './ProfileRow';
import type { ProfileChoices } from './useProfileChoices';

export function ProfileList({ groupId, choices }: { groupId: string; choices: ProfileChoices }): ReactNode {
  const { t } = useTranslation();
  const isPremium = useMe().data?.isPremium;
  const query = useProfiles(groupId);
  return (
    <View style={query.data ? styles.list : styles.unloaded}>
      <Loaded query={query} skeleton={[116]}>
        {(profiles) => (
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
        )}
      </Loaded>
      <InlineError error={choices.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  // The skeleton brings its own gutter.
  unloaded: { marginHorizontal: -space.gutter, marginVertical: -space.sm },
  plus: { width: 40, alignItems: 'center' },
});
