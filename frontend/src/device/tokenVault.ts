export interface TokenVault {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
  /** Gets back a session that the browser, and not its user, cleared away. */
  restore?(): Promise<{ token: string; userId: string } | null>;
}
