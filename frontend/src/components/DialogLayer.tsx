import type { ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

interface Props {
  label: string;
  onRequestClose(): void;
  children: ReactNode;
}

/**
 * On an iPhone this is a plain view. An answer often closes the modal beneath or opens another,
 * and iOS does neither while a modal of the dialog's own is still leaving.
 */
export function DialogLayer({ label, onRequestClose, children }: Props): ReactNode {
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
