import type { MailInbox } from '../../dev/server/standIns/mailInbox';

/** The newest sign-in mail to this address, and what a person would take from it. */
export function signInMailTo(inbox: MailInbox, email: string) {
  const mail = inbox.mails.findLast(({ to }) => to === email)!;
  const [link, token] = mail.text.match(/^http\S+#token=(\S+)$/m)!;
  return { ...mail, link, token: token!, code: mail.text.match(/^\d{6}$/m)![0] };
}
