import { createTransport, type SendMailOptions } from 'nodemailer';

export type Mail = Pick<SendMailOptions, 'subject' | 'text' | 'html' | 'attachments'> & { to: string };

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
  });
  return {
    async send({ to, ...mail }) {
      await transport.sendMail({ ...mail, from, to: { name: '', address: to } });
    },
  };
}
