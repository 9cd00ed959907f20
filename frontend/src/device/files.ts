/** Status 0 stands for no answer. */
export interface ServerAnswer {
  status: number;
  data?: unknown;
}

export interface PickedFile {
  name: string;
  size: number;
  /** Works once. */
  read(): Promise<ArrayBuffer>;
}

export interface Download {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
  /** `total` is missing when the server streams a file of unknown length. */
  onProgress?(received: number, total?: number): void;
  signal?: AbortSignal;
}

export interface Files {
  /** Null when the user picks nothing. `extensions` is a hint, such as `['.ics']`. */
  pick(extensions: string[]): Promise<PickedFile | null>;
  /** Fetches a file, and hands it to the share sheet or the browser's downloads. */
  save(download: Download): Promise<ServerAnswer>;
}
