export type StopListening = () => void;

export const stopAll =
  (stops: (StopListening | undefined)[]): StopListening =>
  () =>
    stops.forEach((stop) => stop?.());

export class Listeners<NotificationInput = void> {
  private readonly all = new Set<(news: NotificationInput) => void>();

  readonly add = (listener: (news: NotificationInput) => void): StopListening => {
    this.all.add(listener);
    return () => void this.all.delete(listener);
  };

  /** One that is added meanwhile hears only the next news. */
  readonly emit = (news: NotificationInput): void => [...this.all].forEach((listener) => listener(news));
}
