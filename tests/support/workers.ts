import { availableParallelism } from 'node:os';

/** Each worker runs servers with pools of their own, and PostgreSQL allows 100 connections by default. */
const MAX_WORKERS = 4;

export const workers = Math.min(MAX_WORKERS, availableParallelism());

/** For tests that leave a core idle while they wait. */
export const waitingWorkers = Math.min(MAX_WORKERS, availableParallelism() + 1);
