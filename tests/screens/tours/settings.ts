import { themesApi } from '@porchlight/common/contracts/themes';
import { blogLooks } from '@porchlight/common/themes/builtIn';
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
    'my-themes-empty': (app) => app.go('themes'),
    'theme-editor': (app) => app.go('themes/blog/edit'),
    async 'theme-decor'(app) {
      await app.tap('themes.choices.framed', 'radio');
      await app.tap('themes.choices.lattice', 'radio');
      await app.tap('themes.choices.taped', 'radio');
    },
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
      await app.tap('premium.tiers.trial');
    },
    async 'profiles-several'(app) {
      await app.go('settings/profiles');
      await app.tap('groups.profiles.add');
      await app.type('groups.profiles.nickname', 'Captain');
      await app.tap('general.save');
      await app.find(/Captain/).waitFor();
    },
    async 'remove-profile-dialog'(app) {
      await app.tap(/Captain/);
      await app.tap('groups.profiles.remove');
    },
    async 'my-themes'(app, { elsewhere }) {
      await elsewhere('Mo').call(themesApi.create, {
        body: { ...blogLooks.lagoon, scope: 'blog', name: 'Harbour days' },
      });
      await app.go('themes');
      await app.find(/Harbour days/).waitFor();
    },
    async 'theme-menu'(app) {
      await app.tap(/Harbour days/);
      await app.tap('general.more');
    },
    async 'delete-theme-dialog'(app) {
      await app.tap('themes.delete.action');
      await app.find('general.cancel').waitFor();
    },
    async 'export-error'(app) {
      await app.go('settings/export');
      await app.spoilReads('fail');
      await app.tap(/^Lake crew/);
      await app.see('errors.serverFault');
    },
    async 'search-offline'(app) {
      await app.go('search');
      await app.goOffline();
      await app.type('search.box', 'flask');
      await app.see('errors.unreachable');
    },
  },
};
