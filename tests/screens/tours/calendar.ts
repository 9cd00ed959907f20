import { calendarApi } from '@porchlight/common/contracts/calendar';
import { eventsApi } from '@porchlight/common/contracts/events';
import { BERLIN, calendarFile, vevent } from '../../support/calendar';
import type { Tour } from './Tour';

const PILE = /^\+\d$/;

const classes = ['Spanish', 'Life drawing', 'Bread baking', 'Guitar', 'Bouldering', 'First aid', 'Salsa'];

const lessons = calendarFile(
  'X-WR-CALNAME:Lessons',
  vevent('UID:pottery', 'SUMMARY:Pottery', 'DTSTART:20200106T170000Z', 'DTEND:20200106T180000Z'),
  vevent('UID:undated', 'SUMMARY:Some day'),
  ...classes.map((title, index) => vevent(`UID:${index} / SUMMARY:${title} / DTSTART:20200201 / SEQUENCE:1`)),
);

const lessonsAgain = calendarFile(
  'X-WR-CALNAME:Lessons',
  ...classes.map((title, index) =>
    vevent(`UID:${index} / SUMMARY:${title} / DTSTART:20200202 / SEQUENCE:${index ? 2 : 0}`),
  ),
  vevent('UID:pottery', 'STATUS:CANCELLED'),
);

