import type { Picture } from '@porchlight/common/contracts/media';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import type { PhotoFile } from '../../device/photos';
import { codeOf, isMissing, statusOf } from '../../utils/errors';
import { uploadPhoto, type MediaAccess, type UploadTarget } from '../media';

const AT_ONCE = 3;
/** Past this many broken tries, the fault is not the network's. */
const MAX_INTERRUPTIONS = 5;
/** A new connection often cures a stall, but each one keeps the user waiting. */
const MAX_STALLS = 2;

export interface Upload extends UploadTarget {
  /** `waiting` is for its turn, or for the network. */
  state: 'waiting' | 'sending' | 'failed' | 'done';
  /** From 0 to 1. */
  progress: number;
  /** Where expo-image finds the file, for an upload that is drawn as a tile. */
  previewUri?: string;
  error?: unknown;
  picture?: Picture;
}

interface UploadRequest {
  access: MediaAccess;
  open(): Promise<PhotoFile>;
  onDone?(): void;
  /** It has arrived, been refused for good or been cancelled. The end of a session is none of these. */
  onSettled?(): void;
  /** Called once, when the upload leaves the queue. */
  onGone?(): void;
}

interface Job extends UploadRequest {
  interruptions: number;
  stalls: number;
  controller: AbortController;
}

/** This session's uploads by media id, oldest first. They go on when their screen closes. */
export const useUploads = create<Record<string, Upload>>(() => ({}));

const jobs = new Map<string, Job>();

function update(mediaId: string, change: Partial<Upload>): void {
  const upload = useUploads.getState()[mediaId];
  if (upload) useUploads.setState({ [mediaId]: { ...upload, ...change } });
}

async function send(upload: Upload, job: Job): Promise<void> {
  const { signal } = job.controller;
  const report = (change: Partial<Upload>): void => {
    if (!signal.aborted) update(upload.mediaId, change);
  };
  report({ state: 'sending' });
  try {
    const onProgress = (progress: number): void => report({ progress });
    const picture = await uploadPhoto(job.access, await job.open(), upload, { signal, onProgress });
    report({ state: 'done', progress: 1, picture });
    job.onSettled?.();
    job.onDone?.();
  } catch (error) {
    const waits =
      (codeOf(error) === 'unreachable' && (job.interruptions += 1) < MAX_INTERRUPTIONS) ||
      (codeOf(error) === 'uploadStalled' && (job.stalls += 1) < MAX_STALLS);
    report(waits ? { state: 'waiting', progress: 0 } : { state: 'failed', progress: 0, error });
    if (isPermanentFailure(error) || isMissing(error)) job.onSettled?.();
  }
  sendNext();
}

function sendNext(): void {
  if (!onlineManager.isOnline()) return;
  const uploads = Object.values(useUploads.getState());
  const room = AT_ONCE - uploads.filter(({ state }) => state === 'sending').length;
  for (const upload of uploads.filter(({ state }) => state === 'waiting').slice(0, Math.max(room, 0))) {
    const job = jobs.get(upload.mediaId);
    if (job) void send(upload, job);
  }
}

/**
 * Does nothing for a photo that is already on its way. The server takes a repeat of a stored one for free.
 * Given an error, the upload waits for `retryUpload`.
 */
export function queueUpload(
  target: UploadTarget & Pick<Upload, 'previewUri'>,
  request: UploadRequest,
  error?: unknown,
): void {
  if (isOnItsWay(useUploads.getState()[target.mediaId])) return;
  jobs.set(target.mediaId, { ...request, interruptions: 0, stalls: 0, controller: new AbortController() });
  useUploads.setState({
    [target.mediaId]: { ...target, state: error ? 'failed' : 'waiting', progress: 0, error },
  });
  sendNext();
}

/** Also retries the others of its group and purpose that failed in the same way. */
export function retryUpload(mediaId: string): void {
  const uploads = useUploads.getState();
  const { groupId, purpose, error } = uploads[mediaId] ?? {};
  for (const upload of Object.values(uploads)) {
    const job = jobs.get(upload.mediaId);
    const isAlike =
      upload.groupId === groupId && upload.purpose === purpose && codeOf(upload.error) === codeOf(error);
    if (job && isAlike && upload.state === 'failed') queueUpload(upload, job);
  }
}

function takeOffQueue(mediaIds: string[]): void {
  const staying = Object.entries(useUploads.getState()).filter(([mediaId]) => !mediaIds.includes(mediaId));
  useUploads.setState(Object.fromEntries(staying), true);
  for (const mediaId of mediaIds) {
    const job = jobs.get(mediaId);
    jobs.delete(mediaId);
    job?.controller.abort();
    job?.onGone?.();
  }
  sendNext();
}

/** Takes uploads off the queue for good, and stops those that are on their way. */
export function cancelUpload(...mediaIds: string[]): void {
  for (const mediaId of mediaIds) jobs.get(mediaId)?.onSettled?.();
  takeOffQueue(mediaIds);
}

/** Resumes uploads when the network returns, and ends them with the session. */
export function useUploadQueue(): void {
  useEffect(() => {
    const stopListening = onlineManager.subscribe(sendNext);
    return () => {
      stopListening();
      takeOffQueue([...jobs.keys()]);
    };
  }, []);
}

/** The file itself is at fault, so another try would end the same way. */
export const isPermanentFailure = (error: unknown): boolean =>
  [413, 415].includes(statusOf(error)) || codeOf(error) === 'photoNotOnDevice';

export const isOnItsWay = (upload: Upload | undefined): boolean =>
  upload?.state === 'waiting' || upload?.state === 'sending';

export const isUnfinished = (upload: Upload | undefined): boolean => !!upload && upload.state !== 'done';
