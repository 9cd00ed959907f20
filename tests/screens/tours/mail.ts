import { eventsApi } from '@porchlight/common/contracts/events';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { meApi } from '@porchlight/common/contracts/me';
import { pollsApi, type Poll } from '@porchlight/common/contracts/polls';
import { signInApi } from '@porchlight/common/contracts/signIn';
import { chatApi } from '@porchlight/common/contracts/chat';
import { MINUTE } from '@porchlight/common/durations';
import { mailTimeOf } from '@porchlight/backend/notifications/mail/topics';
import { remindOfEvents, sendDueMail } from '@porchlight/backend/tasks/dueWork';
import { runQueuedJobs } from '@porchlight/backend/tasks/worker';
import { BERLIN as zone } from '../../support/calendar';
import { mailsTo } from '../../support/mail';
import type { Person } from '../../support/person';
import { optionIn, startPoll } from '../../support/polls';
import { publish } from '../../support/posts';
import type { TestServer } from '../../support/server';
import type { Visitor } from '../Visitor';
import type { Tour } from './Tour';

/** Friends of their own, so that the demo's stay as they are. */
let ana: Person;
let away: Person;
let trip: Poll;

/** Only mail runs ahead of the clock, since the demo's photos would expire. */
async function readMail(
  { page }: Visitor,
  server: TestServer,
  at = new Date(Number(server.clock.now()) + 3 * MINUTE),
) {
  await runQueuedJobs(server.context);
  await sendDueMail({ ...server.context, clock: { now: () => at } });
  await page.goto('about:blank');
  await page.setContent(mailsTo(server.inbox, away).at(-1)!.html);
}

export const mail: Tour = {
  as: 'Sam',
  scenes: {
    async 'mail-sign-in'(app, { server, elsewhere }) {
      const { language } = await elsewhere('Sam').call(meApi.get);
      away = await server.signUp('Noor', { language: language as never, zone, dateLocale: 'en-GB-u-hc-h23' });
      await server.signedOut.call(signInApi.requestLink, { body: { email: away.email, language } });
      await readMail(app, server);
    },
    async 'mail-confirmed'(app, { server }) {
      const friends = [await server.signUp('Jo'), await server.signUp('Kai')];
      ana = await server.signUp('Ana');
      const group = await ana.gather('Lake crew', away, ...friends);
      await ana.call(groupsApi.update, { params: group, body: { colour: '#0B7285' } });
      trip = await startPoll(ana, group.id, {
        title: 'Cabin weekend',
        note: 'Sheets are there. Bring boots and one game.',
        options: [{ day: optionIn(21).start.slice(0, 10), days: 3, place: 'Birch Hollow cabin' }],
        confirmed: true,
        zone,
      });
      for (const friend of friends)
        await friend.call(pollsApi.attend, { params: trip, body: { answer: 'yes' } });
      await readMail(app, server);
    },
    async 'mail-poll'(app, { server }) {
      await startPoll(ana, trip.groupId, { deadline: optionIn(5).start });
      await readMail(app, server);
    },
    async 'mail-cancelled'(app, { server }) {
      await ana.call(chatApi.send, { params: trip, body: { text: 'The road is closed' } });
      await ana.call(pollsApi.cancel, { params: trip });
      await readMail(app, server);
    },
    async 'mail-reminder'(app, { server }) {
      const [soon, start, end] = [2, 31, 91].map(
        (minutes) => new Date(Number(server.clock.now()) + minutes * MINUTE),
      );
      const times = { start: start.toISOString(), end: end.toISOString(), zone };
      await away.call(eventsApi.create, {
        body: { title: 'Dentist', place: 'Mill Street 4', reminderMin: 30, ...times },
      });
      await remindOfEvents({ ...server.context, clock: { now: () => soon } });
      await readMail(app, server);
    },
    async 'mail-digest'(app, { server }) {
      await publish(ana, trip.groupId, { title: 'First light on the ridge' });
      await readMail(app, server, mailTimeOf('digest', server.clock.now(), zone));
    },
    async 'mail-group-deleted'(app, { server }) {
      await ana.call(groupsApi.delete, { params: { id: trip.groupId } });
      await readMail(app, server);
    },
    'mail-unsubscribe': (app) => app.tap('mail.stop', 'link'),
    async 'mail-unsubscribed'(app) {
      await app.tap('mail.stop');
      await app.see('mail.pages.done.text');
    },
  },
};
