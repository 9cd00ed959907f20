import { answer, type Answer, type PollOption } from '@porchlight/common/contracts/polls';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { themedStyles, usePalette } from '../../../contexts/palette';
import { answerStyles } from '../../../features/meetups/answerStyles';
import { radius, space, TOUCH_SIZE } from '../../../theme/scales';

interface Props {
  label: string;
  counts?: PollOption['counts'];
  mine?: Answer;
  isPending: boolean;
  /** Left out once voting is locked, which leaves the counts. */
  onAnswer?(answer: Answer): void;
}

export function AnswerButtons({ label, counts, mine, isPending, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View role={onAnswer && 'radiogroup'} aria-label={onAnswer && label} style={styles.row}>
      {answer.options.map((one) => {
        const isMine = one === mine;
        const isWaiting = isMine && isPending;
        const words = [t(`meetups.answers.${one}`), counts?.[one]].join(' ').trim();
        const { icon, ink, wash } = answerStyles[one];
        const [myColour, otherColour] = onAnswer
          ? [palette.ground, palette.text]
          : [palette[ink], palette.muted];
        const color = isMine ? myColour : otherColour;
        const content = (
          <>
            <Icon icon={isWaiting ? Clock : icon} size={16} colour={isMine ? color : palette[ink]} />
            <Text variant="label" centred maxFontSizeMultiplier={1.5} style={{ color }}>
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
            style={[styles.answer, styles.button, isMine && { backgroundColor: palette[ink] }]}
          >
            {content}
          </Touchable>
        ) : (
          <View key={one} style={[styles.answer, isMine && { backgroundColor: palette[wash] }]}>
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
}));
