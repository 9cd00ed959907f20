import * as account from './account';
import * as blog from './blog';
import * as calendar from './calendar';
import * as chat from './chat';
import * as editor from './editor';
import * as events from './events';
import * as exporting from './exporting';
import * as flash from './flash';
import * as general from './general';
import * as groups from './groups';
import * as inbox from './inbox';
import * as meetups from './meetups';
import * as photos from './photos';
import * as premium from './premium';
import * as search from './search';
import * as settings from './settings';
import * as signIn from './signIn';
import * as themes from './themes';

export default {
  account: account.words,
  blog: blog.words,
  calendar: calendar.words,
  chat: chat.words,
  editor: editor.words,
  events: events.words,
  exporting: exporting.words,
  flash: flash.words,
  general: general.words,
  groups: groups.words,
  inbox: inbox.words,
  meetups: meetups.words,
  photos: photos.words,
  premium: premium.words,
  search: search.words,
  settings: settings.words,
  signIn: signIn.words,
  themes: themes.words,
  errors: {
    ...account.errors,
    ...blog.errors,
    ...calendar.errors,
    ...chat.errors,
    ...editor.errors,
    ...events.errors,
    ...exporting.errors,
    ...flash.errors,
    ...general.errors,
    ...groups.errors,
    ...inbox.errors,
    ...meetups.errors,
    ...photos.errors,
    ...premium.errors,
    ...search.errors,
    ...settings.errors,
    ...signIn.errors,
    ...themes.errors,
  },
};
