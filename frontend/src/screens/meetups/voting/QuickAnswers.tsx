import type { Answer, Poll, PollOption } from '@porchlight/common/contracts/polls';
import { clashesOf } from '@porchlight/common/rules/clash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSession } from '../../../contexts/session';
import { describeOption } from '../../../features/meetups/optionLabels';
import { isChecked, type Schedule } from '../../../features/meetups/useMySchedule';
import { space } from '../../../theme/scales';
import { useDates } from '../../../utils/dates';
import { OptionLabel } from '../OptionLabel';
import { useSend } from '../pendingWrites';
import { titlesOf } from '../pollStatus';
import { AnswerButtons } from './AnswerButtons';

interface Props {
  poll: Poll;
  /** Those that take votes. */
  options: PollOption[];
  schedule: Schedule;
}

type AnswerOf = (option: PollOption) => Answer | undefined;

/** No where my calendar clashes and yes where it is free. A day that could not be checked is left to me. */
function CalendarAnswers({
  poll,
  options,
  schedule,
  onSend,
}: Props & { onSend(answerOf: AnswerOf): void }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const [corrected, setCorrected] = useState<Record<string, Answer>>({});
  const clashesWith = (option: PollOption): string => titlesOf(clashesOf(option, schedule.entries, poll.id));
  const answerOf: AnswerOf = (option) =>
    corrected[option.id] ?? (clashesWith(option) ? 'no' : isChecked(option, schedule) ? 'yes' : undefined);
  return (
    <>
      <Text variant="meta">{t('meetups.quick.review')}</Text>
      {options.map((option) => {
        const titles = clashesWith(option);
        const otherwise = t(isChecked(option, schedule) ? 'meetups.quick.free' : 'meetups.notChecked');
        return (
          <Card key={option.id} variant="hairline" style={styles.card}>
            <View>
              <OptionLabel option={option} />
              <Text variant="meta" tone={titles ? 'danger' : 'muted'}>
                {titles ? t('meetups.overlaps', { titles }) : otherwise}
              </Text>
            </View>
            <AnswerButtons
              label={describeOption(option, dates, t)}
              mine={answerOf(option)}
              isPending={false}
              onAnswer={(answer) => setCorrected({ ...corrected, [option.id]: answer })}
            />
          </Card>
        );
      })}
      <Button label={t('meetups.quick.send')} onPress={() => onSend(answerOf)} />
    </>
  );
}

/** Answers every option at once. */
export function QuickAnswers({ poll, options, schedule }: Props): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const send = useSend(poll);
  const [isReviewing, setReviewing] = useState(false);
  // Once offered it stays, or my last answer would pull the options from under the thumb.
  const [isOffered, setOffered] = useState(false);
  if (!isOffered && options.length > 1 && options.some(({ answers }) => !answers[userId])) setOffered(true);
  if (!isOffered) return null;

  function sendAll(answerOf: AnswerOf): void {
    setReviewing(false);
    for (const option of options) {
      const answer = answerOf(option);
      if (answer && answer !== option.answers[userId]) send({ kind: 'vote', optionId: option.id, answer });
    }
  }

  return (
    <Row wrap style={styles.chips}>
      <Chip label={t('meetups.quick.yesToAll')} onPress={() => sendAll(() => 'yes')} />
      <Chip label={t('meetups.quick.fromCalendar')} onPress={() => setReviewing(true)} />
      <Sheet open={isReviewing} onClose={() => setReviewing(false)} title={t('meetups.quick.fromCalendar')}>
        <CalendarAnswers poll={poll} options={options} schedule={schedule} onSend={sendAll} />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0, marginVertical: -6 },
  card: { gap: space.sm, padding: 11 },
});
