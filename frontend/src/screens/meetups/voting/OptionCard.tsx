import type { Answer, PollOption } from '@porchlight/common/contracts/polls';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { themedStyles } from '../../../contexts/palette';
import { useSession } from '../../../contexts/session';
import { describeOption } from '../../../features/meetups/optionLabels';
import { radius, space, TOUCH_SIZE, typeScale } from '../../../theme/scales';
import { useDates } from '../../../utils/dates';
import { useColumnWidth } from '../../../utils/layout';
import { useRoughWidth } from '../../../utils/text';
import { AnswerButtons } from './AnswerButtons';

/** The gutters, the card's padding and the widest badge. */
const BESIDE_THE_DATE = 180;

const standingTags = {
  best: { icon: Star, tone: 'good' },
  tied: { icon: Star, tone: 'good' },
  newDate: { tone: 'accent' },
  past: { tone: 'muted' },
} as const;

interface Props {
  option: PollOption;
  standing?: keyof typeof standingTags;
  /** The titles of what it overlaps on my calendar; empty when I am free. */
  clashes: string;
  isUnchecked: boolean;
  isFocused: boolean;
  isPending: boolean;
  onFocus(optionId: string): void;
  onVote?(optionId: string, answer: Answer): void;
}

export function OptionCard({
  option,
  standing,
  clashes,
  isUnchecked,
  isFocused,
  isPending,
  onFocus,
  onVote,
}: Props): ReactNode {
  const roughWidthOf = useRoughWidth();
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useSession();
  const when = describeOption(option, useDates(), t);
  // Decided without the badges, so that buttons stay under the thumb when a vote moves one.
  const needsOwnLine = roughWidthOf(when, typeScale.strong.fontSize) > useColumnWidth() - BESIDE_THE_DATE;
  const date = <Text variant="strong">{when}</Text>;
  return (
    <View role="group" aria-label={when} style={[styles.card, isFocused && styles.focused]}>
      <Touchable onPress={() => onFocus(option.id)} style={styles.about}>
        {needsOwnLine && date}
        <View style={styles.columns}>
          <View style={styles.words}>
            {!needsOwnLine && date}
            <Text variant="meta">{option.place || t('meetups.noPlace')}</Text>
          </View>
          {standing && <Tag label={t(`meetups.${standing}`)} {...standingTags[standing]} />}
        </View>
        {!!clashes && (
          <Row style={styles.clash}>
            <Tag label={t('meetups.clash')} icon={TriangleAlert} tone="danger" />
            <Text variant="meta" tone="danger" numberOfLines={2} style={styles.words}>
              {clashes}
            </Text>
          </Row>
        )}
        {isUnchecked && (
          <Row style={styles.clash}>
            <Tag label={t('meetups.notChecked')} icon={CalendarOff} tone="muted" />
          </Row>
        )}
      </Touchable>
      <AnswerButtons
        label={when}
        counts={option.counts}
        mine={option.answers[userId]}
        isPending={isPending}
        onAnswer={onVote && ((answer) => onVote(option.id, answer))}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    paddingHorizontal: 11,
    paddingBottom: 11,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  focused: { borderColor: palette.accent, boxShadow: `inset 0 0 0 1px ${palette.accent}` },
  about: { minHeight: TOUCH_SIZE, paddingTop: 10, paddingBottom: space.sm, borderRadius: radius.sm },
  columns: { minHeight: 26, flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  clash: { marginTop: space.xs },
  words: { flex: 1, alignSelf: 'center' },
}));
