import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, primaryId } from './columns';
import { users } from './users';

export const groups = pgTable(
  'groups',
  {
    id: primaryId(),
    name: text().notNull(),
    ownerId: uuid().references(() => users.id),
    inviteCode: text().notNull().unique('groups_invite_code_unique'),
    colour: text().notNull(),
    membersSettle: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    /** Set while it is deleted: when it goes for good. */
    purgeAt: instant(),
  },
  (table) => [
    index().on(table.ownerId),
    index()
      .on(table.purgeAt)
      .where(sql`${table.purgeAt} is not null`),
    check('groups_owned_unless_deleted', sql`${table.ownerId} is not null or ${table.purgeAt} is not null`),
  ],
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
    /** The same for one user's profiles in a group, and no one else's there. */
    colourIndex: integer().notNull().default(0),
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

const membershipColumns = () => ({
  groupId: belongsTo(groups),
  userId: belongsTo(users),
  role: text({ enum: ['owner', 'member'] }).notNull(),
  /** Stands in for the active profile while the user has no premium. */
  firstProfileId: belongsTo(profiles),
  activeProfileId: uuid()
    .notNull()
    .references(() => profiles.id),
  muted: boolean().notNull().default(false),
  sharesFreeTimes: boolean().notNull().default(false),
  sharesBirthday: boolean().notNull().default(false),
  joinedAt: instant().notNull(),
});

export const memberships = pgTable('memberships', membershipColumns(), (table) => [
  primaryKey({ columns: [table.groupId, table.userId] }),
  index().on(table.userId, table.joinedAt, table.groupId),
  index('memberships_with_extra_profile')
    .on(table.userId)
    .where(sql`${table.activeProfileId} <> ${table.firstProfileId}`),
  index().on(table.firstProfileId),
  index().on(table.activeProfileId),
]);

/** The memberships of a deleted group, kept where no query looks until its owner brings it back. */
export const suspendedMemberships = pgTable('suspended_memberships', membershipColumns(), (table) => [
  primaryKey({ columns: [table.groupId, table.userId] }),
  index().on(table.userId),
  index().on(table.firstProfileId),
  index().on(table.activeProfileId),
]);
