import { id, instant } from '@porchlight/common/contracts/fields';
import type { Page } from '@porchlight/common/contracts/paging';
import { z } from 'zod';
import { invalidField } from './errors';
import { JsonText } from './serializable';

const SEPARATOR = '_';

export function cursorOf(sortKey: (string | number | Date)[]): string {
  const parts = sortKey.map((part) => (part instanceof Date ? part.toISOString() : part));
  return Buffer.from(parts.join(SEPARATOR)).toString('base64url');
}

/** Makes a page of `size` from up to `size + 1` rows. The cursor is the last row's sort key. */
export function toPage<Row>(
  rows: Row[],
  size: number,
  sortKey: (row: Row) => (string | number | Date)[],
): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  if (last === undefined) return { items: rows, nextCursor: null };
  return { items: rows.slice(0, size), nextCursor: cursorOf(sortKey(last)) };
}

/** The same from rows that PostgreSQL wrote as JSON. Only the last is parsed, for its sort key. */
export function toJsonPage<Item>(
  rows: { json: string }[],
  size: number,
  sortKey: (item: Item) => (string | number | Date)[],
): JsonText<Page<Item>> {
  const texts = rows.map(({ json }) => json);
  const { items, nextCursor } = toPage(texts, size, (last) => sortKey(JSON.parse(last) as Item));
  return new JsonText(`{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}

/** Reads a sort key back. Its parts arrive as strings. */
export function readCursor<Key extends z.ZodTuple>(
  key: Key,
  cursor: string | undefined,
): z.output<Key> | undefined {
  if (!cursor) return undefined;
  const parsed = key.safeParse(Buffer.from(cursor, 'base64url').toString().split(SEPARATOR));
  if (!parsed.success) throw invalidField('cursor', 'badValue');
  return parsed.data;
}

/** Fills the id's place in the sort key that a first page starts from. */
export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

/** The sort key of most lists. */
export const byTimeAndId = z.tuple([instant, id]);

/** Where a first page of such a list starts: oldest first, and newest first. */
export const BEFORE_ALL = ['-infinity', LOWEST_ID] as const;
export const AFTER_ALL = ['infinity', LOWEST_ID] as const;
