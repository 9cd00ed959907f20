import type { NotificationKind } from '@porchlight/common/contracts/notifications';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { showError } from '../../components/feedback';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen, ScrollBody } from '../../components/Screen';
import { SettingsCard } from '../../components/SettingsCard';
import { SwitchRow, type SettingsRowProps } from '../../components/SettingsRow';
import { useDevice } from '../../contexts/device';
import { useGroups } from '../../services/groups';
import { useMute, useNotificationSettings, type MuteTarget } from '../../services/notifications';
import { space } from '../../theme/scales';
import { groupSections, type GroupSection, type ScreenProps } from '../../utils/routes';
import { kindIcons } from './InboxRow';

interface Props extends Pick<SettingsRowProps, 'label' | 'icon' | 'leading'> {
  target: MuteTarget;
  muted: boolean;
}

/** A kind's switch is on while it is heard; a group's is on while it is muted. */
function MuteSwitch({ target, muted, ...row }: Props): ReactNode {
  const mute = useMute(target);
  const onMeansMuted = 'groupId' in target;
  return (
    <SwitchRow
      {...row}
      on={(mute.isPending ? mute.variables : muted) === onMeansMuted}
      onChange={(on) => mute.mutate(on === onMeansMuted, { onError: showError })}
    />
  );
}

/** Members always hear that their group has gone or is back. */
type OptionalKind = Exclude<NotificationKind, 'groupDeleted' | 'groupRestored'>;

const kindsBySection: Record<GroupSection, OptionalKind[]> = {
  meetups: [
    'newPoll',
    'newDates',
    'nudge',
    'deadlineNear',
    'deadlinePassed',
    'confirmed',
    'changed',
    'cancelled',
    'chat',
  ],
  flash: ['flash', 'flashComments', 'flashExpiring'],
  blog: ['newPost', 'newPart', 'comments', 'hearts'],
  members: ['newMember'],
};

export function NotificationSettingsScreen({ navigation }: ScreenProps<'NotificationSettings'>): ReactNode {
  const { t } = useTranslation();
  const { push } = useDevice();
  const settings = useNotificationSettings();
  const groups = useGroups().data ?? [];
  return (
    <Screen>
      <Header title={t('inbox.settings.title')} onBack={navigation.goBack} />
      <Loaded query={settings} skeleton={[300, 100, 100]}>
        {({ kindsOff, mutedGroupIds }) => (
          <ScrollBody gap={space.lg}>
            {!push && <Banner icon={Bell} text={t('inbox.settings.inboxOnly')} />}
            {groupSections.map((section) => (
              <SettingsCard key={section} caption={t(`general.sections.${section}`)}>
                {kindsBySection[section].map((kind) => (
                  <MuteSwitch
                    key={kind}
                    target={{ kind }}
                    icon={kindIcons[kind]}
                    label={t(`inbox.kinds.${kind}`)}
                    muted={kindsOff.includes(kind)}
                  />
                ))}
              </SettingsCard>
            ))}
            {groups.length > 0 && (
              <SettingsCard caption={t('inbox.settings.mute')} footnote={t('inbox.settings.muteNote')}>
                {groups.map(({ id, name, colour }) => (
                  <MuteSwitch
                    key={id}
                    target={{ groupId: id }}
                    leading={<Avatar name={name} colour={colour} size={24} />}
                    label={t('inbox.settings.muteGroup', { group: name })}
                    muted={mutedGroupIds.includes(id)}
                  />
                ))}
              </SettingsCard>
            )}
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
