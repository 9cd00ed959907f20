import { createAlertDialog } from '@gluestack-ui/alert-dialog';
import { OverlayProvider } from '@gluestack-ui/overlay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../contexts/palette';
import { scrimOf } from '../theme/palettes';
import { radius, space } from '../theme/scales';
import { useKeyboardHeight } from '../utils/layout';
import { Button } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import type { Question } from './feedback';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useBrowserBack } from './useWebPage';

// The themed package's dialog is this one with an animation engine, which it cannot run without.
const AlertDialog = createAlertDialog({
  Root: ScrollView,
  Content: View,
  Header: View,
  Body: View,
  Footer: View,
  Backdrop: Pressable,
  CloseButton: Pressable,
});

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
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The editor's WebView keeps its keyboard up.
  const margins = { marginTop: insets.top, marginBottom: Math.max(insets.bottom, useKeyboardHeight()) };
  const cancel = (): void => onAnswer(undefined);
  useBrowserBack(cancel);
  useAnnouncement(title);
  return (
    <DialogLayer label={title} onRequestClose={cancel}>
      <View style={StyleSheet.absoluteFill}>
        <OverlayProvider>
          <AlertDialog
            isOpen
            onClose={cancel}
            // Its layer takes Escape and Android's Back.
            isKeyboardDismissable={false}
            keyboardShouldPersistTaps="handled"
            bounces={false}
            contentContainerStyle={styles.scrim}
          >
            {/* Takes the first focus itself, so that a second Enter cannot agree to something unread. */}
            <AlertDialog.Content
              role="alertdialog"
              aria-label={title}
              focusScope={false}
              style={[styles.card, margins]}
            >
              <Text role="heading" aria-level={2} variant="heading">
                {title}
              </Text>
              {!!message && <Text tone="muted">{message}</Text>}
              {!!quote && <Text style={styles.quote}>{quote}</Text>}
              <AlertDialog.Footer style={styles.choices}>
                {choices.map(({ answer, label, variant }) => (
                  <Button key={label} label={label} variant={variant} onPress={() => onAnswer(answer)} />
                ))}
                <Button label={cancelLabel ?? t('general.cancel')} variant="quiet" onPress={cancel} />
              </AlertDialog.Footer>
            </AlertDialog.Content>
          </AlertDialog>
        </OverlayProvider>
      </View>
      <DoubleTapGuard key={title} />
    </DialogLayer>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: scrimOf(palette),
  },
  card: {
    width: '100%',
    maxWidth: 360,
    gap: space.sm,
    padding: space.gutter,
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor: palette.isDark ? palette.outline : palette.hairline,
    backgroundColor: palette.ground,
  },
  quote: { padding: 12, borderRadius: radius.md, overflow: 'hidden', backgroundColor: palette.fill },
  choices: { gap: space.sm, marginTop: 12 },
}));
