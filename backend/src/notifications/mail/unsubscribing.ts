import { mailTopic, type MailTopic } from '@porchlight/common/contracts/mail';
import { screenPath } from '@porchlight/common/rules/screenPaths';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../lib/errors';
import { translatorFor } from '../../lib/i18n';
import { newSecret } from '../../lib/secrets';
import { mailRecipients } from '../../models/notifications';
import { users } from '../../models/users';
import { announceChange } from '../../services/announce';
import { pageHtml, type MailContent } from '../../services/mail/layout';
import type { Viewer } from '../../services/sessions';
import { appUrl, unsubscribeUrl } from './recipients';

export async function switchMailTopic(
  { db }: Context,
  { id: userId }: Viewer,
  topic: MailTopic,
  on: boolean,
): Promise<void> {
  const others = sql`array_remove(${mailRecipients.topicsOff}, ${topic})`;
  await db
    .insert(mailRecipients)
    .values({ userId, unsubscribeToken: newSecret(), topicsOff: on ? [] : [topic] })
    .onConflictDoUpdate({
      target: mailRecipients.userId,
      set: on ? { topicsOff: others, refused: false } : { topicsOff: sql`array_append(${others}, ${topic})` },
    });
  await announceChange(db, { userId }, 'notifications');
}

export async function unsubscribe({ db }: Context, token: string): Promise<void> {
  const [recipient] = await db
    .update(mailRecipients)
    .set({ topicsOff: mailTopic.options })
    .where(eq(mailRecipients.unsubscribeToken, token))
    .returning({ userId: mailRecipients.userId });
  await announceChange(db, found(recipient), 'notifications');
}

/** With a token, its button stops the mail. Otherwise it leads to the settings. */
export async function drawPage(
  context: Context,
  language: MailContent['language'],
  page: 'ask' | 'done' | 'unknown',
  token?: string,
): Promise<string> {
  const t = translatorFor(language);
  const subject = t(`mail.pages.${page}.title`);
  const settings = { label: t('mail.choose'), url: appUrl(context, screenPath('NotificationSettings')) };
  const button = token
    ? { label: t('mail.stop'), url: unsubscribeUrl(context, token), posts: true }
    : settings;
  const content: MailContent = {
    language,
    subject,
    blocks: [
      { type: 'heading', text: subject },
      { type: 'text', text: t(`mail.pages.${page}.text`) },
      { type: 'button', ...button },
    ],
    links: token ? [settings] : [],
  };
  return pageHtml(content);
}

/** It names neither the person nor a group, since a mail may have been forwarded. */
export async function unsubscribePage(context: Context, token: string): Promise<string> {
  const [recipient] = await context.db
    .select({ language: users.language, topicsOff: mailRecipients.topicsOff })
    .from(mailRecipients)
    .innerJoin(users, eq(users.id, mailRecipients.userId))
    .where(eq(mailRecipients.unsubscribeToken, token));
  const { language, topicsOff } = found(recipient);
  const isStopped = mailTopic.options.every((topic) => topicsOff.includes(topic));
  return isStopped ? drawPage(context, language, 'done') : drawPage(context, language, 'ask', token);
}
