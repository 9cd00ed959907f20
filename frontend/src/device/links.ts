/** The sign-in and invite links that people arrive by. */
export interface Links {
  /** Reports the link that opened the app, and each later one. Gives a function that stops. */
  listen(onLink: (link: string) => void): () => void;
  /** Puts the app's own address back in the address bar. */
  clearAddress?(): void;
  /** Hands a path over to the installed app. */
  openInApp?(path: string): void;
}
