import { truncate } from '@porchlight/common/contracts/fields';
import { later, MINUTE } from '@porchlight/common/durations';
import { and, eq, getTableColumns, lte, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import type { Mail } from '../../gateways/mailer';
import { groups } from '../../models/groups';
import { reports } from '../../models/safety';
import { users } from '../../models/users';
import { operatorEmail } from '../legal';
import { composeMail } from '../mail/layout';
import { subjectRules } from './subjects';

const RETRY_AFTER = 5 * MINUTE;
const MAILED_CHARACTERS = 2000;

export type Account = Pick<typeof users.$inferSelect, 'id' | 'email' | 'displayName' | 'suspendedAt'>;

export type Report = typeof reports.$inferSelect &
  Record<'author' | 'reporter', Account | null> & { groupName: string | null };

const [author, reporter] = [alias(users, 'author'), alias(users, 'reporter')];

/** For the operator alone. No route gives a report to anyone but its reporter. */
export const readReports = ({ db }: Context, chosen: SQL | undefined): Promise<Report[]> =>
  db
    .select({ ...getTableColumns(reports), author, reporter, groupName: groups.name })
    .from(reports)
    .leftJoin(author, eq(author.id, reports.authorId))
    .leftJoin(reporter, eq(reporter.id, reports.reporterId))
    .leftJoin(groups, eq(groups.id, reports.groupId))
    .where(chosen)
    .orderBy(reports.number);

/** It leaves out the reporter, since a mail may be forwarded to the author, and photos, which may be unlawful. */
function reportMail(to: string, { number, kind, author, groupName, words, reason }: Report): Mail {
  const subject = `Report ${number}: a ${subjectRules[kind].noun}`;
  const facts = [
    `By: ${author ? `${author.displayName}, ${author.email ?? author.id}` : 'a deleted account'}`,
    groupName && `Group: ${groupName}`,
    words && `It says: ${truncate(words, MAILED_CHARACTERS)}`,
    `Reason: ${reason || 'none given'}`,
    kind === 'flashPhoto' && 'Look soon: a flash photo is erased 24 hours after it was shared.',
  ];
  const commands = ['show', 'remove', 'suspend', 'dismiss'].map(
    (verb) => `npm run reports -- ${verb} ${number}`,
  );
  return composeMail(to, {
    language: 'en',
    subject,
    blocks: [
      { type: 'heading', text: subject },
      ...facts.flatMap((text) => (text ? { type: 'text' as const, text } : [])),
      { type: 'small', text: ['On the server:', ...commands].join('\n') },
    ],
    footer: 'You get this because you run this Porchlight.',
  });
}

/** Each is put off before it is sent, so that no other server sends it too, and a failure is tried again. */
export async function mailNewReports(context: Context): Promise<void> {
  const { db, clock, settings, gateways, log } = context;
  const isDue = lte(reports.mailAt, clock.now());
  for (const report of await readReports(context, isDue)) {
    const isThis = eq(reports.id, report.id);
    const { rowCount } = await db
      .update(reports)
      .set({ mailAt: later(clock.now(), RETRY_AFTER) })
      .where(and(isThis, isDue));
    if (!rowCount) continue;
    try {
      await gateways.mailer.send(reportMail(operatorEmail(settings), report));
    } catch (error) {
      return log.error({ err: error }, 'A report was not mailed to the operator');
    }
    await db.update(reports).set({ mailAt: null }).where(isThis);
  }
}
