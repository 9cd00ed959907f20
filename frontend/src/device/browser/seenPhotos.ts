import type { PhotoRequest } from '../photos';

const CACHE_NAME = 'porchlight-seen-photos';
const MOST_IN_MEMORY = 300;
const MOST_ON_DISK = 1000;

/** Object URLs by request address, oldest first. */
const inMemory = new Map<string, { address: string; isLasting: boolean }>();
const underWay = new Map<string, Promise<string>>();
let onDisk: Promise<Cache | undefined> | undefined;

async function openTrimmed(): Promise<Cache> {
  const cache = await caches.open(CACHE_NAME);
  void cache.keys().then((all) => Promise.all(all.slice(0, -MOST_ON_DISK).map((old) => cache.delete(old))));
  return cache;
}

/** Fetches a photo, unless it was stored for offline use. A browser that refuses storage still shows photos. */
export async function fetchOrRecall({ uri, headers }: PhotoRequest, stores: boolean): Promise<Response> {
  const cache = await (onDisk ??= openTrimmed().catch(() => undefined));
  const stored = await cache?.match(uri);
  if (stored) return stored;
  // The browser's own cache could not be emptied on signing out.
  const response = await fetch(uri, { headers, cache: 'no-store' });
  if (stores && response.ok) cache?.put(uri, response.clone()).catch(() => undefined);
  return response;
}

function forget(uri: string): void {
  URL.revokeObjectURL(inMemory.get(uri)?.address ?? '');
  inMemory.delete(uri);
}

async function load(request: PhotoRequest, isLasting: boolean): Promise<string> {
  const response = await fetchOrRecall(request, isLasting);
  if (!response.ok) throw new Error(`A photo was refused with ${response.status}.`);
  const address = URL.createObjectURL(await response.blob());
  inMemory.set(request.uri, { address, isLasting });
  const [oldest] = inMemory.keys();
  if (oldest && inMemory.size > MOST_IN_MEMORY) forget(oldest);
  return address;
}

export const addressAtHand = ({ uri }: PhotoRequest): string | undefined => inMemory.get(uri)?.address;

export async function loadAddress(request: PhotoRequest, isLasting: boolean): Promise<string> {
  const { uri } = request;
  const known = addressAtHand(request) ?? underWay.get(uri);
  if (known) return known;
  const loading = load(request, isLasting).finally(() => underWay.delete(uri));
  underWay.set(uri, loading);
  return loading;
}

export async function forgetFleeting(): Promise<void> {
  for (const [uri, { isLasting }] of inMemory) if (!isLasting) forget(uri);
}

export async function forgetSeen(): Promise<void> {
  for (const uri of inMemory.keys()) forget(uri);
  onDisk = undefined;
  await caches.delete(CACHE_NAME);
}
