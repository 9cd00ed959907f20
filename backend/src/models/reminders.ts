import { index, integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { belongsTo, instant } from './columns';
import { personalEvents } from './events';
import { polls } from './polls';
import { users } from './users';

/** A member's own choice for one meetup, in minutes before it. Without a row, the defaults hold. */
export const meetupReminders = pgTable(
  'meetup_reminders',
  { pollId: belongsTo(polls), userId: belongsTo(users), minutes: integer().array().notNull() },
  (table) => [primaryKey({ columns: [table.pollId, table.userId] }), index().on(table.userId)],
);

/** When each personal event next has a reminder, so that finding what is due expands no other series. */
export const eventReminders = pgTable(
  'event_reminders',
  {
    eventId: belongsTo(personalEvents).primaryKey(),
    /** No earlier reminder is owed. Null only inside the transaction that saves the event. */
    dueAt: instant(),
  },
  (table) => [index().on(table.dueAt)],
);
