import { Card, VStack } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../contexts/palette';
import { useWords } from '../contexts/words';
import { scrimOf } from '../theme/palettes';
import { radius, space } from '../theme/scales';
import { useKeyboardHeight } from '../utils/keyboard';
import { Button } from './Button';
import { DialogLayer } from './DialogLayer';
import { DoubleTapGuard } from './DoubleTapGuard';
import type { Question } from './feedback';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useBrowserBack } from './useWebPage';

interface Props {
  question: Question<unknown>;
  onAnswer(answer: unknown): void;
}

export function Dialog({
  question: { title, message, quote, choices, cancelLabel },
  onAnswer,
}: Props): ReactNode {
  const { t } = useWords();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  // The editor's WebView keeps its keyboard up.
  const margins = { marginTop: insets.top, marginBottom: Math.max(insets.bottom, useKeyboardHeight()) };
  const cancel = (): void => onAnswer(undefined);
  useBrowserBack(cancel);
  useAnnouncement(title);
  return (
    <DialogLayer label={title} onRequestClose={cancel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={[styles.scrim, { backgroundColor: scrimOf(palette) }]}
      >
        {/* Takes the first focus, so that a second Enter cannot agree to something unread. */}
        <Card
          tabIndex={-1}
          variant="outline"
          w="100%"
          maxWidth={360}
          gap={space.sm}
          p={space.gutter}
          borderRadius={radius.lg}
          borderColor={palette.isDark ? palette.outline : palette.hairline}
          bg={palette.ground}
          style={margins}
        >
          <Text role="heading" aria-level={2} kind="heading">
            {title}
          </Text>
          {!!message && <Text tone="muted">{message}</Text>}
          {!!quote && <Text style={[styles.quote, { backgroundColor: palette.fill }]}>{quote}</Text>}
          <VStack gap={space.sm} mt={12}>
            {choices.map(({ answer, label, look }) => (
              <Button key={label} label={label} look={look} onPress={() => onAnswer(answer)} />
            ))}
            <Button label={cancelLabel ?? t('general.cancel')} look="quiet" onPress={cancel} />
          </VStack>
        </Card>
      </ScrollView>
      <DoubleTapGuard key={title} />
    </DialogLayer>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
  },
  quote: { padding: 12, borderRadius: radius.md, overflow: 'hidden' },
});
