import { answer, type Answer, type Poll } from '@porchlight/common/contracts/polls';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { usePalette } from '../../../contexts/palette';
import { Faces } from '../../../features/account/Faces';
import { ProfileAvatar } from '../../../features/account/ProfileAvatar';
import { answerStyles } from '../../../features/meetups/answerStyles';
import { useMembers } from '../../../services/groups';
import { radius, space, TOUCH_SIZE } from '../../../theme/scales';
import { joinFacts } from '../../../utils/text';
import { RemindButton } from '../voting/RemindButton';

interface ButtonsProps {
  mine?: Answer;
  isPending: boolean;
  onAnswer(answer: Answer): void;
}

export function AttendanceButtons({ mine, isPending, onAnswer }: ButtonsProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Row role="radiogroup" aria-label={t('meetup.question')} gap={6} style={styles.buttons}>
      {answer.options.map((one) => {
        const { icon, ink } = answerStyles[one];
        const isMine = one === mine;
        const isWaiting = isMine && isPending;
        const tone = isMine ? 'ground' : 'text';
        const words = t(`meetup.answers.${one}`);
        return (
          <Touchable
            key={one}
            role="radio"
            label={isWaiting ? `${words}, ${t('meetup.sending')}` : words}
            aria-checked={isMine}
            onPress={() => onAnswer(one)}
            style={[styles.button, { backgroundColor: palette[isMine ? ink : 'fill'] }]}
          >
            <Icon icon={isWaiting ? Clock : icon} size={16} tone={tone} />
            <Text variant="label" tone={tone} centred maxFontSizeMultiplier={1.5}>
              {words}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

interface AttendeesProps {
  poll: Poll;
  isOver: boolean;
  mayRemind: boolean;
}

/** Faces and counts, which open everyone's answer. */
export function Attendees({ poll, isOver, mayRemind }: AttendeesProps): ReactNode {
  const { t } = useTranslation();
  const members = useMembers(poll.groupId).data ?? [];
  const [open, setOpen] = useState(false);
  const whoSaid = (given?: Answer): typeof members =>
    members.filter(({ userId }) => poll.attendance[userId] === given);
  const counted = (given: Answer, key: 'meetups.going' | `meetup.${'went' | 'maybe' | 'cannot'}`): string => {
    const count = Object.values(poll.attendance).filter((one) => one === given).length;
    return count > 0 ? t(key, { count }) : '';
  };
  const counts = joinFacts(
    counted('yes', isOver ? 'meetup.went' : 'meetups.going'),
    counted('maybe', 'meetup.maybe'),
    !isOver && counted('no', 'meetup.cannot'),
  );
  const going = whoSaid('yes');
  if (isOver && !counts) return null;
  return (
    <>
      <Touchable disabled={members.length === 0} onPress={() => setOpen(true)} style={styles.summary}>
        {going.length > 0 ? (
          <Faces authors={going.map(({ profile }) => profile)} size={32} />
        ) : (
          <Icon icon={Users} size={20} tone="muted" />
        )}
        <Text variant="meta" style={styles.counts}>
          {counts || t('meetup.noAnswers')}
        </Text>
        <Icon icon={ChevronRight} size={18} tone="muted" />
      </Touchable>
      <Sheet open={open} onClose={() => setOpen(false)} title={isOver ? poll.title : t('meetup.whoIsGoing')}>
        {[...answer.options, undefined].map(
          (given) =>
            whoSaid(given).length > 0 && (
              <SettingsCard key={given ?? 'none'} caption={t(`meetup.attendees.${given ?? 'none'}`)}>
                {whoSaid(given).map(({ userId, profile }) => (
                  <SettingsRow
                    key={userId}
                    label={profile.nickname}
                    leading={<ProfileAvatar author={profile} size={24} />}
                  />
                ))}
              </SettingsCard>
            ),
        )}
        {mayRemind && <RemindButton poll={poll} unanswered={whoSaid()} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '28%',
    paddingHorizontal: 6,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
    borderRadius: radius.sm,
  },
  summary: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: radius.sm,
  },
  counts: { flex: 1 },
});
