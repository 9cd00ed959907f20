import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, primaryId } from './columns';
import { users } from './users';

export const groups = pgTable(
  'groups',
  {
    id: primaryId(),
    name: text().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    inviteCode: text().notNull().unique('groups_invite_code_unique'),
    colour: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

/** A profile outlives its membership, so that what it wrote keeps its name. It goes with the account. */
export const profiles = pgTable(
  'profiles',
  {
    id: primaryId(),
    groupId: belongsTo(groups),
    userId: belongsTo(users),
    nickname: text().notNull(),
    avatarMediaId: uuid(),
    /** Its user removed it. What it wrote keeps its name. */
    retired: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.groupId),
    index().on(table.groupId),
    index().on(table.avatarMediaId),
  ],
);

export const memberships = pgTable(
  'memberships',
  {
    groupId: belongsTo(groups),
    userId: belongsTo(users),
    role: text({ enum: ['owner', 'member'] }).notNull(),
    /** Stands in for the active profile while the user has no premium. */
    firstProfileId: belongsTo(profiles),
    activeProfileId: uuid()
      .notNull()
      .references(() => profiles.id),
    muted: boolean().notNull().default(false),
    joinedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index().on(table.userId, table.joinedAt, table.groupId),
    index('memberships_with_extra_profile')
      .on(table.userId)
      .where(sql`${table.activeProfileId} <> ${table.firstProfileId}`),
    index().on(table.firstProfileId),
    index().on(table.activeProfileId),
  ],
);
