import type { MailInbox } from '../../dev/server/standIns/mailInbox';

/** The newest sign-in mail to this address, and what a person would take from it. */
export function signInMailTo(inbox: MailInbox, email: string) {
  const mail = inbox.mails.findLast(({ to, text }) => to === email && text.includes('#token='))!;
  const [link, token] = mail.text.match(/^http\S+#token=(\S+)$/m)!;
  return { ...mail, link, token: token!, code: mail.text.match(/^\d{6}$/m)![0] };
}

/** Intl puts narrow spaces in dates. */
export const plainSpaces = (text: string) => text.replace(/[\u2009\u202F]/g, ' ');

export const mailsTo = (inbox: MailInbox, { email }: { email: string }) =>
  inbox.mails
    .filter(({ to }) => to === email)
    .map((mail) => ({ ...mail, subject: plainSpaces(mail.subject), text: plainSpaces(mail.text) }));
