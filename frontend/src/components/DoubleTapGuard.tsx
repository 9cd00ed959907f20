import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** In milliseconds: longer than a double tap, shorter than reading and aiming. */
const DOUBLE_TAP_TIME = 400;

/**
 * Covers its parent for a moment after it appears, or after `since`, so that the second half
 * of a double tap does not press what has just come under the finger.
 */
export function DoubleTapGuard({ since }: { since?: number }): ReactNode {
  const [timeLeft] = useState(() => DOUBLE_TAP_TIME - (since === undefined ? 0 : performance.now() - since));
  const [isUp, setIsUp] = useState(timeLeft > 0);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), timeLeft);
    return () => clearTimeout(timer);
  }, [timeLeft]);
  return (
    isUp && (
      <View testID="doubleTapGuard" onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
    )
  );
}