export const calendar: Tour = {
  as: 'Mo',
  scenes: {
    'month-post': (app, { stage }) => app.go(`calendar?date=${stage.date(-33)}`),
    month: (app, { stage }) => app.go(`calendar?date=${stage.date(9)}`),
    'month-jumper': (app) => app.tap('calendar.jump'),
    'year-jumper': (app) => app.tap('calendar.chooseYear'),
    async 'filter-sheet'(app) {
      await app.dismiss();
      await app.tap('calendar.filters.title');
      await app.tap('calendar.filters.personal', 'switch');
    },
    'month-filtered': (app) => app.dismiss(),
    async 'new-entry-sheet'(app) {
      await app.tap('calendar.filters.showAll');
      await app.tap('calendar.addEvent');
    },
    async 'calendar-search-empty'(app) {
      await app.dismiss();
      await app.tap('calendar.search.title');
    },
    async 'calendar-search'(app) {
      await app.type('calendar.search.box', 's');
      await app.see('calendar.search.coming');
    },
    async 'month-covers'(app, { stage, elsewhere }) {
      const params = { kind: 'meetup', id: stage.pollIds['Sunrise hike']! } as const;
      const { start } = await elsewhere('Mo').call(calendarApi.entry, { params, query: {} });
      await app.go(`calendar?date=${start.slice(0, 10)}`);
    },
    async week(app, { stage }) {
      await app.go(`calendar?date=${stage.date(9)}`);
      await app.tap('calendar.views.week', 'tab');
    },
    agenda: (app) => app.tap('calendar.views.agenda', 'tab'),
    day: (app) => app.tap('calendar.views.day', 'tab'),
    'entry-meetup': (app) => app.tap(/^Walk round the lake/),
    async 'entry-personal'(app) {
      await app.tap('general.back');
      await app.tap(/^Call the bank/);
    },
    'entry-group-sheet': (app) => app.tap('calendar.write.action'),
    async 'entry-menu'(app) {
      await app.dismiss();
      await app.tap('general.more');
    },
    async 'copy-to-days-sheet'(app) {
      await app.tap('calendar.entry.copyToDays');
      await app.find('calendar.next.month').waitFor();
    },
    async 'entry-repeating'(app, { stage }) {
      await app.go(`calendar?date=${stage.date(5)}`);
      await app.tap(/^Swim/);
    },
    async 'delete-scope-dialog'(app) {
      await app.tap('general.more');
      await app.tap('general.delete');
      await app.find('events.scope.all').waitFor();
    },
    async 'event-editor-saved'(app) {
      await app.dismiss();
      await app.tap('general.edit');
    },
    async 'edit-scope-dialog'(app) {
      await app.type('events.title', 'Early swim');
      await app.tap('general.save');
      await app.find('events.scope.all').waitFor();
    },
    async 'entry-with-story'(app, { stage }) {
      await app.dismiss();
      await app.discardChanges();
      await app.go(`calendar/meetup/${stage.pollIds['Sunrise hike']}`);
    },
    async 'recently-deleted'(app) {
      await app.go('calendar/other');
      await app.tap('events.deleted.title');
      await app.find('events.deleted.eraseAll').waitFor();
    },
    'erase-deleted-dialog': (app) => app.tap('events.deleted.eraseAll'),
    async 'recently-deleted-empty'(app) {
      await app.tap('events.deleted.erase');
      await app.find('events.deleted.toCalendar').waitFor();
    },
    'other-calendars': (app) => app.go('calendar/other'),
    async 'import-refused'(app) {
      await app.choose('events.imports.action', 'notes.ics', 'text/calendar', Buffer.from('Buy milk'));
      await app.see('errors.notACalendar');
    },
    async 'import-report'(app) {
      await app.choose('events.imports.action', 'lessons.ics', 'text/calendar', Buffer.from(lessons));
      await app.find('events.imports.remove').waitFor();
    },
    async 'import-report-changes'(app) {
      await app.choose('events.imports.action', 'lessons.ics', 'text/calendar', Buffer.from(lessonsAgain));
      await app.scrollTo('events.report.showMore');
    },
    'remove-import-dialog': (app) => app.tap('events.imports.remove'),
    async 'calendar-subscription'(app) {
      await app.dismiss();
      await app.tap('events.subscription.label', 'switch');
      await app.scrollTo('events.subscription.copy');
    },
    'subscription-off-dialog': (app) => app.tap('events.subscription.label', 'switch'),
    async 'phone-calendars'(app) {
      await app.dismiss();
      await app.tap('calendar.phone.show', 'switch');
      await app.scrollTo(/^Work/, 'switch');
    },
    async 'phone-entry-dialog'(app) {
      const { state } = JSON.parse(await app.page.evaluate(() => localStorage.standInDeviceCalendar));
      const { start } = state.events.find(({ id }: { id: string }) => id === 'Budget review');
      await app.go(`calendar?date=${start.slice(0, 10)}`);
      await app.tap(/^Budget review/);
    },
    async 'day-crowded'(app, { stage, elsewhere }) {
      for (const title of ['Market', 'Bike repair', 'Open studios', 'Choir', 'Book swap', 'Lunch']) {
        const body = { title, start: stage.instant(40, 10), end: stage.instant(40, 12), zone: BERLIN };
        await elsewhere('Mo').call(eventsApi.create, { body });
      }
      await app.go(`calendar?date=${stage.date(40)}`);
      await app.see(PILE);
    },
    'day-pile-sheet': (app) => app.page.getByRole('button').getByText(PILE).click(),
    'event-editor': (app, { stage }) => app.go(`calendar/event?date=${stage.date(2)}`),
    'reminder-sheet': (app) => app.tap('events.reminder.title'),
    async 'repeat-sheet'(app) {
      await app.dismiss();
      await app.tap('events.repeat.title');
      await app.tap('events.repeat.frequency.weekly', 'checkbox');
      await app.tap('events.repeat.ending.count', 'radio');
    },
    async 'repeat-monthly-sheet'(app) {
      await app.tap('events.repeat.frequency.monthly', 'checkbox');
      await app.tap('events.repeat.ending.until', 'radio');
    },
    async 'event-editor-error'(app) {
      await app.dismiss();
      await app.type('events.endTime', '00:00');
      await app.tap('general.save');
    },
    async 'discard-dialog'(app) {
      await app.type('events.title', 'Pottery');
      await app.tap('general.close');
    },
  },
};
