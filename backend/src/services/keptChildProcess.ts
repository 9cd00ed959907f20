import type { ChildProcess, Serializable } from 'node:child_process';
import { askChild, startChild, type Job } from './childProcess';

/** A child process that stays for further work until it has been idle for a while. Give it one job at a time. */
export class KeptChildProcess<Result> {
  private child?: ChildProcess;
  private idling?: NodeJS.Timeout;

  constructor(private readonly job: Job & { longestIdle: number }) {}

  async run(input: Serializable): Promise<Result> {
    clearTimeout(this.idling);
    if (!this.child?.connected) {
      this.child = startChild(this.job);
      // It must not keep the server from ending, and it ends by itself when the server has.
      this.child.unref();
      this.child.channel?.unref();
    }
    try {
      return await askChild<Result>(this.child, this.job, input);
    } catch (error) {
      this.stop();
      throw error;
    } finally {
      this.idling = setTimeout(() => this.stop(), this.job.longestIdle).unref();
    }
  }

  stop(): void {
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }
}
