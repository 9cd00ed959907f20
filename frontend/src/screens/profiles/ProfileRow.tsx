import type { Profile } from '@porchlight/common/contracts/profiles';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { showFault } from '../../components/feedback';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useWords } from '../../contexts/words';
import { ProfileAvatar } from '../../features/people/ProfileAvatar';
import { useRetireProfile } from '../../services/profiles';
import { space } from '../../theme/scales';
import { confirmRemoval } from './ProfileSheet';
import type { ProfileChoices } from './useProfileChoices';

export function ProfileRow({ profile, choices }: { profile: Profile; choices: ProfileChoices }): ReactNode {
  const { t } = useWords();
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
          <Text kind={isActive ? 'strong' : 'body'} numberOfLines={1}>
            {profile.nickname}
          </Text>
          {isActive && <Text kind="meta">{t('groups.profiles.active')}</Text>}
          {profile.isReadOnly && <Text kind="meta">{t('groups.profiles.readOnly')}</Text>}
        </View>
        {isActive && <Icon glyph={Check} size={20} tone="accent" />}
      </Touchable>
      {profile.isReadOnly && (
        <IconButton
          glyph={Trash}
          size={18}
          tone="danger"
          label={t('groups.profiles.remove')}
          disabled={retire.isPending}
          onPress={async () =>
            (await confirmRemoval(profile)) && retire.mutate(profile.id, { onError: showFault })
          }
        />
      )}
      <IconButton
        glyph={profile.isReadOnly ? Lock : Pencil}
        size={18}
        tone="muted"
        label={t('groups.profiles.editNamed', { name: profile.nickname })}
        onPress={() => choices.edit(profile)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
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
