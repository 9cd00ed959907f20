/** What went wrong at bottom, in words for the operator. */
export function causeOf(error: unknown): string {
  const { message, code, cause } = error as NodeJS.ErrnoException;
  return cause instanceof Error ? causeOf(cause) : message || String(code);
}

export function fail(reason: string): never {
  console.error(reason);
  process.exit(1);
}
