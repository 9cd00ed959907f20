import { builtInLook } from '@porchlight/common/themes/readyMade';
import { useLayoutEffect } from 'react';
import { useMeAsChanged } from '../../services/me';
import { useMyThemes } from '../../services/themes';
import { useWornTheme } from './wornTheme';

/** Makes the app wear the account's theme. While a custom one is still loading, the stored one stays. */
export function useAppThemeSync(): void {
  const themeId = useMeAsChanged()?.appThemeId;
  const mine = useMyThemes().data;
  const look = themeId ? (builtInLook('app', themeId) ?? mine?.find(({ id }) => id === themeId)) : undefined;
  const colours = themeId === null ? null : look?.colours;
  useLayoutEffect(() => {
    if (colours !== undefined) useWornTheme.setState({ colours });
  }, [colours]);
}
