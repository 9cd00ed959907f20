import type { Tour } from './Tour';

export const settings: Tour = {
  as: 'Mo',
  scenes: {
    inbox: (app) => app.go('inbox'),
    'notification-settings': (app) => app.tap('inbox.settings.open'),
    settings: (app) => app.go('settings'),
    'name-sheet': (app) => app.tap('settings.changeName'),
    async 'language-sheet'(app) {
      await app.dismiss();
      await app.tap('settings.language');
    },
    async 'app-theme-sheet'(app) {
      await app.dismiss();
      await app.tap('themes.pick.app');
    },
    async 'sign-out-dialog'(app) {
      await app.dismiss();
      await app.tap('settings.signOutEverywhere');
    },
    'settings-end': (app) => app.dismiss(),
    profiles: (app) => app.go('settings/profiles'),
    'profile-sheet': (app) => app.tap('groups.profiles.editNamed'),
    export: (app) => app.go('settings/export'),
    'delete-account': (app) => app.go('settings/delete-account'),
    'my-themes': (app) => app.go('themes'),
    'theme-editor': (app) => app.go('themes/blog/edit'),
    'theme-unreadable': (app) => app.type('themes.hex', '#555555'),
    async 'theme-editor-end'(app) {
      await app.discardChanges();
      await app.go('themes/app/edit');
      await app.scrollTo(/^Lora/, 'radio');
    },
    'search-locked': (app) => app.go('search'),
    paywall: (app) => app.tap('search.locked.action'),
    async 'search-empty'(app) {
      await app.tap('premium.startTrial');
      await app.find('search.box', 'textbox').waitFor();
    },
    async search(app) {
      await app.type('search.box', 'café');
      await app.find(/big table/).waitFor();
    },
    'search-group-sheet': (app) => app.tap('search.allGroups'),
    async 'search-nothing'(app) {
      await app.dismiss();
      await app.type('search.box', 'zeppelin');
      await app.page.getByText(/zeppelin/).waitFor();
    },
    async 'paywall-in-trial'(app) {
      await app.go('settings');
      await app.tap('premium.plans.trial');
    },
  },
};
