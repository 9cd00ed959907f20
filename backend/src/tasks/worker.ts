import {
  Logger,
  parseCronItems,
  run,
  runOnce,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type { Context } from '../context';
import { deliverDuePushes } from '../notifications/delivery';
import { hearHappening } from '../notifications/hearHappening';
import { HAPPENING_JOB, type Happening } from '../services/happenings';
import * as dueWork from './dueWork';

const pushedAtOnce: Happening['kind'][] = ['pollCreated', 'pollConfirmed', 'pollCancelled', 'postPublished'];

function workerOptions(context: Context): RunnerOptions {
  const taskList: TaskList = {
    async [HAPPENING_JOB](payload, { addJob }) {
      const happening = payload as Happening;
      await hearHappening(context, happening);
      // Bursts wait for the minute's work. A job of its own keeps a slow gateway from holding up the inbox.
      if (pushedAtOnce.includes(happening.kind)) await addJob('push', {}, { maxAttempts: 1 });
    },
    push: () => deliverDuePushes(context),
  };
  for (const [name, work] of Object.entries(dueWork)) taskList[name] = () => work(context);
  return {
    pgPool: context.db.$client,
    taskList,
    noHandleSignals: true,
    // The library's own lines quote error messages, which may hold users' text.
    logger: new Logger(({ taskIdentifier }) => (level, _, meta) => {
      if (level === 'error') context.log.error({ task: taskIdentifier, err: meta?.error }, 'A job failed');
    }),
  };
}

/** Runs queued jobs as they come, and the due work each minute on one of the servers. */
export function startWorker(context: Context): Promise<Runner> {
  const everyMinute = Object.keys(dueWork).map((task) => ({
    task,
    match: '* * * * *',
    options: { maxAttempts: 1, jobKey: task },
  }));
  return run({ ...workerOptions(context), concurrency: 3, parsedCronItems: parseCronItems(everyMinute) });
}

export const runQueuedJobs = (context: Context): Promise<void> => runOnce(workerOptions(context));

/** Does at once all that the worker would get to within a minute. */
export async function catchUp(context: Context): Promise<void> {
  await runQueuedJobs(context);
  for (const work of Object.values(dueWork)) await work(context);
  await runQueuedJobs(context);
}
