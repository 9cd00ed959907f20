// Keeps the app's own files, and never an answer of the API. frontend/buildServiceWorker.js bundles it.
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

declare const APP_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

precacheAndRoute(APP_FILES);

const screenPath = /^\/app\/[^.?]*(\?|$)/;
registerRoute(new NavigationRoute(createHandlerBoundToURL('/app/index.html'), { allowlist: [screenPath] }));
registerRoute(new NavigationRoute(async () => Response.redirect('/app/'), { allowlist: [/^\/(app)?$/] }));

// A theme's font is kept once it has been used.
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith('/app/assets/'),
  new CacheFirst({ cacheName: 'app-assets' }),
);

// Otherwise a new release would wait until every tab had closed, however often they were reloaded.
void skipWaiting();
clientsClaim();
