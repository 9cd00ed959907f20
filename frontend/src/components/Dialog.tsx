import { Card, VStack } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../contexts/palette';
import { scrimOf } from '../theme/palettes';
import { radius, space } from '../theme/scales';
import { useKeyboardHeight } from '../utils/keyboard';
import { Button } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import type { Question } from './feedback';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useBrowserBack } from './useWebPage';

interface DialogLayerProps {
  label: string;
  onRequestClose(): void;
  children: ReactNode;
}

/**
 * On an iPhone this is a plain view. An answer often closes the modal beneath or opens another,
 * and iOS does neither while a modal of the dialog's own is still leaving.
 */
function DialogLayer({ label, onRequestClose, children }: DialogLayerProps): ReactNode {
  if (Platform.OS === 'ios') {
    return (
      <View
        accessibilityViewIsModal
        onLayout={() => Keyboard.dismiss()}
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

interface Props {
  question: Question<unknown>;
  onAnswer(answer: unknown): void;
}

export function Dialog({
  question: { title, message, quote, choices, cancelLabel },
  onAnswer,
}: Props): ReactNode {
  const { t } = useTranslation();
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
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {!!message && <Text tone="muted">{message}</Text>}
          {!!quote && <Text style={[styles.quote, { backgroundColor: palette.fill }]}>{quote}</Text>}
          <VStack gap={space.sm} mt={12}>
            {choices.map(({ answer, label, variant }) => (
              <Button key={label} label={label} variant={variant} onPress={() => onAnswer(answer)} />
            ))}
            <Button label={cancelLabel ?? t('general.cancel')} variant="quiet" onPress={cancel} />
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
