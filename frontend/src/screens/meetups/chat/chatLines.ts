import type { Author } from '@porchlight/common/contracts/author';
import type { ChatEvent, Message, Quote } from '@porchlight/common/contracts/chat';
import { MINUTE } from '@porchlight/common/durations';
import type { UnsentMessage } from '../../../services/outbox/format';
import { dayOf } from '../../../utils/dates';

const MAX_PAUSE_IN_A_RUN = 10 * MINUTE;

interface ChatMessage {
  id: string;
  text: string;
  at: number;
  author: Author | null;
  isMine: boolean;
  /** 0 until it is sent. */
  sequence: number;
  event: ChatEvent | null;
  replyTo: Quote | null;
  unsent?: UnsentMessage;
}

/** A message with its place in the chat. A run is what one profile said without a break. */
export interface ChatLine extends ChatMessage {
  startsDay: boolean;
  startsUnread: boolean;
  startsRun: boolean;
  endsRun: boolean;
}

export interface Visit {
  userId: string;
  openedAt: number;
  /** How far I had read by then. */
  readUpTo: number;
  joinedAt: number;
}

export function wasUnread({ sequence, author, sentAt }: Message, visit: Visit): boolean {
  const at = Date.parse(sentAt);
  return (
    sequence > visit.readUpTo &&
    author?.userId !== visit.userId &&
    at >= visit.joinedAt &&
    at < visit.openedAt
  );
}

export function quoteOf(messages: Message[], id: string | undefined): Quote | null {
  const quoted = id ? messages.find((message) => message.id === id) : undefined;
  return quoted ? { id: quoted.id, author: quoted.author, text: quoted.event ? null : quoted.text } : null;
}

const isOneRun = (earlier: ChatMessage, later: ChatMessage): boolean =>
  !earlier.event &&
  !later.event &&
  !earlier.unsent === !later.unsent &&
  earlier.isMine === later.isMine &&
  (later.isMine || earlier.author?.id === later.author?.id) &&
  earlier.unsent?.refusal === later.unsent?.refusal &&
  later.at - earlier.at < MAX_PAUSE_IN_A_RUN;

/** Oldest first, with what I have not sent yet at the end. */
export function chatLinesOf(
  messages: Message[],
  outbox: UnsentMessage[],
  userId: string,
  firstUnreadId?: string,
): ChatLine[] {
  const savedIds = new Set(messages.map(({ id }) => id));
  const said: ChatMessage[] = [
    ...messages.map(({ id, text, sentAt, author, sequence, event, replyTo }) => ({
      id,
      sequence,
      event,
      replyTo,
      text,
      author,
      at: Date.parse(sentAt),
      isMine: author?.userId === userId,
    })),
    ...outbox
      .filter(({ id }) => !savedIds.has(id))
      .map((unsent) => ({
        id: unsent.id,
        text: unsent.text,
        author: null,
        at: Date.parse(unsent.madeAt),
        isMine: true,
        sequence: 0,
        event: null,
        replyTo: quoteOf(messages, unsent.replyToId),
        unsent,
      })),
  ];

  const lines: ChatLine[] = [];
  for (const one of said) {
    const previous = lines.at(-1);
    // An unsent message may be older than the saved ones above it.
    const at = Math.max(one.at, previous?.at ?? 0);
    const startsDay = !previous || dayOf(previous.at) !== dayOf(at);
    const startsUnread = one.id === firstUnreadId;
    const startsRun = startsDay || startsUnread || !isOneRun(previous, one);
    if (previous) previous.endsRun = startsRun;
    lines.push({ ...one, at, startsDay, startsUnread, startsRun, endsRun: true });
  }
  return lines;
}

/** A new title or place is in its author's words, so its line can be reported and deleted like a message. */
export const hasWords = (event: ChatEvent): boolean =>
  event.kind === 'title' || (event.kind === 'place' && !!event.place);
