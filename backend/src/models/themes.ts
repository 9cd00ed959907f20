import type { CornerStyle, Decor, ThemeColours, ThemeFont } from '@porchlight/common/contracts/look';
import { index, json, pgTable, text } from 'drizzle-orm/pg-core';
import { belongsTo, instant, primaryId } from './columns';
import { users } from './users';

/** Custom themes. The built-in ones are in the source. */
export const themes = pgTable(
  'themes',
  {
    id: primaryId(),
    ownerUserId: belongsTo(users),
    scope: text({ enum: ['blog', 'app'] }).notNull(),
    name: text().notNull(),
    colours: json().$type<ThemeColours>().notNull(),
    font: text().$type<ThemeFont>().notNull(),
    cornerStyle: text().$type<CornerStyle>().notNull(),
    decor: json().$type<Decor>(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerUserId, table.createdAt, table.id)],
);
