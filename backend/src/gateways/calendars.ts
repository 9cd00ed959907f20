/** Fetches the calendars that users follow. */
export interface CalendarGateway {
  /** Rejects with an `HttpError`, which says nothing of the address. */
  download(url: string): Promise<Buffer>;
}
