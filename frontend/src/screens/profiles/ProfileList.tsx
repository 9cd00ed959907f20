import { profileLimits, type Profile } from '@porchlight/common/contracts/profiles';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineError } from '../../components/Banner';
import { showError } from '../../components/feedback';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { Row } from '../../components/Row';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ProfileAvatar } from '../../features/account/ProfileAvatar';
import { useMe } from '../../services/me';
import { useProfiles, useRetireProfile } from '../../services/profiles';
import { space } from '../../theme/scales';
import { confirmRemoval } from './ProfileSheet';
import type { ProfileChoices } from './useProfileChoices';

function ProfileRow({ profile, choices }: { profile: Profile; choices: ProfileChoices }): ReactNode {
  const { t } = useTranslation();
  const retire = useRetireProfile(profile.groupId);
  const isActive = choices.comingId ? choices.comingId === profile.id : profile.isActive;
  return (
    <Row gap={0} style={styles.row}>
      <Touchable
        role="radio"
        aria-checked={isActive}
        onPress={() => choices.activate(profile)}
        style={styles.choice}
      >
        <ProfileAvatar author={profile} size={40} />
        <View style={styles.words}>
          <Text variant={isActive ? 'strong' : 'body'} numberOfLines={1}>
            {profile.nickname}
          </Text>
          {isActive && <Text variant="meta">{t('groups.profiles.active')}</Text>}
          {profile.isReadOnly && <Text variant="meta">{t('groups.profiles.readOnly')}</Text>}
        </View>
        {isActive && <Icon icon={Check} size={20} tone="accent" />}
      </Touchable>
      {profile.isReadOnly && (
        <IconButton
          icon={Trash}
          size={18}
          tone="danger"
          label={t('groups.profiles.remove')}
          disabled={retire.isPending}
          onPress={async () =>
            (await confirmRemoval(profile)) && retire.mutate(profile.id, { onError: showError })
          }
        />
      )}
      <IconButton
        icon={profile.isReadOnly ? Lock : Pencil}
        size={18}
        tone="muted"
        label={t('groups.profiles.editNamed', { name: profile.nickname })}
        onPress={() => choices.edit(profile)}
      />
    </Row>
  );
}

export function ProfileList({ groupId, choices }: { groupId: string; choices: ProfileChoices }): ReactNode {
  const { t } = useTranslation();
  const isPremium = useMe().data?.isPremium;
  const { data: profiles, error, refetch } = useProfiles(groupId);
  if (!profiles)
    return (
      <LoadingState error={error} offline={t('general.offlineEmpty')} skeleton={[100]} onRetry={refetch} />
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
                <Icon icon={Plus} tone="accent" />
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
  row: { paddingRight: space.xs },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: 12,
  },
  words: { flex: 1 },
});
