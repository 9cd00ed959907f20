import { monthlyQuotas } from '@porchlight/backend/models/flash';
import { eq } from 'drizzle-orm';
import type { Tour } from './Tour';

export const planning: Tour = {
  as: 'Mo',
  scenes: {
    groups: (app) => app.find(/^Lake crew/).waitFor(),
    'deleted-groups': (app) => app.find(/Ski week/).scrollIntoViewIfNeeded(),
    'deleted-group-sheet': (app) => app.tap(/Ski week/),
    async 'erase-group-dialog'(app) {
      await app.tap('groups.deleted.erase');
      await app.find('general.cancel').waitFor();
    },
    async meetups(app) {
      await app.dismiss();
      await app.tap(/^Lake crew/);
    },
    voting: (app, { poll }) => app.go(poll()),
    async 'voting-clash'(app) {
      await app.tap('meetups.answers.yes', 'radio');
      await app.page
        .getByRole('group')
        .filter({ hasText: 'The corner café' })
        .getByRole('button')
        .click({ position: { x: 20, y: 20 } });
    },
    'voters-sheet': (app) => app.tap('meetups.voters.title'),
    async 'calendar-answers-sheet'(app) {
      await app.dismiss();
      await app.tap('meetups.quick.fromCalendar');
    },
    async 'confirm-sheet'(app) {
      await app.dismiss();
      await app.tap('meetups.confirm.open');
    },
    async 'poll-menu'(app) {
      await app.dismiss();
      await app.tap('general.more');
    },
    async 'cancel-poll-dialog'(app) {
      await app.tap('meetups.cancel.poll');
      await app.find('meetups.cancel.keep').waitFor();
    },
    async chat(app) {
      await app.dismiss();
      await app.tap('chat.raise');
    },
    'message-menu': (app) => app.page.getByRole('article').last().click(),
    'chat-replying': (app) => app.tap('chat.reply'),
    'meetup-trip': (app, { poll }) => app.go(poll('Three days by the sea')),
    'meetup-attendees': (app) =>
      app.page.locator('[role=radiogroup] ~ :last-child').getByRole('button').first().click(),
    async 'meetup-menu'(app) {
      await app.dismiss();
      await app.tap('general.more');
    },
    async 'meetup-repeat'(app) {
      await app.tap('events.repeat.title');
      await app.see('meetup.repeat.note');
    },
    async 'meetup-votes'(app, { poll }) {
      await app.dismiss();
      await app.go(poll('Walk round the lake'));
      await app.tap('meetup.howWeVoted');
    },
    async 'meetup-reminders'(app) {
      await app.dismiss();
      await app.tap('reminders.changeLabel');
    },
    'poll-confirmed': (app) => app.dismiss(),
    async 'cancel-meetup-dialog'(app) {
      await app.tap('general.more');
      await app.tap('meetups.cancel.meetup');
      await app.find('meetups.cancel.keep').waitFor();
    },
    'poll-past': (app, { poll }) => app.go(poll('Sunrise hike')),
    'poll-cancelled': (app, { poll }) => app.go(poll('Ice skating')),
    'voting-trip': (app, { stage }) =>
      app.go(`groups/${stage.groups.choir.id}/polls/${stage.pollIds['Spring tour']}`),
    'voters-remind': (app) => app.tap('meetups.voters.title'),
    async 'poll-editor-suggest'(app) {
      await app.dismiss();
      await app.tap('meetups.suggestDate');
    },
    'poll-editor-meetup': (app, { lake, stage }) =>
      app.go(`${lake}/plan?pollId=${stage.pollIds['Three days by the sea']}`),
    'poll-editor': (app, { lake }) => app.go(`${lake}/plan`),
    'poll-editor-error': (app) => app.tap('meetups.editor.start'),
    async 'poll-editor-trip'(app) {
      await app.type('meetups.editor.title', 'Cabin weekend');
      await app.tap('meetups.kinds.severalDays', 'radio');
      await app.tap('calendar.next.month');
      await app.page.getByRole('checkbox').nth(11).click();
    },
    async 'poll-editor-options'(app, { lake, stage }) {
      await app.discardChanges();
      await app.go(`${lake}/plan?pollId=${stage.pollIds['Board game night']}`);
      await app.page.getByRole('checkbox').last().click();
      await app.tap('meetups.editor.adjust');
      await app.scrollTo('meetups.editor.another');
    },
    async 'clear-votes-dialog'(app) {
      await app.tap('meetups.editor.remove');
      await app.tap('general.save');
      await app.find('meetups.clearing.action').waitFor();
    },
    async flash(app, { lake }) {
      await app.dismiss();
      await app.discardChanges();
      await app.go(`${lake}/flash`);
    },
    'flash-viewer': (app) =>
      app.page
        .getByRole('button')
        .filter({ has: app.page.locator('img') })
        .first()
        .click(),
    async 'flash-selecting'(app) {
      await app.dismiss();
      await app.tap('flash.select');
      await app.tap('flash.photoBy', 'checkbox');
    },
    'flash-remove-dialog': (app) => app.tap('general.remove'),
    async 'flash-uploading'(app) {
      await app.dismiss();
      await app.tap('general.cancel');
      await app.spoilUploads('stall');
      await app.addPhoto('flash.upload');
      await app.find('flash.uploads.cancel').waitFor();
    },
    async 'flash-not-shared'(app) {
      await app.tap('flash.uploads.cancel');
      await app.spoilUploads('fail');
      await app.addPhoto('flash.upload');
      await app.find('flash.uploads.dismiss').waitFor();
    },
    async 'flash-limit-dialog'(app, { server, stage }) {
      await server.db
        .update(monthlyQuotas)
        .set({ count: 100, month: server.clock.now().toISOString().slice(0, 7) })
        .where(eq(monthlyQuotas.userId, stage.accounts.Mo.id));
      await app.addPhoto('flash.upload');
      await app.find('flash.overLimit.upgrade').waitFor();
    },
    members: (app, { lake }) => app.go(`${lake}/members`),
    'member-sheet': (app) => app.tap('groups.members.optionsFor'),
    'make-owner-dialog': (app) => app.tap('groups.members.makeOwner'),
    async 'remove-member-dialog'(app) {
      await app.tap('general.cancel');
      await app.tap('groups.members.remove');
    },
    async 'edit-group-sheet'(app) {
      await app.dismiss();
      await app.tap('groups.manage.edit');
    },
    async 'group-settings'(app) {
      await app.dismiss();
      await app.scrollTo('groups.manage.delete');
    },
    'reset-invite-dialog': (app) => app.tap('groups.invite.reset'),
    async 'heir-sheet'(app) {
      await app.dismiss();
      await app.tap('groups.manage.leave');
    },
    async 'leave-group-dialog'(app) {
      await app.tap(/Ana/);
      await app.find('general.cancel').waitFor();
    },
    async 'delete-group-dialog'(app) {
      await app.dismiss();
      await app.tap('groups.manage.delete');
    },
    async 'profile-switcher'(app) {
      await app.dismiss();
      await app.tap('groups.profiles.mine');
    },
    async 'chat-pending'(app, { poll }) {
      await app.go(poll());
      await app.goOffline();
      await app.type('chat.message', 'Friday works for me');
      await app.tap('general.send');
    },
    'groups-offline': (app) => app.go(''),
  },
};
