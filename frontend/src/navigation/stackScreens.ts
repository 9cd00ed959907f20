import type { ComponentType } from 'react';
import type { Routes, ScreenProps } from '../utils/routes';

export const stackScreens: { [Name in Exclude<keyof Routes, 'Tabs'>]?: ComponentType<ScreenProps<Name>> } = {
  // Screens that cover the tabs.
};
