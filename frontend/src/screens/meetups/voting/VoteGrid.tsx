import type { Member } from '@porchlight/common/contracts/members';
import type { Answer, Poll, PollOption } from '@porchlight/common/contracts/polls';
import { isPast, isSameTime, leadingOptions } from '@porchlight/common/rules/polls';
import Minus from 'lucide-react-native/icons/minus';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { usePalette } from '../../../contexts/palette';
import { ProfileAvatar } from '../../../features/account/ProfileAvatar';
import { answerStyles } from '../../../features/meetups/answerStyles';
import { describeOption } from '../../../features/meetups/optionLabels';
import { radius, space } from '../../../theme/scales';
import { useDates } from '../../../utils/dates';
import { addDays } from '../../../utils/days';
import { useNow } from '../../../utils/serverClock';

/** A full group has thousands of cells, so they come a part at a time. */
const ROWS_AT_ONCE = 25;
const ROW_HEIGHT = 40;
const MAX_TEXT_SCALE = 1.4;

function AnswerCell({ name, answer }: { name: string; answer?: Answer }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { icon, ink, wash } = answer
    ? answerStyles[answer]
    : ({ icon: Minus, ink: 'muted', wash: 'fill' } as const);
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${t(answer ? `meetups.answers.${answer}` : 'meetups.voters.missing')}`}
      style={[styles.cell, { backgroundColor: palette[wash] }]}
    >
      <Icon icon={icon} size={18} colour={palette[ink]} />
    </View>
  );
}

interface OptionColumnProps {
  option: PollOption;
  people: Member[];
  leads: boolean;
  /** Tells it from another at the same time, or says that it has passed. */
  remark: string;
}

function OptionColumn({ option, people, leads, remark }: OptionColumnProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { start, day, days, answers, counts } = option;
  const wholeDays =
    day && (days && days > 1 ? `– ${dates.date(addDays(day, days - 1))}` : t('meetups.kinds.allDay'));
  const line = { centred: true, numberOfLines: 1, maxFontSizeMultiplier: MAX_TEXT_SCALE };
  return (
    <View role="group" aria-label={describeOption(option, dates, t)} style={styles.column}>
      <View style={styles.head}>
        {!!remark && (
          <Text {...line} variant="meta" style={styles.remark}>
            {remark}
          </Text>
        )}
        <Text {...line} variant="meta">
          {dates.shortWeekday(day ?? start)}
        </Text>
        <Text {...line} variant="label">
          {dates.date(day ?? start)}
        </Text>
        <Text {...line} variant="meta">
          {wholeDays ?? dates.time(start)}
        </Text>
      </View>
      {people.map(({ userId, profile }) => (
        <AnswerCell key={userId} name={profile.nickname} answer={answers[userId]} />
      ))}
      <View
        accessible
        role="img"
        aria-label={`${t('meetups.answers.yes')} ${counts.yes}`}
        style={[styles.cell, styles.total]}
      >
        {leads && <Icon icon={Star} size={16} tone="good" />}
        <Text {...line} variant="strong" tone={leads ? 'good' : 'text'}>
          {counts.yes}
        </Text>
      </View>
    </View>
  );
}

/** People by dates. The names stay in place while the dates scroll. */
export function VoteGrid({ poll, members }: { poll: Poll; members: Member[] }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [rows, setRows] = useState(ROWS_AT_ONCE);
  const people = members.slice(0, rows);
  // A settled poll is a record, in which no date has passed.
  const asOf = poll.state === 'open' ? now : -Infinity;
  const leaders = leadingOptions(poll.options, asOf);

  function remarkOn(option: PollOption): string {
    if (isPast(option, asOf)) return t('meetups.past');
    return poll.options.some((other) => other !== option && isSameTime(other, option)) ? option.place : '';
  }

  return (
    <>
      <View style={styles.grid}>
        <View aria-hidden style={styles.names}>
          {people.map(({ userId, profile }) => (
            <Row key={userId} gap={6} style={styles.name}>
              <ProfileAvatar author={profile} size={24} />
              <Text numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.shrinks}>
                {profile.nickname}
              </Text>
            </Row>
          ))}
          <Row style={styles.name}>
            <Text variant="caption" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {t('meetups.answers.yes')}
            </Text>
          </Row>
        </View>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.columns}>
          {poll.options.map((option) => (
            <OptionColumn
              key={option.id}
              option={option}
              people={people}
              leads={leaders.includes(option)}
              remark={remarkOn(option)}
            />
          ))}
        </ScrollView>
      </View>
      {members.length > rows && (
        <Button
          compact
          variant="plain"
          label={t('meetups.voters.more')}
          onPress={() => setRows(rows + ROWS_AT_ONCE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  names: { minWidth: 88, maxWidth: '36%', gap: space.xs },
  name: { height: ROW_HEIGHT },
  shrinks: { flexShrink: 1 },
  columns: { flexGrow: 1, alignItems: 'flex-end', gap: space.xs },
  column: { flexGrow: 1, minWidth: 56, gap: space.xs },
  head: { alignItems: 'center', paddingHorizontal: 2 },
  remark: { maxWidth: 88 },
  cell: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  total: { flexDirection: 'row', gap: 2 },
});
