import type BottomSheet from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useAppPalette } from '../contexts/palette';
import { scrimOf } from '../theme/palettes';
import { COLUMN_WIDTH } from '../theme/scales';
import { DoubleTapGuard } from './DoubleTapGuard';
import { guardAgainstSecondTap } from './feedback';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SHEET_MOTION, SheetPanel, type SheetPanelProps } from './SheetPanel';

interface Props extends Omit<SheetPanelProps, 'ref' | 'onClose'> {
  open: boolean;
  /** The user wants it closed: set `open` to false. */
  onClose(): void;
  /** It is off the screen. An iPhone can present another sheet or a picker only from now on. */
  onGone?(): void;
  /** False where a stray tap outside would lose something for good. */
  closesOnBackdrop?: boolean;
}

/** A modal bottom sheet. Its content is mounted only while it shows. */
export function Sheet({
  open,
  onClose,
  onGone,
  closesOnBackdrop = true,
  actions,
  ...panel
}: Props): ReactNode {
  const { t } = useTranslation();
  const scrim = { backgroundColor: scrimOf(useAppPalette()) };
  const sheet = useRef<BottomSheet>(null);
  const [stage, setStage] = useState<'gone' | 'showing' | 'dismissing'>('gone');
  if (open && stage !== 'showing') setStage('showing');

  const finish = (): void => setStage('gone');
  // Told only once the modal has unmounted, or it would take back a focus that the next step gave away.
  const reportGone = useEffectEvent(() => onGone?.());
  const wasShowing = useRef(false);
  useEffect(() => {
    if (stage === 'gone' && wasShowing.current) reportGone();
    wasShowing.current = stage !== 'gone';
  }, [stage]);
  // Only iOS takes time to dismiss a modal.
  const dismiss = useEffectEvent(() => (Platform.OS === 'ios' ? setStage('dismissing') : finish()));
  const leaving = !open && stage === 'showing';
  useEffect(() => {
    if (!leaving) return;
    guardAgainstSecondTap();
    const panelNow = sheet.current;
    panelNow?.close();
    let slidAway = false;
    const timer = setTimeout(() => {
      slidAway = true;
      dismiss();
    }, SHEET_MOTION.duration);
    return () => {
      clearTimeout(timer);
      if (!slidAway) panelNow?.expand();
    };
  }, [leaving]);

  if (stage === 'gone') return null;
  return (
    <Overlay
      label={panel.title}
      visible={stage === 'showing'}
      onRequestClose={onClose}
      onDismiss={stage === 'dismissing' ? finish : undefined}
    >
      <View
        // Takes the first focus. A browser would scroll the sheet out of place to reach a button sliding in.
        tabIndex={-1}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => closesOnBackdrop && onClose()}
        style={[StyleSheet.absoluteFill, open && scrim]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <View style={styles.column}>
          <SheetPanel
            {...panel}
            ref={sheet}
            onClose={() => open && onClose()}
            actions={
              <>
                {actions}
                <IconButton
                  icon={X}
                  label={t('general.close')}
                  tone="muted"
                  size={22}
                  onPress={() => onClose()}
                />
              </>
            }
          />
        </View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', pointerEvents: 'box-none' },
});

interface AfterSheet {
  closeThen(step: () => void): void;
  /** For the sheet's prop of this name. */
  onGone(): void;
}

/** An iPhone shows one modal at a time, so a step that may open another waits until the sheet has gone. */
export function useAfterSheet(close: () => void): AfterSheet {
  const waiting = useRef<() => void>(undefined);
  return {
    closeThen(step) {
      waiting.current = step;
      close();
    },
    onGone() {
      const step = waiting.current;
      waiting.current = undefined;
      step?.();
    },
  };
}
