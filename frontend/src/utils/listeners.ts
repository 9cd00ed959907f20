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
