import {
  importLimits,
  importName,
  MAX_IMPORT_BYTES,
  type ImportReport,
} from '@porchlight/common/contracts/calendarFiles';
import { HOUR, SECOND } from '@porchlight/common/durations';
import type { Context } from '../../context';
import { ChildProcessError, ReusableChildProcess } from '../../lib/childProcess';
import { found, HttpError } from '../../lib/errors';
import { translatorFor } from '../../lib/i18n';
import { FairQueue } from '../../lib/queues';
import { spendAttempt } from '../attempts';
import type { Viewer } from '../sessions';
import { mergeCalendar } from './mergeCalendar';
import type { ReadAnswer, ReadCalendar } from './readCalendar.process';
import type { FileToRead } from './readFile';

const allowance = { name: 'calendar import', attempts: importLimits.perHour, within: HOUR };

/** An invitation or a season's fixtures. */
const SMALL_FILE_BYTES = 64 * 1024;
const MAX_BYTES_WAITING = 10 * MAX_IMPORT_BYTES;
let bytesWaiting = 0;

/** Each turn holds a process and then a database connection, so few run at once. */
const TURNS_AT_ONCE = 2;

const slowJob = { beside: import.meta.url, name: 'readCalendar', timeout: 30 * SECOND, heapMegabytes: 512 };

const laneOf = (job: typeof slowJob, longestIdle: number) => ({
  idleReaders: Array.from(
    { length: TURNS_AT_ONCE },
    () => new ReusableChildProcess<ReadAnswer>({ ...job, longestIdle }),
  ),
  queue: new FairQueue({ budget: TURNS_AT_ONCE, budgetPerUser: 1, maxJobsPerUser: 20 }),
});
const quickLane = laneOf({ ...slowJob, timeout: 3 * SECOND, heapMegabytes: 128 }, 20 * SECOND);
const slowLane = laneOf(slowJob, 0);

const isOverLimit = (error: unknown): boolean => error instanceof ChildProcessError && error.overLimit;

function calendarIn(answer: ReadAnswer): ReadCalendar {
  if (!('httpError' in answer)) return answer;
  throw new HttpError(answer.httpError.status, answer.httpError.code, answer.httpError.details);
}

function toHttpError({ log }: Context, error: unknown, bytes: number): unknown {
  if (!isOverLimit(error)) return error;
  log.warn({ err: error, bytes }, 'A calendar file was too complex to read');
  return new HttpError(413, 'calendarTooComplex');
}

/**
 * Reads a calendar file or zip in a child process, in the user's turn, which lasts until `merge` has ended.
 * A small file is tried briefly in a lane of its own first, so that it never waits for slow ones to finish.
 */
export async function readCalendar<Result>(
  context: Context,
  userId: string,
  input: FileToRead,
  merge: (calendar: ReadCalendar) => Promise<Result>,
): Promise<Result> {
  const readIn = ({ idleReaders, queue }: typeof slowLane): Promise<Result> =>
    queue.run(userId, async () => {
      const reader = found(idleReaders.pop());
      return merge(calendarIn(await reader.run(input).finally(() => idleReaders.push(reader))));
    });

  const bytes = input.file.length;
  const isSmall = bytes <= SMALL_FILE_BYTES;
  // Half of the room is kept for people's first files, so that nobody fills it alone.
  const room = slowLane.queue.lengthOf(userId) ? MAX_BYTES_WAITING / 2 : MAX_BYTES_WAITING;
  if (!isSmall && bytesWaiting + bytes > room) throw new HttpError(429, 'tooFast');
  bytesWaiting += bytes;
  try {
    if (!isSmall) return await readIn(slowLane);
    return await readIn(quickLane).catch((error: unknown) => {
      if (!isOverLimit(error)) throw error;
      return readIn(slowLane);
    });
  } catch (error) {
    throw toHttpError(context, error, bytes);
  } finally {
    bytesWaiting -= bytes;
  }
}

const backgroundQueue = new FairQueue({ budget: 1 });
const backgroundReader = new ReusableChildProcess<ReadAnswer>({ ...slowJob, longestIdle: 5 * SECOND });

/** The same for files that nobody waits for. They share one process, so that any number take one processor. */
export const readCalendarInBackground: typeof readCalendar = (context, userId, input, merge) =>
  backgroundQueue
    .run(userId, async () => merge(calendarIn(await backgroundReader.run(input))))
    .catch((error: unknown) => Promise.reject(toHttpError(context, error, input.file.length)));

/** Imports all of a file's events or, when it is refused, none. */
export async function importCalendar(
  context: Context,
  viewer: Viewer,
  file: Buffer,
  { zone, name: fileName }: { zone: string; name?: string },
): Promise<ImportReport> {
  if (file.length === 0) throw new HttpError(400, 'calendarEmpty');
  await spendAttempt(context, allowance, viewer.id);
  const t = translatorFor(viewer.language);
  return readCalendar(context, viewer.id, { file, zone, untitled: t('events.untitled') }, (calendar) => {
    const name = importName.safeParse(calendar.name).data || fileName || t('events.imports.unnamed');
    return mergeCalendar(context, viewer.id, { ...calendar, name });
  });
}
