export type StopListening = () => void;

export const stopAll =
  (stops: (StopListening | undefined)[]): StopListening =>
  () =>
    stops.forEach((stop) => stop?.());

export class Listeners<News = void> {
  private readonly all = new Set<(news: News) => void>();

  readonly add = (listener: (news: News) => void): StopListening => {
    this.all.add(listener);
    return () => void this.all.delete(listener);
  };

  /** One that is added meanwhile hears only the next news. */
  readonly tell = (news: News): void => [...this.all].forEach((listener) => listener(news));
}
