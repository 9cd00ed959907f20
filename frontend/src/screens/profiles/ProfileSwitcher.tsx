import type { Group } from '@porchlight/common/contracts/groups';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Sheet, useAfterSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ProfileAvatar } from '../../features/account/ProfileAvatar';
import { radius, TOUCH_SIZE } from '../../theme/scales';
import { ProfileList } from './ProfileList';
import { useProfileChoices, type ProfileChoices } from './useProfileChoices';

export function ProfileSwitcher({ group: { id, activeProfile } }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const [choices, editor] = useProfileChoices(id, { onSwitched: close, onAdded: () => setOpen(true) });

  const { closeThen, onGone } = useAfterSheet(close);
  const choicesAfterClose: ProfileChoices = {
    ...choices,
    edit: (profile) => closeThen(() => choices.edit(profile)),
    activate: (profile) =>
      profile.isReadOnly ? closeThen(() => choices.activate(profile)) : choices.activate(profile),
  };

  return (
    <>
      <Touchable
        label={t('groups.profiles.mine', { name: activeProfile.nickname })}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <ProfileAvatar author={activeProfile} />
      </Touchable>
      <Sheet title={t('groups.profiles.here')} open={open} onClose={close} onGone={onGone}>
        <ProfileList groupId={id} choices={choicesAfterClose} />
        <Text variant="meta">{t('groups.profiles.oneVote')}</Text>
      </Sheet>
      {editor}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    marginRight: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
