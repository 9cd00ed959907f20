import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, id, line } from './fields';
import { cornerStyle, look, themeFont, type Look } from './look';
import { cursor, pageOf } from './paging';

export const themeLimits = { nameLength: 40, pageSize: 100 } as const;

export const themeScope = z.enum(['blog', 'app']);
export type ThemeScope = z.infer<typeof themeScope>;

/** A built-in theme's short name, or a custom theme's UUID. */
export const themeId = line(1, 36);

export const theme = look.extend({
  id: z.string(),
  /** Null for a built-in theme. */
  ownerUserId: id.nullable(),
  scope: themeScope,
  name: z.string(),
});
export type Theme = z.infer<typeof theme>;

export const lookOf = ({ colours, font, cornerStyle, decor }: Look): Look => ({
  colours,
  font,
  cornerStyle,
  ...(decor && { decor }),
});

export const themeFields = look.extend({ name: line(1, themeLimits.nameLength) });
export type ThemeFields = z.infer<typeof themeFields>;

export const newTheme = themeFields.extend({
  id: id.optional(),
  scope: themeScope,
  font: themeFont.default('roboto'),
  cornerStyle: cornerStyle.default('soft'),
});
export type NewTheme = z.infer<typeof newTheme>;

export const themesApi = {
  list: endpoint({
    method: 'GET',
    path: '/themes',
    summary: 'The built-in themes, then my own',
    query: z.object({ scope: themeScope.optional(), cursor }),
    response: pageOf(theme),
  }),
  create: endpoint({
    method: 'POST',
    path: '/themes',
    summary: 'Make a custom theme; a second one needs premium',
    body: newTheme,
    response: theme,
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/themes/:id',
    summary: 'Change a theme of mine',
    params: byId,
    body: themeFields.partial(),
    response: theme,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/themes/:id',
    summary: 'Delete a theme of mine',
    params: byId,
  }),
};
