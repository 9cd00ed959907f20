import type { ImageProps } from 'expo-image';
import type { ComponentType } from 'react';
import type { ServerAnswer } from './files';

export interface Shape {
  width: number;
  height: number;
}

export interface PhotoRequest {
  uri: string;
  headers: Record<string, string>;
}

export interface Sending {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
}

/** A file on this device that should be a photo. Only the server's judgement is final. */
export interface PhotoFile {
  /** Where expo-image finds it. */
  readonly uri: string;
  readonly bytes: number;
  /** The upright size in pixels. Undefined when this device cannot decode it. */
  measure(): Promise<Shape | undefined>;
  /** A copy at the stored full size. Undefined when it is small, transparent or cannot be decoded here. */
  shrink(): Promise<PhotoFile | undefined>;
  /** Where an `<img>` in the editor's page finds it. Undefined when this device cannot decode it. */
  pageAddress(): Promise<string | undefined>;
  /** Stores a copy that outlives the app, in place of any earlier one. */
  keep(userId: string, mediaId: string): Promise<void>;
  upload(request: PhotoRequest, sending: Sending): Promise<ServerAnswer>;
  /** Adds it to the photo library, where there is one. `name` has no extension. */
  save?(name: string): Promise<void>;
  /** Frees what a picked, shrunk or downloaded file holds. Kept copies stay. */
  release(): void;
}

export type ServerImageProps = Omit<ImageProps, 'source' | 'cachePolicy' | 'onError'> & {
  source: PhotoRequest;
  cachePolicy: 'memory' | 'memory-disk';
  onError(): void;
};

export interface Photos {
  /** Empty when the user picks nothing. Not every picker can hold the user to `most`. */
  pick(most: number): Promise<PhotoFile[]>;
  /** On success, `data` is a PhotoFile. */
  download(request: PhotoRequest): Promise<ServerAnswer>;
  /** Whether photos may be saved, asking the user if need be. */
  askToSave(): Promise<boolean>;
  /**
   * Where there is no photo library: hands downloaded photos to the user in one go, and says how that went, with
   * `note`. Gives true only when they are known to have arrived.
   */
  saveTogether?(photos: { file: PhotoFile; name: string }[], note: string): Promise<boolean>;
  findCopy(userId: string, mediaId: string): Promise<PhotoFile | undefined>;
  /** Deletes these kept copies, or all of the user's. */
  deleteCopies(userId: string, mediaIds?: string[]): Promise<void>;
  ServerImage: ComponentType<ServerImageProps>;
  /** Drops what `ServerImage` has cached in memory only. */
  clearMemoryCache(): Promise<void>;
  /** Drops all that `ServerImage` has cached, and the files that a phone has downloaded. */
  clearCache(options?: { keepsRunningExports: boolean }): Promise<void>;
}
