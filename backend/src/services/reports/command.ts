import { truncate } from '@porchlight/common/contracts/fields';
import { eq, isNotNull, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { reports } from '../../models/safety';
import { users } from '../../models/users';
import { asciiAddress } from '../signIn/addresses';
import { closeReports, deleteAccountOf, removeReported, savePhotos, setSuspended } from './moderation';
import { readReports, type Account, type Report } from './operator';
import { findSubject, subjectRules } from './subjects';

const USAGE = `Usage: npm run reports -- <command>
  list                               Open reports, and suspended accounts
  show <number> [folder]             A report in full. With a folder, saves its photos there
  remove <number>                    Removes what was reported, and closes its reports
  dismiss <number>                   Leaves it in place, and closes its reports
  suspend <who>                      Signs an account out, and keeps it out
  unsuspend <who>                    Lets it sign in again
  delete-account <who> keep|delete   Deletes it for good, and keeps or deletes its posts
<who> is an address, an account's id, or a report's number, which stands for the author.`;

const LISTED_CHARACTERS = 200;

const reportNumber = z.coerce.number().pipe(z.int32().positive());
const who = z.union([reportNumber, z.uuid(), z.string().trim().toLowerCase().regex(/.@./)]);
const order = z.union([
  z.tuple([z.literal('list')]),
  z.tuple([z.literal('show'), reportNumber, z.string().optional()]),
  z.tuple([z.enum(['remove', 'dismiss']), reportNumber]),
  z.tuple([z.enum(['suspend', 'unsuspend']), who]),
  z.tuple([z.literal('delete-account'), who, z.enum(['keep', 'delete'])]),
]);

/** Users' text is quoted, so that it can neither steer a terminal nor pass for a line of ours. */
const quote = (text: string): string => JSON.stringify(text);

const describeAccount = (account: Account | null): string =>
  account
    ? `${quote(account.displayName)} ${account.email ?? account.id}${account.suspendedAt ? ' (suspended)' : ''}`
    : 'a deleted account';

function describeReport(report: Report, words: string): string {
  const { number, kind, createdAt, closedAt, groupName } = report;
  return [
    `Report ${number}: a ${subjectRules[kind].noun}, ${createdAt.toUTCString()}${closedAt ? ' (closed)' : ''}`,
    `By: ${describeAccount(report.author)}`,
    `Group: ${groupName === null ? 'erased' : quote(groupName)}`,
    words && `It says: ${quote(words)}`,
    `Reported by: ${describeAccount(report.reporter)}`,
    report.reason && `Reason: ${quote(report.reason)}`,
  ]
    .filter(Boolean)
    .join('\n  ');
}

async function requireReport(context: Context, number: number): Promise<Report> {
  const [report] = await readReports(context, eq(reports.number, number));
  if (!report) throw new Error(`There is no report ${number}.`);
  return report;
}

async function requireAccount(context: Context, name: number | string): Promise<Account> {
  if (typeof name === 'number') {
    const { author } = await requireReport(context, name);
    if (!author) throw new Error(`The author in report ${name} has no account any more.`);
    return author;
  }
  const isNamed = name.includes('@') ? eq(users.email, asciiAddress(name)) : eq(users.id, name);
  const [account] = await context.db.select().from(users).where(isNamed);
  if (!account) throw new Error(`There is no account ${name}.`);
  return account;
}

async function list(context: Context): Promise<string> {
  const open = await readReports(context, isNull(reports.closedAt));
  const suspended = await context.db
    .select()
    .from(users)
    .where(isNotNull(users.suspendedAt))
    .orderBy(users.suspendedAt);
  return [
    ...open.map((report) => describeReport(report, truncate(report.words, LISTED_CHARACTERS))),
    [
      `Open reports: ${open.length}. Suspended accounts: ${suspended.length}.`,
      ...suspended.map(describeAccount),
    ].join('\n  '),
  ].join('\n\n');
}

async function show(context: Context, report: Report, folder?: string): Promise<string> {
  const subject = await findSubject(context, report.kind, report.subjectId);
  return [
    describeReport(report, report.words),
    subject ? `It is still there. Photos: ${subject.mediaIds.length}.` : 'It has since gone.',
    subject && subject.words !== report.words && `It now says: ${quote(subject.words)}`,
    ...(folder ? await savePhotos(context, report, folder) : []),
  ]
    .filter(Boolean)
    .join('\n');
}

async function remove(context: Context, report: Report): Promise<string> {
  const outcome = await removeReported(context, report);
  if (outcome === 'groupDeleted')
    throw new Error(
      'Its group is deleted, so nobody sees it. The report stays open, in case the group comes back.',
    );
  return `The ${subjectRules[report.kind].noun} ${outcome === 'gone' ? 'had already gone' : 'is removed'}, and its reports are closed.`;
}

/** Carries out the operator's `reports` command, and gives the words to print. A failure throws its words. */
export async function runReportsCommand(context: Context, words: string[]): Promise<string> {
  const parsed = order.safeParse(words).data;
  switch (parsed?.[0]) {
    case undefined:
      throw new Error(USAGE);
    case 'list':
      return list(context);
    case 'show':
      return show(context, await requireReport(context, parsed[1]), parsed[2]);
    case 'remove':
      return remove(context, await requireReport(context, parsed[1]));
    case 'dismiss':
      await closeReports(context, await requireReport(context, parsed[1]));
      return 'It stays, and its reports are closed.';
    case 'suspend':
    case 'unsuspend': {
      const { id, email } = await requireAccount(context, parsed[1]);
      await setSuspended(context, id, parsed[0] === 'suspend');
      return `${email ?? id} ${parsed[0] === 'suspend' ? 'is suspended' : 'can sign in again'}.`;
    }
    case 'delete-account': {
      const { id, email } = await requireAccount(context, parsed[1]);
      await deleteAccountOf(context, id, parsed[2]);
      return `${email ?? id} is deleted.`;
    }
  }
}
