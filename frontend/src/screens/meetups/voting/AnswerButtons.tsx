import { answer, type Answer, type PollOption } from '@porchlight/common/contracts/polls';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { themedStyles } from '../../../contexts/palette';
import { radius, space, TOUCH_SIZE } from '../../../theme/scales';

export const answerIcons: Record<Answer, IconComponent> = { yes: Check, maybe: CircleQuestionMark, no: X };

interface Props {
  label: string;
  counts: PollOption['counts'];
  mine?: Answer;
  isPending: boolean;
  /** Left out once voting is locked, which leaves the counts. */
  onAnswer?(answer: Answer): void;
}

export function AnswerButtons({ label, counts, mine, isPending, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [myTone, otherTone] = onAnswer ? (['onAccent', 'text'] as const) : (['accent', 'muted'] as const);
  return (
    <View role={onAnswer && 'radiogroup'} aria-label={onAnswer && label} style={styles.row}>
      {answer.options.map((one) => {
        const isMine = one === mine;
        const isWaiting = isMine && isPending;
        const words = `${t(`meetups.answers.${one}`)} ${counts[one]}`;
        const content = (
          <>
            <Icon icon={isWaiting ? Clock : answerIcons[one]} size={16} tone={isMine ? myTone : otherTone} />
            <Text variant="label" tone={isMine ? myTone : otherTone} centred maxFontSizeMultiplier={1.5}>
              {words}
            </Text>
          </>
        );
        return onAnswer ? (
          <Touchable
            key={one}
            role="radio"
            label={isWaiting ? `${words}, ${t('meetups.voteSending')}` : words}
            aria-checked={isMine}
            onPress={() => onAnswer(one)}
            style={[styles.answer, styles.button, isMine && styles.chosen]}
          >
            {content}
          </Touchable>
        ) : (
          <View key={one} style={[styles.answer, isMine && styles.wasChosen]}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', gap: 6 },
  answer: {
    flex: 1,
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: space.xs,
    borderRadius: radius.sm,
  },
  button: { minHeight: TOUCH_SIZE, backgroundColor: palette.fill },
  chosen: { backgroundColor: palette.accent },
  wasChosen: { backgroundColor: palette.accentWash },
}));
