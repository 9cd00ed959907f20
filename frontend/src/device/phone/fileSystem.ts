import { Directory, File, Paths } from 'expo-file-system';

export const copiesFolder = (userId: string): Directory =>
  new Directory(Paths.document, 'draft-photos', userId);

/** iOS would take a file with no extension for a PNG in the app's bundle. */
export const copyFile = (userId: string, mediaId: string): File =>
  new File(copiesFolder(userId), `${mediaId}.photo`);

/** Emptied on signing out and on leaving a group. */
export const downloadsFolder = (): Directory => new Directory(Paths.cache, 'photo-downloads');

export function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Both platforms give a refused download's status only in the error's message. 0 stands for no answer. */
export const statusOfDownload = (error: unknown): number =>
  Number(String(error).match(/has status:? (\d{3})/)?.[1] ?? 0);
