import type { ComponentType } from 'react';

export const tabScreens: Partial<Record<'Groups' | 'Calendar' | 'Search' | 'Settings', ComponentType>> = {
  // The first screen of each tab.
};
