export interface PushBatch {
  /** The same on every retry, so that a gateway can drop repeats. */
  id: string;
  count: number;
  /** The screen to open, as a path within the app. */
  path: string;
  /** The tokens of the user's signed-in devices. */
  tokens: string[];
}

export interface PushGateway {
  register(token: string): Promise<void>;
  /** Rejecting makes the server try again later. */
  deliver(userId: string, localizedText: string, batch: PushBatch): Promise<void>;
}
