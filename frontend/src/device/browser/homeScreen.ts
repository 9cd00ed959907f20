import type { InstallMethod } from '../Device';

let offer: (Event & { prompt?(): Promise<unknown> }) | undefined;
let isInstalled = matchMedia('(display-mode: standalone)').matches;

// Chromium would show its own bar at once, before anyone knows what the app is.
addEventListener('beforeinstallprompt', (event) => {
  event.preventDefault();
  offer = event;
});
addEventListener('appinstalled', () => (isInstalled = true));

export function installMethod(): InstallMethod | undefined {
  const { userAgent, maxTouchPoints } = navigator;
  if (isInstalled) return undefined;
  if (offer) return 'prompt';
  // An iPad calls itself a Mac.
  if (/iPhone|iPad|Macintosh/.test(userAgent) && maxTouchPoints > 0) return 'share';
  return userAgent.includes('Android') ? 'menu' : undefined;
}

export function promptInstall(): void {
  void offer?.prompt?.();
  // An offer works only once.
  offer = undefined;
}
