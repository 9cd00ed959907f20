import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../contexts/palette';
import { useWords } from '../contexts/words';
import { radius, space } from '../theme/scales';
import { useKeyboardHeight } from '../utils/keyboard';
import { Button } from './Button';
import { DialogLayer } from './DialogLayer';
import type { Question } from './feedback';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useBrowserBack } from './useWebPage';

interface Props {
  question: Question<unknown>;
  onAnswer(answer: unknown): void;
}

export function Dialog({ question: { title, message, choices, cancelLabel }, onAnswer }: Props): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The editor's WebView keeps its keyboard up.
  const margins = { marginTop: insets.top, marginBottom: Math.max(insets.bottom, useKeyboardHeight()) };
  const cancel = (): void => onAnswer(undefined);
  useBrowserBack(cancel);
  useAnnouncement(title);
  return (
    <DialogLayer label={title} onRequestClose={cancel}>
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false} contentContainerStyle={styles.scrim}>
        {/* Takes the first focus, so that a second Enter cannot agree to something unread. */}
        <View tabIndex={-1} style={[styles.card, margins]}>
          <Text role="heading" aria-level={2} kind="heading">
            {title}
          </Text>
          {!!message && <Text tone="muted">{message}</Text>}
          <View style={styles.choices}>
            {choices.map(({ answer, label, look }) => (
              <Button key={label} label={label} look={look} onPress={() => onAnswer(answer)} />
            ))}
            <Button label={cancelLabel ?? t('general.cancel')} look="quiet" onPress={cancel} />
          </View>
        </View>
      </ScrollView>
    </DialogLayer>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: '#00000080',
  },
  card: {
    width: '100%',
    maxWidth: 360,
    gap: space.sm,
    padding: space.gutter,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.isDark ? palette.outline : palette.hairline,
    backgroundColor: palette.ground,
  },
  choices: { gap: space.sm, marginTop: 12 },
}));
