import { fork } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';

export type Environment = Record<string, string | undefined>;

/** Runs a bundle as a process of its own, with only these settings and away from any `.env`. */
export function launch(bundle: string, env: Environment, args: string[] = []) {
  const child = fork(bundle, args, { env, cwd: dirname(bundle), execArgv: [], silent: true });
  let output = '';
  const exited = once(child, 'close').then(([code]) => ({ code: code as number | null, output }));
  const address = new Promise<string>((resolve) => {
    for (const stream of [child.stdout!, child.stderr!]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const url = /listening at (http:[^"]+)"/.exec(output)?.[1];
        if (url) resolve(url);
      });
    }
  });
  const unlessItEnds = <Result>(awaited: Promise<Result>) =>
    Promise.race([awaited, exited.then(() => Promise.reject(new Error(`The server ended:\n${output}`)))]);

  return {
    child,
    exited,
    unlessItEnds,
    output: () => output,
    address: () => unlessItEnds(address),
    signal(name: 'SIGKILL' | 'SIGTERM') {
      child.kill(name);
      return exited;
    },
  };
}
