/** The app's end of a push service. The server's end is its PushGateway. */
export interface PushReceiver {
  /** Starts receiving for the signed-in user, and gives a function that stops it. */
  start(handlers: {
    /** Called with the device's token, and again whenever it changes. */
    onToken(token: string): void;
    /** Called with a tapped notification's `path`. */
    onOpen(path: string): void;
  }): () => void;
}
