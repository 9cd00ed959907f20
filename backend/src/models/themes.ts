import type { CornerStyle, ThemeColours, ThemeFont } from '@porchlight/common/contracts/look';
import { index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';
import { users } from './users';

/** Custom themes. The built-in ones are in the source. */
export const themes = pgTable(
  'themes',
  {
    id: primaryId(),
    ownerUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    scope: text({ enum: ['blog', 'app'] }).notNull(),
    name: text().notNull(),
    colours: json().$type<ThemeColours>().notNull(),
    font: text().$type<ThemeFont>().notNull(),
    cornerStyle: text().$type<CornerStyle>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerUserId, table.createdAt, table.id)],
);
