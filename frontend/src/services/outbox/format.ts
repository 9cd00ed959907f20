import type { ErrorCode } from '@porchlight/common/contracts/errors';
import { answer, optionTime } from '@porchlight/common/contracts/polls';
import { z } from 'zod';

const common = z.object({
  /** A message's `clientId`, which makes sending it twice harmless. */
  id: z.string(),
  groupId: z.string(),
  pollId: z.string(),
  /** For naming the poll in a refusal, when it can no longer be fetched. */
  pollTitle: z.string(),
  /** By the server's clock. */
  madeAt: z.string(),
  /** Why the server turned it down. It then waits for its writer, and is not sent again. */
  refusal: z.custom<ErrorCode>().optional(),
});

const answered = common.extend({ answer, seen: optionTime.optional() });

const unsent = z.discriminatedUnion('kind', [
  common.extend({ kind: z.literal('message'), text: z.string(), replyToId: z.string().optional() }),
  answered.extend({ kind: z.literal('vote'), optionId: z.string() }),
  answered.extend({ kind: z.literal('attendance') }),
]);
export type Unsent = z.infer<typeof unsent>;
export type UnsentMessage = Extract<Unsent, { kind: 'message' }>;

/** Every later release must open what this one stored. Change the shape only under a new version. */
const stored = z.object({ version: z.literal([1, 2]), items: z.array(unsent) });

export const packOutbox = (items: Unsent[]): string =>
  JSON.stringify({ version: 2, items } satisfies z.infer<typeof stored>);

/** Throws on a format that it does not know, so that what a newer tab stored is not written over. */
export const unpackOutbox = (text: string | null): Unsent[] =>
  text === null ? [] : stored.parse(JSON.parse(text)).items;
