import { mailTopic, type MailSettings, type MailTopic } from '@porchlight/common/contracts/mail';
import type { NotificationKind } from '@porchlight/common/contracts/notifications';
import Bell from 'lucide-react-native/icons/bell';
import MailX from 'lucide-react-native/icons/mail-x';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { showError } from '../../components/feedback';
import { Header } from '../../components/Header';
import type { IconComponent } from '../../components/Icon';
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

/** A kind's or a mail's switch is on while it is heard; a group's is on while it is muted. */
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

const topicIcons: Record<MailTopic, IconComponent> = {
  polls: kindIcons.newPoll,
  meetups: kindIcons.confirmed,
  meetupReminders: kindIcons.changed,
  eventReminders: kindIcons.eventReminder,
  digest: Newspaper,
};

function MailSwitches({ topicsOff, blocker }: MailSettings): ReactNode {
  const { t } = useTranslation();
  const wanted = mailTopic.options.find((topic) => !topicsOff.includes(topic));
  const resume = useMute({ topic: wanted ?? 'meetups' });
  if (blocker === 'serverOff') return null;
  if (blocker === 'noAddress') return <Banner icon={MailX} text={t('mail.settings.noAddress')} />;
  return (
    <>
      {blocker === 'refused' && !!wanted && (
        <Banner
          icon={MailX}
          tone="danger"
          title={t('mail.settings.refused')}
          text={t('mail.settings.refusedDetail')}
          onPress={() => resume.mutate(false, { onError: showError })}
        />
      )}
      <SettingsCard caption={t('mail.settings.title')} footnote={t('mail.settings.note')}>
        {mailTopic.options.map((topic) => (
          <MuteSwitch
            key={topic}
            target={{ topic }}
            icon={topicIcons[topic]}
            label={t(`mail.topics.${topic}`)}
            muted={topicsOff.includes(topic)}
          />
        ))}
      </SettingsCard>
    </>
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
    'meetupReminder',
    'morningAfter',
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
        {({ kindsOff, mutedGroupIds, mail }) => (
          <ScrollBody gap={space.lg}>
            {!push && <Banner icon={Bell} text={t('inbox.settings.inboxOnly')} />}
            <MailSwitches {...mail} />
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
            <SettingsCard caption={t('inbox.myCalendar')}>
              <MuteSwitch
                target={{ kind: 'eventReminder' }}
                icon={kindIcons.eventReminder}
                label={t('inbox.kinds.eventReminder')}
                muted={kindsOff.includes('eventReminder')}
              />
            </SettingsCard>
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
