import { handleParentMessages } from '../../lib/childProcess';
import { HttpError } from '../../lib/errors';
import { readFile, type FileToRead, type ReadFile } from './readFile';
import { isZip, readZip } from './readZip';

const ROWS_PER_BATCH = 100;

export interface ReadCalendar extends Omit<ReadFile, 'events'> {
  uids: string[];
  /** Each is the JSON of some events, kept off the server's heap until its turn. */
  batches: Buffer[];
}

export type ReadAnswer = ReadCalendar | { httpError: Pick<HttpError, 'status' | 'code' | 'details'> };

function inBatches(events: ReadFile['events']): Buffer[] {
  const batches: Buffer[] = [];
  let from = 0;
  let rows = 0;
  events.forEach(({ content }, index) => {
    rows += 1 + (content?.exceptions.length ?? 0);
    if (rows < ROWS_PER_BATCH && index < events.length - 1) return;
    batches.push(Buffer.from(JSON.stringify(events.slice(from, index + 1))));
    from = index + 1;
    rows = 0;
  });
  return batches;
}

handleParentMessages(async (input: FileToRead): Promise<ReadAnswer> => {
  try {
    const { events, ...read } = isZip(input.file) ? await readZip(input) : readFile(input);
    // An occurrence that comes alone joins its series, so that must be saved first.
    const batches = [events.filter(({ partOf }) => !partOf), events.filter(({ partOf }) => partOf)].flatMap(
      inBatches,
    );
    return { ...read, uids: events.map(({ uid }) => uid), batches };
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return { httpError: { status: error.status, code: error.code, details: error.details } };
  }
});
