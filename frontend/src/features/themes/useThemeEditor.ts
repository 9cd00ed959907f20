import type { Theme } from '@porchlight/common/contracts/themes';
import { plans } from '@porchlight/common/limits';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../services/me';
import { useMyThemes } from '../../services/themes';
import type { Routes } from '../../utils/routes';
import { openPaywall } from '../premium/openPaywall';

let waiting: ((saved?: Theme) => void) | undefined;

/** The theme editor tells whoever opened it what was saved, or that nothing was. */
export function handOverTheme(saved?: Theme): void {
  waiting?.(saved);
  waiting = undefined;
}

/** Gives true when there is room for one more theme, by way of the paywall if need be. */
export function useRoomForTheme(): () => Promise<boolean> {
  const isPremium = useMe().data?.isPremium;
  const owned = useMyThemes().data?.length ?? 0;
  return async () => isPremium || owned < plans.free.customThemes || openPaywall('themes');
}

type OpenEditor = (params: Routes['ThemeEditor']) => Promise<Theme | undefined>;

/** Opens the editor on a theme of mine or on a new one, and gives the theme once it is saved. */
export function useThemeEditor(): OpenEditor {
  const navigation = useNavigation();
  const findRoom = useRoomForTheme();
  return async (params) => {
    if (!params.themeId && !(await findRoom())) return undefined;
    navigation.navigate('ThemeEditor', params);
    return new Promise((resolve) => (waiting = resolve));
  };
}
