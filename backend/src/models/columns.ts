import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType, timestamp, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle infers each table from its builders. */

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** The id of a row that takes this one along when it goes. */
export const belongsTo = (parent: { id: AnyPgColumn }) =>
  uuid()
    .notNull()
    .references(() => parent.id, { onDelete: 'cascade' });

/** Milliseconds, as in JavaScript, so that a cursor names a row exactly. No default: time comes from the clock. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** A mark for one group's year. It starts with a space, so no typed word matches it. */
export const searchPartition = (groupId: SQLWrapper, year: SQLWrapper): SQL =>
  sql`(' ' || ${groupId}::text || ${year}::text)`;

export const yearOf = (at: SQLWrapper): SQL => sql`extract(year from ${at} at time zone 'UTC')::int`;

/** What the word indexes hold. With its partition among a row's words, a search reads no other group or year. */
export const partitionedWords = (row: Record<'searchWords' | 'groupId', SQLWrapper>, at: SQLWrapper): SQL =>
  sql`(${row.searchWords} || array_to_tsvector(array[${searchPartition(row.groupId, yearOf(at))}]))`;

export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
