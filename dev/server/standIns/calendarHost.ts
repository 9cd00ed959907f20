import type { CalendarGateway } from '@porchlight/backend/gateways/calendars';
import { HttpError } from '@porchlight/backend/lib/errors';

type Answer = string | (() => Promise<string>);

/** Stands in for the services whose calendars people follow. It opens no connection. */
export class CalendarHost implements CalendarGateway {
  static readonly ORIGIN = 'https://calendars.porchlight.test';
  private readonly answers = new Map<string, Answer>();

  /** Gives the calendar's address. */
  publish(name: string, answer: Answer): string {
    const url = `${CalendarHost.ORIGIN}/${name}.ics`;
    this.answers.set(url, answer);
    return url;
  }

  async download(url: string): Promise<Buffer> {
    const answer = this.answers.get(url);
    if (answer === undefined) throw new HttpError(400, 'followGone');
    return Buffer.from(typeof answer === 'string' ? answer : await answer());
  }
}
