import { answerParent } from '../childProcess';
import { Refusal } from '../refusal';
import { readFile, type FileToRead, type ReadFile } from './readFile';

const ROWS_PER_BATCH = 100;

export type ReadAnswer =
  | { refusal: Pick<Refusal, 'status' | 'code' | 'details'> }
  /** Each batch is the JSON of some events, so that the server unpacks a little at a time. */
  | (Omit<ReadFile, 'events'> & { batches: string[] });

function inBatches(events: ReadFile['events']): string[] {
  const batches: string[] = [];
  let from = 0;
  let rows = 0;
  events.forEach(({ content }, index) => {
    rows += 1 + content.exceptions.length;
    if (rows < ROWS_PER_BATCH && index < events.length - 1) return;
    batches.push(JSON.stringify(events.slice(from, index + 1)));
    from = index + 1;
    rows = 0;
  });
  return batches;
}

answerParent((input: FileToRead): ReadAnswer => {
  try {
    const { events, ...read } = readFile(input);
    return { ...read, batches: inBatches(events) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { status: error.status, code: error.code, details: error.details } };
  }
});
