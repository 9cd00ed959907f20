import { fork, type ChildProcess, type Serializable } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import { extname } from 'node:path';

/** The child ended without answering. */
export class ChildProcessError extends Error {
  readonly signal: NodeJS.Signals | null;
  readonly exitCode: number | null;
  /** The work took more than its time or its heap. Any other end is no fault of the input. */
  readonly overLimit: boolean;

  constructor(name: string, { signalCode, exitCode }: ChildProcess, timedOut: boolean) {
    const ending = signalCode ? `was ended by ${signalCode}` : `exited with code ${exitCode}`;
    super(`The ${name} process ${timedOut ? 'ran out of time' : ending}`);
    this.signal = signalCode;
    this.exitCode = exitCode;
    // Node aborts when its heap is full. The system's own out-of-memory killer sends SIGKILL.
    this.overLimit = timedOut || signalCode === 'SIGABRT';
  }
}

type Reply<Result> = { result: Result } | { error: unknown };

interface Job {
  /** The caller's `import.meta.url`. `<name>.process.ts` sits beside it, in the source and in the bundle. */
  beside: string;
  name: string;
  timeout: number;
  heapMegabytes: number;
  /** The process stays for further work this long. With 0, all its memory comes back after each job. */
  longestIdle: number;
}

const NICENESS = 5;

function startChild({ beside, name, heapMegabytes }: Job): ChildProcess {
  const child = fork(new URL(`./${name}.process${extname(beside)}`, beside), {
    execArgv: [`--max-old-space-size=${heapMegabytes}`, '--expose-gc'],
    // Left to adjust this by itself, glibc stops giving large buffers back to the system.
    env: { MALLOC_MMAP_THRESHOLD_: String(2 ** 20), ...process.env },
    serialization: 'advanced',
    stdio: 'ignore',
  });
  // Requests come first when the cores are busy. The threads that the child starts inherit this.
  if (child.pid) setPriority(child.pid, Math.min(getPriority() + NICENESS, constants.priority.PRIORITY_LOW));
  // It must not keep the server from ending, and it ends by itself when the server has.
  child.unref();
  child.channel?.unref();
  return child;
}

function callChild<Result>(
  child: ChildProcess,
  { name, timeout }: Job,
  input: Serializable,
): Promise<Result> {
  let timedOut = false;
  const deadline = setTimeout(() => (timedOut = child.kill('SIGKILL')), timeout);
  return new Promise<Result>((resolve, reject) => {
    const onExit = (): void => reject(new ChildProcessError(name, child, timedOut));
    if (child.signalCode || child.exitCode !== null) return onExit();
    for (const event of ['error', 'exit']) child.removeAllListeners(event);
    child.once('message', (reply: Reply<Result>) =>
      'error' in reply
        ? reject(new Error(`The ${name} process failed`, { cause: reply.error }))
        : resolve(reply.result),
    );
    child.on('error', reject);
    child.once('exit', onExit);
    // Sending fails only when the child has died, and its exit says more than the broken pipe.
    child.send(input, () => undefined);
  }).finally(() => clearTimeout(deadline));
}

/** The other end: a `*.process.ts` file calls this once. */
export function handleParentMessages<Input>(
  work: (input: Input) => Serializable | Promise<Serializable>,
): void {
  // A signal to the whole process group must leave a draining server its children. They end with it.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
  process.on('message', async (input) => {
    try {
      process.send?.({ result: await work(input as Input) });
    } catch (error) {
      // The child has no log of its own.
      process.send?.({ error });
    }
  });
}

/** Runs heavy work off the event loop, in a process that can be stopped. Give it one job at a time. */
export class ReusableChildProcess<Result> {
  private child?: ChildProcess;
  private idling?: NodeJS.Timeout;

  constructor(private readonly job: Job) {}

  async run(input: Serializable): Promise<Result> {
    clearTimeout(this.idling);
    if (!this.child?.connected) this.child = startChild(this.job);
    try {
      return await callChild<Result>(this.child, this.job, input);
    } catch (error) {
      this.stop();
      throw error;
    } finally {
      if (this.job.longestIdle) this.idling = setTimeout(() => this.stop(), this.job.longestIdle).unref();
      else this.stop();
    }
  }

  stop(): void {
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }
}
