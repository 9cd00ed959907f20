import type { ComponentProps, ReactNode } from 'react';
import { Text } from './Text';
import { usePageTitle } from './useWebPage';

/** A screen's first heading, which also names a browser's tab. */
export function ScreenTitle(props: ComponentProps<typeof Text> & { children: string }): ReactNode {
  usePageTitle(props.children);
  return <Text role="heading" aria-level={1} {...props} />;
}
