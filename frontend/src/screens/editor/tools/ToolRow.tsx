import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { TOUCH_SIZE } from '../../../theme/scales';

/** A tool that fades out shows that the row scrolls. */
function gapToCutLastTool(width: number): number {
  const room = Math.max(TOUCH_SIZE, width - TOUCH_SIZE * 0.8);
  return room / Math.floor(room / TOUCH_SIZE) - TOUCH_SIZE;
}

export function ToolRow({ children }: { children: ReactNode }): ReactNode {
  const [gap, setGap] = useState(0);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      onLayout={({ nativeEvent }) => setGap(gapToCutLastTool(nativeEvent.layout.width))}
      contentContainerStyle={{ gap }}
    >
      {children}
    </ScrollView>
  );
}
