import type { Author } from '@porchlight/common/contracts/author';
import type { Message } from '@porchlight/common/contracts/chat';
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
}

const isOneRun = (earlier: ChatMessage, later: ChatMessage): boolean =>
  earlier.isMine === later.isMine &&
  (later.isMine || earlier.author?.id === later.author?.id) &&
  earlier.unsent?.refusal === later.unsent?.refusal &&
  later.at - earlier.at < MAX_PAUSE_IN_A_RUN;

/** Oldest first, with what I have not sent yet at the end. */
export function chatLinesOf(
  messages: Message[],
  outbox: UnsentMessage[],
  { userId, openedAt, readUpTo }: Visit,
): ChatLine[] {
  const savedIds = new Set(messages.map(({ id }) => id));
  const said: ChatMessage[] = [
    ...messages.map(({ id, text, sentAt, author }) => ({
      id,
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
        unsent,
      })),
  ];
  const firstUnread = messages.find(
    ({ sequence, author, sentAt }) =>
      sequence > readUpTo && author?.userId !== userId && Date.parse(sentAt) < openedAt,
  );

  const lines: ChatLine[] = [];
  for (const one of said) {
    const previous = lines.at(-1);
    // An unsent message may be older than the saved ones above it.
    const at = Math.max(one.at, previous?.at ?? 0);
    const startsDay = !previous || dayOf(previous.at) !== dayOf(at);
    const startsUnread = one.id === firstUnread?.id;
    const startsRun = startsDay || startsUnread || !isOneRun(previous, one);
    if (previous) previous.endsRun = startsRun;
    lines.push({ ...one, at, startsDay, startsUnread, startsRun, endsRun: true });
  }
  return lines;
}
