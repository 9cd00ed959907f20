import { availableParallelism } from 'node:os';

/** Each worker runs servers with pools of their own, and PostgreSQL allows 100 connections by default. */
export const workers = Math.min(4, availableParallelism());
