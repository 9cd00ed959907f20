import { signInApi } from '@porchlight/common/contracts/signIn';
import { invitePath } from '@porchlight/common/rules/links';
import { signInMailTo } from '../../support/mail';
import type { Tour } from './Tour';

const EMAIL = 'robin@example.com';
const UNKNOWN_CODE = 'ABCDEFGH';

export const arriving: Tour = {
  as: 'signedOut',
  scenes: {
    'sign-in': (app) => app.find('signIn.sendLink').waitFor(),
    'sign-in-language': (app) => app.page.getByRole('button', { name: /^(English|Polski|한국어)$/ }).click(),
    async 'sign-in-invited'(app, { stage }) {
      await app.page.goto(invitePath(stage.groups.lake.inviteCode));
      await app.see('signIn.invitedHere');
    },
    async 'sign-in-invite-lapsed'(app) {
      await app.page.goto(invitePath(UNKNOWN_CODE));
      await app.see('groups.join.lapsed');
    },
    async 'sign-in-error'(app) {
      await app.page.evaluate(() => localStorage.clear());
      await app.page.goto('./');
      await app.type('signIn.email', 'robin@example');
      await app.tap('signIn.sendLink');
    },
    async 'sign-in-too-many-mails'(app, { server }) {
      const email = 'alex@example.com';
      for (let sent = 0; sent < 5; sent++)
        await server.signedOut.attempt(signInApi.requestLink, { body: { email } });
      await app.type('signIn.email', email);
      await app.tap('signIn.sendLink');
      await app.find('signIn.typeCode').waitFor();
    },
    async 'sign-in-code'(app) {
      await app.type('signIn.email', EMAIL);
      await app.tap('signIn.sendLink');
      await app.find('signIn.code.again').waitFor();
    },
    async 'sign-in-code-error'(app) {
      await app.tap('signIn.code.again');
      await app.see('signIn.code.sentAgain');
      await app.type('signIn.code.label', '12');
      await app.tap('signIn.signIn');
    },
    async 'sign-in-link'(app, { server }) {
      await app.page.goto(signInMailTo(server.inbox, EMAIL).link);
      await app.find('signIn.link.inBrowser').waitFor();
    },
    async 'sign-in-name'(app) {
      await app.tap('signIn.link.inBrowser');
      await app.type('signIn.name.label', 'Robin');
    },
    async 'groups-empty'(app) {
      await app.tap('signIn.continue');
      await app.find('groups.create').waitFor();
    },
    'inbox-empty': (app) => app.go('inbox'),
    'profiles-empty': (app) => app.go('settings/profiles'),
    'export-empty': (app) => app.go('settings/export'),
    'unknown-address': (app) => app.go('nowhere'),
    'month-empty': (app) => app.go('calendar'),
    'agenda-empty': (app) => app.tap('calendar.views.agenda', 'tab'),
    async 'entry-no-groups-sheet'(app) {
      await app.tap('calendar.addEvent');
      await app.type('events.title', 'Pottery');
      await app.tap('general.save');
      await app.tap(/^Pottery/);
      await app.tap('calendar.write.action');
      await app.see('calendar.write.noGroups');
    },
    async 'join-sheet'(app) {
      await app.go('');
      await app.tap('groups.join.withCode');
    },
    async 'join-error'(app) {
      await app.type('groups.invite.code', UNKNOWN_CODE);
      await app.tap('groups.join.find');
      await app.see('errors.inviteUnknown');
    },
    async 'join-invitation'(app, { stage }) {
      await app.type('groups.invite.code', stage.groups.lake.inviteCode);
      await app.page.keyboard.press('Enter');
      await app.find('groups.join.action').waitFor();
    },
    async 'new-group-sheet'(app) {
      await app.dismiss();
      await app.tap('groups.create');
      await app.type('groups.name', 'Sunday walkers');
    },
    async 'members-alone'(app) {
      await app.tap('groups.create');
      await app.tap('general.sections.members', 'tab');
    },
    'meetups-empty': (app) => app.tap('general.sections.meetups', 'tab'),
    'flash-empty': (app) => app.tap('general.sections.flash', 'tab'),
    'blog-empty': (app) => app.tap('general.sections.blog', 'tab'),
    async 'home-screen-hint'(app) {
      await app.page.evaluate(() => dispatchEvent(new Event('beforeinstallprompt')));
      await app.tap('general.back');
      await app.see('browser.install.title');
    },
    async crashed(app) {
      // React logs the fault that this scene causes.
      await app.page.evaluate(() => (console.error = () => {}));
      await app.page.route('**/notifications/settings', (route) => route.fulfill({ json: {} }));
      await app.go('settings/notifications');
      await app.see('general.crashed');
    },
    async 'invited-sheet'(app, { stage }) {
      await app.page.goto(invitePath(stage.groups.choir.inviteCode));
      await app.find('groups.join.action').waitFor();
    },
    async 'invited-in-vain-sheet'(app) {
      await app.page.goto(invitePath(UNKNOWN_CODE));
      await app.see('errors.inviteUnknown');
    },
    async 'sign-in-link-ended'(app, { server }) {
      await app.page.goto(signInMailTo(server.inbox, EMAIL).link);
      await app.see('errors.linkEnded');
    },
  },
};
