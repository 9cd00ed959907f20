export type StopListening = () => void;

export const stopAll =
  (stops: (StopListening | undefined)[]): StopListening =>
  () =>
    stops.forEach((stop) => stop?.());

export class Listeners<Event = void> {
  private readonly all = new Set<(event: Event) => void>();

  readonly add = (listener: (event: Event) => void): StopListening => {
    this.all.add(listener);
    return () => void this.all.delete(listener);
  };

  /** One that is added meanwhile hears only the next event. */
  readonly emit = (event: Event): void => [...this.all].forEach((listener) => listener(event));
}

/** Looks again whenever one of the sources changes. */
export const waitWhile = (
  holds: () => boolean,
  sources: { subscribe(listener: () => void): () => void }[],
): Promise<void> =>
  new Promise((resolve) => {
    function check(): void {
      if (holds()) return;
      stop();
      resolve();
    }
    const stop = stopAll(sources.map((source) => source.subscribe(check)));
    check();
  });
