import type { ComponentProps, ReactNode } from 'react';
import { Text } from './Text';

/** The small heading of one part of a screen. */
export function Caption(props: ComponentProps<typeof Text>): ReactNode {
  return <Text role="heading" aria-level={2} kind="caption" {...props} />;
}
