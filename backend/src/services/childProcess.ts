import { fork, type ChildProcess, type Serializable } from 'node:child_process';
import { extname } from 'node:path';

/** The child ran out of time or memory, or crashed. */
export class ChildProcessGaveUp extends Error {}

export interface Job {
  /** The caller's `import.meta.url`. `<name>.process.ts` sits beside it, in the source and in the bundle. */
  beside: string;
  name: string;
  timeout: number;
  heapMegabytes: number;
}

export const startChild = ({ beside, name, heapMegabytes }: Job): ChildProcess =>
  fork(new URL(`./${name}.process${extname(beside)}`, beside), {
    execArgv: [`--max-old-space-size=${heapMegabytes}`],
    serialization: 'advanced',
    stdio: 'ignore',
  });

export function askChild<Result>(
  child: ChildProcess,
  { name, timeout }: Job,
  input: Serializable,
): Promise<Result> {
  const deadline = setTimeout(() => child.kill('SIGKILL'), timeout);
  return new Promise<Result>((resolve, reject) => {
    for (const event of ['error', 'exit']) child.removeAllListeners(event);
    child.once('message', (result) => resolve(result as Result));
    child.on('error', reject);
    child.once('exit', () => reject(new ChildProcessGaveUp(name)));
    child.send(input);
  }).finally(() => clearTimeout(deadline));
}

/** Runs heavy work off the event loop, in a process that can be stopped and whose memory all comes back. */
export function runInChildProcess<Result>(job: Job, input: Serializable): Promise<Result> {
  const child = startChild(job);
  return askChild<Result>(child, job, input).finally(() => child.kill('SIGKILL'));
}

/** The other end: a `*.process.ts` file calls this once. */
export function answerParent<Input>(work: (input: Input) => Serializable | Promise<Serializable>): void {
  // A signal to the whole process group must leave a draining server its children. They end with it.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
  process.on('message', async (input) => process.send?.(await work(input as Input)));
}
