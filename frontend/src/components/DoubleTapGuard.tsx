import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** In milliseconds: longer than a double tap, shorter than reading and aiming. */
const DOUBLE_TAP_TIME = 400;

/**
 * Covers its parent for a moment after it appears, or after `since`, so that the second half
 * of a double tap does not press what has just come under the finger.
 */
export function DoubleTapGuard({ since }: { since?: number }): ReactNode {
  const [isUp, setIsUp] = useState(() => since === undefined || performance.now() - since < DOUBLE_TAP_TIME);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_TIME);
    return () => clearTimeout(timer);
  }, []);
  return (
    isUp && (
      <View testID="doubleTapGuard" onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
    )
  );
}
