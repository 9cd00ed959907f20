import type { ReactElement } from 'react';
import { hasPlainScenes, PlainScenes, type ScenesProps } from './PlainScenes';

const plainly = (scenes: ScenesProps): ReactElement => <PlainScenes {...scenes} />;

export const stackProps = {
  screenOptions: { headerShown: false },
  layout: hasPlainScenes ? plainly : undefined,
};
