import { fork, type Serializable } from 'node:child_process';
import { extname } from 'node:path';

/** The child ran out of time or memory, or crashed. */
export class ChildProcessGaveUp extends Error {}

interface Job {
  /** The caller's `import.meta.url`. `<name>.process.ts` sits beside it, in the source and in the bundle. */
  beside: string;
  name: string;
  timeout: number;
  heapMegabytes: number;
}

/** Runs heavy work off the event loop, in a process that can be stopped and whose memory all comes back. */
export function runInChildProcess<Result>(
  { beside, name, timeout, heapMegabytes }: Job,
  input: Serializable,
): Promise<Result> {
  const child = fork(new URL(`./${name}.process${extname(beside)}`, beside), {
    execArgv: [`--max-old-space-size=${heapMegabytes}`],
    serialization: 'advanced',
    stdio: 'ignore',
    killSignal: 'SIGKILL',
    timeout,
  });
  return new Promise((resolve, reject) => {
    child.once('message', (result) => {
      resolve(result as Result);
      child.kill();
    });
    child.on('error', reject);
    child.once('exit', () => reject(new ChildProcessGaveUp(name)));
    child.send(input);
  });
}

/** The other end: a `*.process.ts` file calls this once. */
export function answerParent<Input>(work: (input: Input) => Serializable | Promise<Serializable>): void {
  process.on('message', async (input) => process.send?.(await work(input as Input)));
}
