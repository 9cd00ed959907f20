export interface CrashReporter {
  report(error: unknown): void;
}
