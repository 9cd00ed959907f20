import type { PhotoRequest } from '../photos';

const CACHE_NAME = 'porchlight-seen-photos';
const MAX_IN_MEMORY = 300;
const MAX_ON_DISK = 1000;

interface Load {
  address: Promise<string>;
  stopper: AbortController;
  wantedBy: number;
}

/** Object URLs by request address, oldest first. */
const inMemory = new Map<string, { address: string; isLasting: boolean }>();
const underWay = new Map<string, Load>();
let onDisk: Promise<Cache | undefined> | undefined;

async function openTrimmed(): Promise<Cache> {
  const cache = await caches.open(CACHE_NAME);
  void cache.keys().then((all) => Promise.all(all.slice(0, -MAX_ON_DISK).map((old) => cache.delete(old))));
  return cache;
}

/** Fetches a photo, unless it was stored for offline use. A browser that refuses storage still shows photos. */
export async function fetchCached(
  { uri, headers }: PhotoRequest,
  stores: boolean,
  signal?: AbortSignal,
): Promise<Response> {
  const cache = await (onDisk ??= openTrimmed().catch(() => undefined));
  const stored = await cache?.match(uri);
  if (stored) return stored;
  // The browser's own cache could not be emptied on signing out.
  const response = await fetch(uri, { headers, signal, cache: 'no-store' });
  if (stores && response.ok) cache?.put(uri, response.clone()).catch(() => undefined);
  return response;
}

function forget(uri: string): void {
  URL.revokeObjectURL(inMemory.get(uri)?.address ?? '');
  inMemory.delete(uri);
}

async function load(request: PhotoRequest, isLasting: boolean, signal: AbortSignal): Promise<string> {
  const response = await fetchCached(request, isLasting, signal);
  if (!response.ok) throw new Error(`A photo was refused with ${response.status}.`);
  const blob = await response.blob();
  signal.throwIfAborted();
  const address = addressAtHand(request) ?? URL.createObjectURL(blob);
  inMemory.set(request.uri, { address, isLasting });
  const [oldest] = inMemory.keys();
  if (oldest && inMemory.size > MAX_IN_MEMORY) forget(oldest);
  return address;
}

export const addressAtHand = ({ uri }: PhotoRequest): string | undefined => inMemory.get(uri)?.address;

/** Views of one photo share its fetch. It stops when the last has left, so a fling leaves no queue behind. */
export function joinLoad(
  request: PhotoRequest,
  isLasting: boolean,
): { address: Promise<string>; leave(): void } {
  const stopper = new AbortController();
  const shared = underWay.get(request.uri) ?? {
    address: load(request, isLasting, stopper.signal),
    stopper,
    wantedBy: 0,
  };
  underWay.set(request.uri, shared);
  shared.wantedBy += 1;
  function end(): void {
    if (underWay.get(request.uri) === shared) underWay.delete(request.uri);
  }
  return {
    address: shared.address.finally(end),
    leave() {
      shared.wantedBy -= 1;
      if (shared.wantedBy || inMemory.has(request.uri)) return;
      end();
      shared.stopper.abort();
    },
  };
}

export async function clearMemoryCache(): Promise<void> {
  for (const [uri, { isLasting }] of inMemory) if (!isLasting) forget(uri);
}

export async function clearCache(): Promise<void> {
  for (const uri of inMemory.keys()) forget(uri);
  onDisk = undefined;
  await caches.delete(CACHE_NAME);
}
