const entryScript = document.currentScript?.getAttribute('src');

/** Only `npm run build` adds a service worker, and names it in the page. */
const workerScript = document.querySelector<HTMLMetaElement>('meta[name=service-worker]')?.content;

/** The script's name holds a hash of the whole release. */
async function isOutdated(): Promise<boolean> {
  if (!entryScript) return false;
  const reply = await fetch(entryScript, { method: 'HEAD', cache: 'no-store' }).catch(() => undefined);
  return reply?.status === 404;
}

export async function reloadIfOutdated(): Promise<boolean> {
  const outdated = await isOutdated();
  if (outdated) location.reload();
  return outdated;
}

const holdsTyping = (): boolean =>
  Array.from(document.querySelectorAll<HTMLInputElement>(':read-write')).some(
    (field) => field.value ?? field.textContent,
  );

/** A tab is never reloaded under its user. It offers the new release, and the next start has it anyway. */
export function followReleases(onReady: () => void): () => void {
  // Plain HTTP and some private windows have no service workers.
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  const stop = new AbortController();
  if (!workerScript) return () => undefined;
  const registering = workers?.register(workerScript, { scope: '/' }).catch(() => undefined);

  async function check(): Promise<void> {
    if (document.hidden) return;
    const registration = await registering;
    await registration?.update().catch(() => undefined);
    // Until the new worker has taken over, a reload would bring the old release back.
    if (registration?.installing || registration?.waiting) return;
    if ((await isOutdated()) && !holdsTyping()) onReady();
  }

  workers?.addEventListener('controllerchange', check, { signal: stop.signal });
  document.addEventListener('visibilitychange', check, { signal: stop.signal });
  return () => stop.abort();
}
