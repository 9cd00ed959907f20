import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { themedStyles } from '../../contexts/palette';
import { useWords } from '../../contexts/words';
import { radius, space, TOUCH_SIZE } from '../../theme/scales';

interface Props {
  todayIsAhead: boolean;
  onPress(): void;
}

/** What a view leaves free below its content, so that all of it can scroll clear of the button. */
export const TODAY_BUTTON_ROOM = TOUCH_SIZE + space.lg;

export function TodayButton({ todayIsAhead, onPress }: Props): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <Touchable
      label={t('calendar.goToToday')}
      onPress={() => onPress()}
      style={[styles.pill, todayIsAhead && styles.ahead]}
    >
      <Icon glyph={todayIsAhead ? ArrowRight : ArrowLeft} size={16} tone="onAccent" />
      <Text kind="label" tone="onAccent">
        {t('general.today')}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    position: 'absolute',
    bottom: 12,
    alignSelf: 'center',
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.ground,
    backgroundColor: palette.accent,
  },
  ahead: { flexDirection: 'row-reverse' },
}));
