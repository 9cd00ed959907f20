import { lookOf } from '@porchlight/common/contracts/themes';
import { builtInLook } from '@porchlight/common/themes/readyMade';
import { useLayoutEffect } from 'react';
import { useMeAsChanged } from '../../services/me';
import { useMyThemes } from '../../services/themes';
import { useWornTheme } from './wornTheme';

/** Makes the app wear the account's theme. While a custom one is still loading, the stored one stays. */
export function useAppThemeSync(): void {
  const themeId = useMeAsChanged()?.appThemeId;
  const mine = useMyThemes().data;
  const theme = themeId && (builtInLook('app', themeId) ?? mine?.find(({ id }) => id === themeId));
  useLayoutEffect(() => {
    if (theme !== undefined) useWornTheme.setState({ look: theme ? lookOf(theme) : null });
  }, [theme]);
}
