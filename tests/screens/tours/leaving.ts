import { polls } from '@porchlight/backend/models/polls';
import { draftsApi } from '@porchlight/common/contracts/drafts';
import { membersApi } from '@porchlight/common/contracts/members';
import { signInApi } from '@porchlight/common/contracts/signIn';
import { eq } from 'drizzle-orm';
import { draftRequest } from '../../../dev/server/demo/drafts';
import { paragraph } from '../../support/posts';
import type { Tour } from './Tour';

/** A member who owns nothing, and loses one thing after another. */
export const leaving: Tour = {
  as: 'Priya',
  scenes: {
    async 'members-as-guest'(app, { lake, stage, elsewhere }) {
      const words = [paragraph('We set out before the others were up.')];
      const draft = draftRequest(stage.groups.lake.id, 'The long way round', words, stage.instant(-1, 21));
      await elsewhere('Priya').call(draftsApi.save, draft);
      await app.go(`${lake}/blog`);
      await app.find(/^The long way/).waitFor();
      await app.go(`${lake}/members`);
    },
    async 'calendar-sync-failed'(app, { poll }) {
      await app.go(poll('Walk round the lake'));
      await app.settle();
      await app.spoilReads('fail');
      await app.returnToApp();
      await app.find('calendar.sync.failed').waitFor();
      await app.mendServer();
    },
    async 'calendar-access-off'(app, { poll }) {
      await app.go('settings');
      await app.tap('calendar.access.granted');
      await app.tap(/^Allow calendar access/, 'switch');
      await app.tap(/^Back to Porchlight/);
      await app.go(poll('Walk round the lake'));
      await app.find('calendar.access.off').waitFor();
    },
    async 'refused-vote-dialog'(app, { server, stage, poll }) {
      await app.go(poll());
      await app.find('meetups.answers.maybe', 'radio').waitFor();
      await app.settle();
      await server.db
        .update(polls)
        .set({ deadline: new Date(stage.instant(-1, 21)) })
        .where(eq(polls.id, stage.pollIds['Board game night']!));
      await app.tap('meetups.answers.maybe', 'radio');
      await app.find('chat.refused.ok').waitFor();
    },
    async 'poll-closed'(app) {
      await app.dismiss();
      await app.goOffline();
      await app.goOnline();
      await app.see('meetups.notice.closed');
    },
    async 'refused-message-dialog'(app, { stage, elsewhere }) {
      await app.goOffline();
      await app.type('chat.message', 'Am I still invited?');
      await app.tap('general.send');
      const params = { id: stage.groups.lake.id, userId: stage.accounts.Priya.id };
      await elsewhere('Mo').call(membersApi.remove, { params });
      await app.goOnline();
      await app.find('chat.refused.copy').waitFor();
    },
    async 'stranded-drafts'(app) {
      await app.go('');
      await app.scrollTo(/^The long way/);
    },
    'stranded-draft-dialog': (app) => app.tap(/^The long way/),
    async 'delete-account-dialog'(app) {
      await app.go('settings/delete-account');
      await app.tap('account.action');
      await app.find('account.confirm.action').waitFor();
    },
    async 'session-ended'(app, { elsewhere }) {
      await elsewhere('Priya').call(signInApi.signOut, { body: { where: 'everywhere' } });
      await app.see('errors.signedOut');
    },
  },
};
