import type { Theme } from '@porchlight/common/contracts/themes';
import { appLooks } from '@porchlight/common/themes/builtIn';
import type { TFunction } from 'i18next';

/** The picker's name for having no app theme, which follows the device between light and dark. */
export const SYSTEM_THEME_ID = 'system';

export const systemTheme = (t: TFunction): Theme => ({
  ...appLooks.light,
  id: SYSTEM_THEME_ID,
  ownerUserId: null,
  scope: 'app',
  name: t('themes.names.system'),
});
