import { z } from 'zod';
import { author } from './author';
import { endpoint } from './endpoint';
import { byId, id, instant, prose } from './fields';
import { cursor, pageOf } from './paging';
import { optionTime } from './polls';

export const chatLimits = { text: 2000, pageSize: 50, quote: 160 } as const;

export const messageText = prose(1, chatLimits.text);

/** What a message's author did to the meetup, or that the message was deleted. */
const chatEvent = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('title'), title: z.string() }),
  z.object({ kind: z.literal('place'), place: z.string() }),
  /** A new `day` asks everyone again, and a new `time` on the same day does not. */
  optionTime.extend({ kind: z.enum(['day', 'time']) }),
  z.object({ kind: z.enum(['note', 'repeat', 'repeatEnded', 'droppedOut', 'rejoined', 'deleted']) }),
]);
export type ChatEvent = z.infer<typeof chatEvent>;

/** The events that everyone is notified of. */
export type MeetupChange = Exclude<ChatEvent['kind'], 'droppedOut' | 'rejoined' | 'deleted'>;

/** The start of the message that another replies to. `text` is null once that is deleted. */
const quote = z.object({ id, author: author.nullable(), text: z.string().nullable() });
export type Quote = z.infer<typeof quote>;

export const message = z.object({
  /** The `clientId` that it was sent with. */
  id,
  /** Rises in the order that a poll's messages were saved. */
  sequence: z.int(),
  pollId: id,
  groupId: id,
  profileId: id.nullable(),
  author: author.nullable(),
  text: z.string(),
  /** Set on a line that nobody typed. `text` then says the same, in its author's language. */
  event: chatEvent.nullable(),
  replyTo: quote.nullable(),
  sentAt: instant,
});
export type Message = z.infer<typeof message>;

export const newMessage = z.object({ id: id.optional(), text: messageText, replyToId: id.optional() });
export type NewMessage = z.infer<typeof newMessage>;

/** `nextCursor` leads to older messages, and `newerCursor`, where there is one, back towards the newest. */
export const messagePage = pageOf(message).extend({ newerCursor: z.string().optional() });
export type MessagePage = z.infer<typeof messagePage>;

export const chatApi = {
  list: endpoint({
    method: 'GET',
    path: '/polls/:id/messages',
    summary: "A poll's chat, newest first, from its end or around one message",
    params: byId,
    query: z.object({ cursor, around: id.optional() }),
    response: messagePage,
  }),
  send: endpoint({
    method: 'POST',
    path: '/polls/:id/messages',
    summary: 'Send a message without a socket',
    params: byId,
    body: newMessage,
    response: message,
    status: 201,
    // A stored reply would keep the words of a message that is deleted.
    worksOnce: false,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/messages/:id',
    summary: 'Delete my message, or any in a group that I own',
    params: byId,
  }),
  markRead: endpoint({
    method: 'PUT',
    path: '/polls/:id/read',
    summary: 'Note that I opened a poll, and how far I read its chat',
    params: byId,
    body: z.object({ sequence: z.int().min(0) }),
  }),
};
