import { chatApi } from '@porchlight/common/contracts/chat';
import { postFormat } from '@porchlight/common/contracts/endpoint';
import { pollsApi } from '@porchlight/common/contracts/polls';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { listMessages, markRead } from '../services/chat/history';
import { deleteMessage, sendMessage } from '../services/chat/sending';
import { remindUnanswered, setAttendance } from '../services/polls/attendance';
import { createPoll } from '../services/polls/creating';
import { deletePoll } from '../services/polls/deleting';
import { updatePoll } from '../services/polls/editing';
import { listPolls } from '../services/polls/lists';
import { listMeetups, listOpenOptions } from '../services/polls/meetups';
import { getPoll, withAttendanceAsVotes } from '../services/polls/reading';
import { setRepeat } from '../services/polls/repeating';
import { cancelPoll, confirmPoll } from '../services/polls/settling';
import { castVote } from '../services/polls/voting';
import { serve } from './serve';

/** Phone apps up to 1.1.0 name no version, so they are known by their HTTP client and by a header that they lack. */
const isOldPhoneApp = ({ headers }: FastifyRequest): boolean =>
  !headers[postFormat.header] && /\b(okhttp|CFNetwork)\//.test(headers['user-agent'] ?? '');

export function pollRoutes(app: FastifyInstance, context: Context): void {
  serve(app, pollsApi.create, ({ viewer, body }) => createPoll(context, viewer, body));
  serve(app, pollsApi.list, async ({ viewer, query }, _, request) => {
    const page = await listPolls(context, viewer, query);
    return isOldPhoneApp(request) ? { ...page, items: page.items.map(withAttendanceAsVotes) } : page;
  });
  serve(app, pollsApi.get, async ({ viewer, params }, _, request) => {
    const poll = await getPoll(context, viewer, params.id);
    return isOldPhoneApp(request) ? withAttendanceAsVotes(poll) : poll;
  });
  serve(app, pollsApi.update, ({ viewer, params, body }) => updatePoll(context, viewer, params.id, body));
  serve(app, pollsApi.vote, ({ viewer, params, body }) => castVote(context, viewer, params.id, body));
  serve(app, pollsApi.confirm, ({ viewer, params, body }) => confirmPoll(context, viewer, params.id, body));
  serve(app, pollsApi.cancel, ({ viewer, params }) => cancelPoll(context, viewer, params.id));
  serve(app, pollsApi.remove, ({ viewer, params }) => deletePoll(context, viewer, params.id));
  serve(app, pollsApi.attend, ({ viewer, params, body }) => setAttendance(context, viewer, params.id, body));
  serve(app, pollsApi.remind, ({ viewer, params }) => remindUnanswered(context, viewer, params.id));
  serve(app, pollsApi.repeat, ({ viewer, params, body }) => setRepeat(context, viewer, params.id, body));
  serve(app, pollsApi.endRepeat, ({ viewer, params }) => setRepeat(context, viewer, params.id));
  serve(app, pollsApi.meetups, ({ viewer, query }) => listMeetups(context, viewer, query.cursor));
  serve(app, pollsApi.openOptions, ({ viewer, query }) => listOpenOptions(context, viewer, query.cursor));
}

export function chatRoutes(app: FastifyInstance, context: Context): void {
  serve(app, chatApi.list, ({ viewer, params, query }) => listMessages(context, viewer, params.id, query));
  serve(app, chatApi.send, ({ viewer, params, body }) => sendMessage(context, viewer, params.id, body));
  serve(app, chatApi.remove, ({ viewer, params }) => deleteMessage(context, viewer, params.id));
  serve(app, chatApi.markRead, ({ viewer, params, body }) =>
    markRead(context, viewer, params.id, body.sequence),
  );
}
