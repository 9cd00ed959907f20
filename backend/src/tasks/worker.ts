import { setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '@porchlight/common/durations';
import { Logger, parseCronItems, run, runOnce, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { createPool } from '../database/connect';
import { isLockConflict, isMissingReference } from '../database/errors';
import { notifyOfActivity } from '../notifications/notifyOfActivity';
import { ACTIVITY_JOB, type Activity } from '../services/activities';
import * as dueWork from './dueWork';

/** Work that may wait on storage or a gateway. Asked for while it runs, it runs once more afterwards. */
class CoalescedTask {
  running?: Promise<void>;
  private isWanted = false;

  constructor(
    private readonly work: () => Promise<void>,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  run(): Promise<void> {
    this.isWanted = true;
    return (this.running ??= this.repeatWhileWanted());
  }

  private async repeatWhileWanted(): Promise<void> {
    while (this.isWanted) {
      this.isWanted = false;
      await this.work().catch(this.onFailure);
    }
    this.running = undefined;
  }
}

const PUSH_JOB: keyof typeof dueWork = 'deliverDuePushes';
const MAIL_JOB: keyof typeof dueWork = 'sendDueMail';
const notifyingJobs = [
  dueWork.notifyOfDeadlines,
  dueWork.notifyOfExpiringFlash,
  dueWork.remindOfMeetups,
  dueWork.remindOfEvents,
];

/** After this, due work goes on without its worker, so that slow storage or push cannot hold up the inbox. */
const MAX_TURN = 2 * SECOND;

function report({ log }: Context, task: string | undefined, error: unknown): void {
  const lostRace = isLockConflict(error) || isMissingReference(error);
  if (lostRace) log.warn({ task, err: error }, 'A job met another write, and will run again');
  else log.error({ task, err: error }, 'A job failed');
}

function workerOptions(context: Context, tasks: TaskList): RunnerOptions {
  return {
    pgPool: context.db.$client,
    taskList: {
      ...tasks,
      async [ACTIVITY_JOB](payload, { addJob }) {
        const isPushDue = await notifyOfActivity(context, payload as Activity);
        // Bursts wait for the minute's work.
        if (isPushDue) await addJob(PUSH_JOB, {}, { maxAttempts: 1 });
      },
    },
    noHandleSignals: true,
    // The library's own lines quote error messages, which may hold users' text.
    logger: new Logger(({ taskIdentifier }) => (level, _, meta) => {
      const job = meta?.job as { task_identifier: string } | undefined;
      if (level === 'error') report(context, taskIdentifier ?? job?.task_identifier, meta?.error);
    }),
  };
}

/** Runs queued jobs as they come, and the due work each minute on one of the servers. Gives back its stop. */
export async function startWorker(context: Context): Promise<() => Promise<void>> {
  const scheduledTasks = new Map<string, CoalescedTask>();
  const tasks: TaskList = {};
  for (const [task, work] of Object.entries(dueWork)) {
    async function workAndPush(): Promise<void> {
      await work(context);
      if (notifyingJobs.includes(work))
        void scheduledTasks
          .get(PUSH_JOB)
          ?.run()
          .then(() => scheduledTasks.get(MAIL_JOB)?.run());
    }
    const coalesced = new CoalescedTask(workAndPush, (error) => report(context, task, error));
    scheduledTasks.set(task, coalesced);
    tasks[task] = () => Promise.race([coalesced.run(), pause(MAX_TURN)]);
  }
  const parsedCronItems = parseCronItems(
    Object.keys(tasks).map((task) => ({
      task,
      match: '* * * * *',
      options: { maxAttempts: 1, jobKey: task },
    })),
  );
  // The library would not try again after the short lock timeout of the requests' pool.
  const pgPool = createPool(context.settings.DATABASE_URL, context.log, { max: 4 });
  const runner = await run({ ...workerOptions(context, tasks), pgPool, concurrency: 3, parsedCronItems });
  return async () => {
    await runner.stop();
    for (const coalesced of scheduledTasks.values()) await coalesced.running;
    for (const task of [PUSH_JOB, MAIL_JOB]) await scheduledTasks.get(task)?.running;
    await pgPool.end();
  };
}

export const runQueuedJobs = (context: Context): Promise<void> =>
  runOnce(workerOptions(context, { [PUSH_JOB]: () => dueWork.deliverDuePushes(context) }));

/** Does at once all that the worker would get to within minutes. */
export async function catchUp(context: Context): Promise<void> {
  await runQueuedJobs(context);
  const { sendDueMail, ...otherWork } = dueWork;
  for (const work of Object.values(otherWork)) await work(context);
  await runQueuedJobs(context);
  await dueWork.deliverDuePushes(context);
  await sendDueMail(context);
}
