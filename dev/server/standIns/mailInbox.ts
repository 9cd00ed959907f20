import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Unfolded, under lower-case names. */
  headers: Record<string, string>;
  files: { name?: string; type: string; text: string }[];
}

export interface MailInbox {
  url: string;
  /** Oldest first. */
  mails: ReceivedMail[];
  /** Hears each recipient. It may wait, or throw an error with a `responseCode` to refuse. */
  onRecipient?(address: string): Promise<void>;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailInbox(): Promise<MailInbox> {
  const mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _, done) {
      Promise.resolve(inbox.onRecipient?.(address)).then(() => done(), done);
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html, headerLines, attachments }) => {
        mails.push({
          to: envelope.rcptTo.map(({ address }) => address).join(),
          subject,
          text,
          html: html || '',
          headers: Object.fromEntries(
            headerLines.map(({ key, line }) => [
              key,
              line
                .slice(key.length + 1)
                .replace(/\s+/g, ' ')
                .trim(),
            ]),
          ),
          files: attachments
            .filter(({ related }) => !related)
            .map(({ filename, contentType, content }) => ({
              name: filename,
              type: contentType,
              text: String(content),
            })),
        });
        done();
      }, done);
    },
  });
  // A sender that hangs up is no fault of the inbox.
  smtp.on('error', () => undefined);
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const inbox: MailInbox = {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    mails,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return inbox;
}
