import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';
import type { TintSystem } from '../tintSystem';

export const tintPhone: TintSystem = (ground, scheme) => {
  // Keyboards, date pickers and share sheets follow this.
  Appearance.setColorScheme(scheme ?? 'unspecified');
  if (Platform.OS === 'android') NavigationBar.setStyle('auto');
  void setBackgroundColorAsync(ground);
};
