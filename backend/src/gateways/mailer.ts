import { createTransport, type SendMailOptions } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';

export type Mail = Pick<
  SendMailOptions,
  'subject' | 'text' | 'html' | 'attachments' | 'headers' | 'list' | 'messageId'
> & { to: string };

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

interface SmtpError {
  command?: string;
  responseCode?: number;
  response?: string;
}

/** Nodemailer leaves ASCII as it is, so a mail program would decode a title that looks like an encoded word. */
const asPlainSubject = (subject: string): string =>
  subject.includes('=?') ? encodeWord(subject, 'B', 52) : subject;

/** Each mail has a connection of its own, so none waits behind another. */
export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
  });
  return {
    async send({ to, subject = '', ...mail }) {
      await transport.sendMail({
        ...mail,
        subject: asPlainSubject(subject),
        from,
        to: { name: '', address: to },
      });
    },
  };
}

/** The bare address in a sender such as `Porchlight <hello@example.com>`. */
export const addressOfSender = (from: string): string => from.replace(/^.*<|>.*$/g, '').trim();

/** A full mailbox (552) may be emptied, and 530 asks the sender to log in. */
const BAD_ADDRESS_CODES = [501, 550, 551, 553, 554, 556];
/** Servers also wait for the recipient before they refuse the sender, or refuse to relay. */
const blamesSender = /\b5\.(7\.\d|1\.[78]\b)|relay(ing| access)? (denied|not)|unable to relay| sender /i;

/** What a failed send says will never work: this address, or this one message. Anything else is worth a retry. */
export function permanentErrorOf(error: unknown): 'address' | 'message' | undefined {
  const { command, responseCode = 0, response = '' } = error as SmtpError;
  if (command === 'DATA' && responseCode >= 500) return 'message';
  const isBadAddress = BAD_ADDRESS_CODES.includes(responseCode) && !blamesSender.test(response);
  return command === 'RCPT TO' && isBadAddress ? 'address' : undefined;
}

/** Whether a send failed before the server heard whom it was for, so that any other would fail too. */
export const isMailServerDown = (error: unknown): boolean =>
  ![undefined, 'API', 'RCPT TO', 'DATA'].includes((error as SmtpError).command);
