import type { TFunction } from 'i18next';
import type { Look } from '../contracts/look';
import type { Theme, ThemeScope } from '../contracts/themes';
import { appLooks, blogLooks } from './builtIn';

type BuiltInId = keyof typeof blogLooks | keyof typeof appLooks;

const looksOf = (scope: ThemeScope): [BuiltInId, Look][] =>
  Object.entries(scope === 'blog' ? blogLooks : appLooks) as [BuiltInId, Look][];

export const builtInLook = (scope: ThemeScope, themeId: string): Look | undefined =>
  looksOf(scope).find(([id]) => id === themeId)?.[1];

/** The built-in themes as records, named in the reader's language. */
export const builtInThemes = (scope: ThemeScope, t: TFunction): Theme[] =>
  looksOf(scope).map(([id, look]) => ({
    id,
    ownerUserId: null,
    scope,
    name: t(`themes.names.${id}`),
    ...look,
  }));
