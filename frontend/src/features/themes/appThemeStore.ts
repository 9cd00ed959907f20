import type { Look } from '@porchlight/common/contracts/look';
import { lookOf, type Theme } from '@porchlight/common/contracts/themes';
import { appLooks, builtInLook } from '@porchlight/common/themes/builtIn';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TFunction } from 'i18next';
import { useLayoutEffect, useState } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useMe, useMeAsChanged } from '../../services/me';
import { useMyThemes } from '../../services/themes';

/** The picker's name for having no app theme, which follows the device between light and dark. */
export const SYSTEM_THEME_ID = 'system';

export const systemTheme = (t: TFunction): Theme => ({
  ...appLooks.light,
  id: SYSTEM_THEME_ID,
  ownerUserId: null,
  scope: 'app',
  name: t('themes.names.system'),
});

interface AppThemeState {
  /** Null follows the device between light and dark. */
  look: Look | null;
}

/** The app theme last used here, kept on the device so that the first frame already has it. */
export const useAppThemeStore = create<AppThemeState>()(
  persist((): AppThemeState => ({ look: null }), {
    // public/ground.js reads this entry too.
    name: 'appTheme',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

const startedAt = Date.now();

/** Applies the account's theme. While a custom one is still loading, the stored one stays. */
export function useAppThemeSync(): void {
  const themeId = useMeAsChanged()?.appThemeId;
  const [firstThemeId] = useState(themeId);
  const me = useMe();
  const mine = useMyThemes();
  const custom = mine.data?.find(({ id }) => id === themeId);
  const theme = themeId && (custom ?? builtInLook('app', themeId));
  // The cache is saved later than the stored theme, so what it brings back may be the older of the two.
  const isFetched = me.dataUpdatedAt >= startedAt && (!custom || mine.dataUpdatedAt >= startedAt);
  const isCurrent = isFetched || themeId !== firstThemeId;
  const [follows, setFollows] = useState(isCurrent);
  if (isCurrent && !follows) setFollows(true);
  useLayoutEffect(() => {
    if (follows && theme !== undefined) useAppThemeStore.setState({ look: theme ? lookOf(theme) : null });
  }, [follows, theme]);
}
