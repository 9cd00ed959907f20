import { calendarFile, vevent } from '../../support/calendar';
import type { Tour } from './Tour';

const shifts = calendarFile(
  'X-WR-CALNAME:Café shifts',
  vevent('UID:early / SUMMARY:Early shift / DTSTART:20200106T070000'),
);

export const sharing: Tour = {
  as: 'Mo',
  scenes: {
    'birthday-banner': (app, { lake }) => app.go(`${lake}/meetups`),
    async 'free-days'(app) {
      await app.tap(/Jo/);
      await app.find('sharing.free.suggest').waitFor();
    },
    async 'suggested-dates'(app) {
      await app.tap('sharing.free.suggest');
      await app.scrollTo('meetups.editor.note', 'textbox');
    },
    async 'what-i-share'(app, { lake }) {
      await app.discardChanges();
      await app.go(`${lake}/members`);
      await app.scrollTo('sharing.birthday.mine');
    },
    'birthday-sheet': (app) => app.tap('sharing.birthday.mine'),
    async 'birthday-in-month'(app, { stage }) {
      await app.dismiss();
      await app.go(`calendar?date=${stage.date(11)}`);
    },
    'birthday-dialog': (app) => app.tap(/^Jo/),
    async 'birthday-in-week'(app) {
      await app.dismiss();
      await app.tap('calendar.views.week', 'tab');
    },
    async 'entry-followed'(app, { stage }) {
      await app.go(`calendar?date=${stage.date(13)}`);
      await app.tap('calendar.views.agenda', 'tab');
      await app.tap(/^(River loop|Hill repeats)/);
    },
    async 'follow-sheet'(app) {
      await app.go('calendar/other');
      await app.tap('follows.add');
    },
    async 'follow-refused'(app, { server }) {
      await app.type('follows.address', server.calendars.publish('shifts', 'Sign in'));
      await app.tap('follows.action');
      await app.see('errors.followNotACalendar');
    },
    async following(app, { server }) {
      server.calendars.publish('shifts', shifts);
      await app.tap('follows.action');
      await app.find(/Café shifts/).waitFor();
    },
    'follow-menu': (app) => app.tap(/Café shifts/),
    async 'follow-problem'(app, { server }) {
      server.calendars.publish('shifts', '');
      await app.tap('follows.refresh');
      await app.see('errors.followEmpty');
    },
  },
};
