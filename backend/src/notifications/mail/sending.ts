import { DAY, later, MINUTE } from '@porchlight/common/durations';
import { screenPath } from '@porchlight/common/rules/screenPaths';
import { lte } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { addressOfSender, isMailServerDown, permanentErrorOf } from '../../gateways/mailer';
import { HttpError } from '../../lib/errors';
import { translatorFor } from '../../lib/i18n';
import { hashSecret } from '../../lib/secrets';
import { notificationBatches as batches } from '../../models/notifications';
import { refundAttempt, spendAttempt, type Allowance } from '../../services/attempts';
import { composeMail } from '../../services/mail/layout';
import { digestContent, leadOf, newsContent, type Content } from './content';
import { groupBy, reschedule, takePending, type Pending, type Several } from './pending';
import {
  appUrl,
  claimRecipient,
  findDueRecipients,
  LEASE,
  unsubscribeUrl,
  updateRecipient,
  type Recipient,
} from './recipients';
import { isMorning, mailTimeOf, MORNING_LENGTH, topicRules } from './topics';

/** Mail services allow about ten, and sign-in mail must find one free. */
const CONNECTIONS = 4;
const LONGEST_RETRY_WAIT = 30 * MINUTE;

type Reachable = Recipient & { email: string };

async function send(
  context: Context,
  recipient: Reachable,
  rows: Pending[],
  content: Content,
): Promise<void> {
  const { settings, gateways, clock, log } = context;
  const { userId, email, language, unsubscribeToken } = recipient;
  const t = translatorFor(language);
  const unsubscribe = unsubscribeUrl(context, unsubscribeToken);
  const links = [
    { label: t('mail.choose'), url: appUrl(context, screenPath('NotificationSettings')) },
    { label: t('mail.stop'), url: unsubscribe },
  ];
  // A server that dies just after sending sends again, and mail programs drop a copy with the same id.
  const id = hashSecret(
    [userId, ...rows.map(({ subject, lastAt }) => `${subject} ${Number(lastAt)}`)].join(),
  );
  try {
    await gateways.mailer.send({
      ...composeMail(email, { ...content, language, links }, content.attachments),
      messageId: `<${id}@${addressOfSender(settings.MAIL_FROM).split('@').at(-1)}>`,
      list: { unsubscribe },
      headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click', 'Auto-Submitted': 'auto-generated' },
    });
  } catch (err) {
    if (permanentErrorOf(err) !== 'message') throw err;
    log.error({ err }, 'The mail server refused a message');
  }
  await reschedule(context, rows, null);
  await updateRecipient(context, recipient, { heldUntil: later(clock.now(), LEASE) });
}

async function leaveForDigest(context: Context, { zone }: Recipient, rows: Pending[]): Promise<void> {
  const keeps = ({ mailTopic }: Pending): boolean =>
    mailTopic === 'digest' || topicRules[mailTopic].keepsUntilMorning;
  await reschedule(context, rows.filter(keeps), mailTimeOf('digest', context.clock.now(), zone), 'digest');
  await reschedule(
    context,
    rows.filter((row) => !keeps(row)),
    null,
  );
}

async function mailNews(context: Context, recipient: Reachable, burst: Several<Pending>): Promise<void> {
  const { mailTopic } = leadOf(burst);
  if (mailTopic === 'digest') return;
  const allowance: Allowance = {
    name: `mail ${mailTopic}`,
    attempts: topicRules[mailTopic].mostInADay,
    within: DAY,
  };
  try {
    await spendAttempt(context, allowance, recipient.userId);
    await send(context, recipient, burst, await newsContent(context, recipient, burst));
  } catch (error) {
    if (error instanceof HttpError && error.code === 'tooFast')
      return leaveForDigest(context, recipient, burst);
    await refundAttempt(context, allowance, recipient.userId);
    throw error;
  }
}

async function mailDigest(context: Context, recipient: Reachable, rows: Pending[]): Promise<void> {
  const now = context.clock.now();
  if (recipient.topicsOff.includes('digest')) return reschedule(context, rows, null);
  const hadOneToday = Number(now) - Number(recipient.digestSentAt) < DAY - MORNING_LENGTH;
  if (hadOneToday || !isMorning(now, recipient.zone)) return leaveForDigest(context, recipient, rows);
  await send(context, recipient, rows, digestContent(context, recipient, rows));
  await updateRecipient(context, recipient, { digestSentAt: now });
}

async function mailWhatIsDue(context: Context, { email, ...claimed }: Recipient): Promise<void> {
  const rows = await takePending(context, claimed.userId);
  if (!email || claimed.refused) return reschedule(context, rows, null);
  const recipient = { ...claimed, email };
  const isDue = (some: Pending[]): boolean => some.some((row) => row.isDue);
  const isOff = ({ mailTopic }: Pending): boolean => recipient.topicsOff.includes(mailTopic);
  const news = rows.filter(({ mailTopic }) => mailTopic !== 'digest');
  const digest = rows.filter(({ mailTopic }) => mailTopic === 'digest');

  await leaveForDigest(context, recipient, news.filter(isOff));
  const bursts = groupBy(
    news.filter((row) => !isOff(row)),
    ({ pollId, id }) => pollId ?? id,
  );
  for (const burst of bursts.filter(isDue)) await mailNews(context, recipient, burst);
  if (isDue(digest)) await mailDigest(context, recipient, digest);
}

/** Tells whether it is worth going on to others. */
async function mailUser(context: Context, userId: string): Promise<boolean> {
  const recipient = await claimRecipient(context, userId);
  if (!recipient) return true;
  const done = { heldUntil: null, failures: 0 };
  try {
    await mailWhatIsDue(context, recipient);
    await updateRecipient(context, recipient, done);
    return true;
  } catch (err) {
    const refused = permanentErrorOf(err) === 'address';
    context.log[refused ? 'warn' : 'error']({ err }, 'A mail was not sent');
    const wait = Math.min(MINUTE * 2 ** recipient.failures, LONGEST_RETRY_WAIT);
    const retry = { heldUntil: later(context.clock.now(), wait), failures: recipient.failures + 1 };
    await updateRecipient(context, recipient, refused ? { ...done, refused } : retry);
    return !isMailServerDown(err);
  }
}

export async function sendDueMail(context: Context): Promise<void> {
  const { db, clock, settings } = context;
  if (settings.NOTIFICATION_MAIL === 'off') {
    // So that turning it on again sends no backlog.
    await db.update(batches).set({ mailAt: null }).where(lte(batches.mailAt, clock.now()));
    return;
  }
  const limit = pLimit(CONNECTIONS);
  let goesOn = true;
  while (goesOn) {
    const userIds = await findDueRecipients(context);
    if (userIds.length === 0) return;
    await limit.map(userIds, async (userId) => {
      if (goesOn && !(await mailUser(context, userId))) goesOn = false;
    });
  }
}
