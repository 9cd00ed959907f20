import { randomUUID } from 'node:crypto';
import { id as uuid } from '@porchlight/common/contracts/fields';
import type { Look } from '@porchlight/common/contracts/look';
import type { Page } from '@porchlight/common/contracts/paging';
import {
  lookOf,
  themeLimits,
  themeScope,
  type NewTheme,
  type Theme,
  type ThemeFields,
  type ThemeScope,
} from '@porchlight/common/contracts/themes';
import { plans } from '@porchlight/common/limits';
import type { Language } from '@porchlight/common/locales/languages';
import { builtInLook, builtInThemes } from '@porchlight/common/themes/builtIn';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../database/sql';
import { found, HttpError } from '../lib/errors';
import { translatorFor } from '../lib/i18n';
import { BEFORE_ALL, byTimeAndId, readCursor, toPage } from '../lib/paging';
import { themes } from '../models/themes';
import { users } from '../models/users';
import { lockUser, requirePremium } from './access';
import { announceChange } from './announce';
import type { Viewer } from './sessions';

const { createdAt } = themes;

const themeColumns = {
  id: themes.id,
  ownerUserId: themes.ownerUserId,
  scope: themes.scope,
  name: themes.name,
  colours: themes.colours,
  font: themes.font,
  cornerStyle: themes.cornerStyle,
  decor: themes.decor,
};

const ownTheme = (viewer: Viewer, id: string): SQL | undefined =>
  and(eq(themes.id, id), eq(themes.ownerUserId, viewer.id));

/** The look of a built-in theme or of one of the viewer's own. Anyone else's is not found. */
export async function lookOfTheme(
  { db }: Context,
  viewer: Viewer,
  themeId: string,
  scope: ThemeScope = 'blog',
): Promise<Look> {
  const builtIn = builtInLook(scope, themeId);
  if (builtIn) return builtIn;
  const [own] = await db
    .select()
    .from(themes)
    .where(and(ownTheme(viewer, found(uuid.safeParse(themeId).data)), eq(themes.scope, scope)));
  return lookOf(found(own));
}

const builtIns: Partial<Record<`${ThemeScope} ${Language}`, Theme[]>> = {};
const namedBuiltIns = (scope: ThemeScope, language: Language): Theme[] =>
  (builtIns[`${scope} ${language}`] ??= builtInThemes(scope, translatorFor(language)));

const themesAfter = prepared('themes_of_user', (db) =>
  db
    .select({ theme: themeColumns, createdAt })
    .from(themes)
    .where(
      and(
        eq(themes.ownerUserId, sql.placeholder('userId')),
        sql`(${themes.scope} = ${sql.placeholder('scope')}) is not false`,
        sql`(${createdAt}, ${themes.id}) > (${sql.placeholder('afterAt')}, ${sql.placeholder('afterId')})`,
      ),
    )
    .orderBy(createdAt, themes.id)
    .limit(themeLimits.pageSize + 1),
);

export async function listThemes(
  { db }: Context,
  viewer: Viewer,
  { scope, cursor }: { scope?: ThemeScope; cursor?: string },
): Promise<Page<Theme>> {
  const after = readCursor(byTimeAndId, cursor);
  const [afterAt, afterId] = after ?? BEFORE_ALL;
  const scopes = scope ? [scope] : themeScope.options;
  const rows = await themesAfter(db).execute({ userId: viewer.id, scope, afterAt, afterId });
  const { items, nextCursor } = toPage(rows, themeLimits.pageSize, (row) => [row.createdAt, row.theme.id]);
  const builtIn = after ? [] : scopes.flatMap((each) => namedBuiltIns(each, viewer.language));
  return { items: [...builtIn, ...items.map((row) => row.theme)], nextCursor };
}

export function createTheme({ db, clock }: Context, viewer: Viewer, input: NewTheme): Promise<Theme> {
  const { id = randomUUID(), ...fields } = input;
  return db.transaction(async (tx) => {
    // One user's requests take turns, so two cannot both count as the first theme.
    await lockUser(tx, viewer.id);
    const [repeated] = await tx.select(themeColumns).from(themes).where(ownTheme(viewer, id));
    if (repeated) return repeated;
    const owned = await tx.$count(themes, eq(themes.ownerUserId, viewer.id));
    if (owned >= plans.free.customThemes) requirePremium(viewer);
    const [created] = await tx
      .insert(themes)
      .values({ ...fields, id, ownerUserId: viewer.id, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning(themeColumns);
    if (!created) throw new HttpError(409, 'idTaken');
    await announceChange(tx, { userId: viewer.id }, 'themes');
    return created;
  });
}

export function updateTheme(
  { db }: Context,
  viewer: Viewer,
  id: string,
  changes: Partial<ThemeFields>,
): Promise<Theme> {
  return db.transaction(async (tx) => {
    const [updated] = await tx
      .update(themes)
      .set({ ...changes, id })
      .where(ownTheme(viewer, id))
      .returning(themeColumns);
    await announceChange(tx, { userId: viewer.id }, 'themes');
    return found(updated);
  });
}

export function deleteTheme({ db }: Context, viewer: Viewer, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    await tx
      .update(users)
      .set({ appThemeId: null })
      .where(and(eq(users.id, viewer.id), eq(users.appThemeId, id)));
    const [deleted] = await tx.delete(themes).where(ownTheme(viewer, id)).returning({ id: themes.id });
    found(deleted);
    await announceChange(tx, { userId: viewer.id }, 'themes', 'me');
  });
}
