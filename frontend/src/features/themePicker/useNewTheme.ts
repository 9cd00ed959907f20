import type { Theme, ThemeScope } from '@porchlight/common/contracts/themes';
import { plans } from '@porchlight/common/limits';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../services/me';
import { useMyThemes } from '../../services/themes';
import { offerPremium } from '../paywall/offerPremium';

let waiting: ((made?: Theme) => void) | undefined;

/** The theme editor tells whoever opened it what was made, or that nothing was. */
export function handOverTheme(made?: Theme): void {
  waiting?.(made);
  waiting = undefined;
}

/** Gives true when there is room for one more theme, by way of the paywall if need be. */
export function useRoomForTheme(): () => Promise<boolean> {
  const isPremium = useMe().data?.isPremium;
  const owned = useMyThemes().data?.length ?? 0;
  return async () => isPremium || owned < plans.free.customThemes || offerPremium('themes');
}

/** Opens the editor on a new theme, and gives that theme once it is saved. */
export function useNewTheme(): (scope: ThemeScope, copyOf?: string) => Promise<Theme | undefined> {
  const navigation = useNavigation();
  const findRoom = useRoomForTheme();
  return async (scope, copyOf) => {
    if (!(await findRoom())) return undefined;
    navigation.navigate('ThemeEditor', { scope, ...(copyOf && { copyOf }) });
    return new Promise((resolve) => (waiting = resolve));
  };
}
