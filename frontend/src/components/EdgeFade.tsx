import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Put it after a row that scrolls sideways, which then fades out instead of being cut. */
export function EdgeFade({ ground }: { ground: string }): ReactNode {
  return <View style={{ width: 1, height: 16, boxShadow: `-4px 0 8px 8px ${ground}` }} />;
}
