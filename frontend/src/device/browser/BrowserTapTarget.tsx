import type { ReactNode, SyntheticEvent } from 'react';
import { View } from 'react-native';
import type { TapTargetProps } from '../quickParts';

/** Pressable draws itself again for each hover, focus and press. Here page.css gives those looks. */
export function BrowserTapTarget({ disabled, onPress, ...view }: TapTargetProps): ReactNode {
  function onClick(event: SyntheticEvent): void {
    event.stopPropagation();
    if (!disabled) onPress?.();
  }
  // React Native's types lack the click event that its views take.
  return <View tabIndex={disabled ? -1 : 0} aria-disabled={disabled} {...view} {...{ onClick }} />;
}
