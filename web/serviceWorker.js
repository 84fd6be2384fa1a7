/* eslint-env serviceworker */
/* global BUILD */

// Keeps the app's own files, so that it starts with no signal. It never sees the API.
// The build puts `BUILD = {name, files}` above this.

const PAGE = '/app/';
const PAGE_WAIT_MS = 4000;

const keepFiles = async () => {
  const cache = await caches.open(BUILD.name);
  await cache.addAll([PAGE, ...BUILD.files]);
  await self.skipWaiting();
};

// The build before this one stays, since an open tab may yet ask for one of its screens.
const dropOlderBuilds = async () => {
  const others = (await caches.keys()).filter(name => name !== BUILD.name);
  await Promise.all(others.slice(0, -1).map(name => caches.delete(name)));
  await self.clients.claim();
};

const keptPage = () =>
  caches.match(PAGE, { cacheName: BUILD.name, ignoreVary: true });

const freshPage = async request => {
  const response = await fetch(request.url, {
    signal: AbortSignal.timeout(PAGE_WAIT_MS),
  }).catch(() => null);
  return response?.ok ? response : ((await keptPage()) ?? fetch(request));
};

const keptFile = async request =>
  (await caches.match(request, { ignoreVary: true })) ?? fetch(request);

self.addEventListener('install', event => event.waitUntil(keepFiles()));
self.addEventListener('activate', event => event.waitUntil(dropOlderBuilds()));
self.addEventListener('fetch', event => {
  const { request } = event;
  if (request.mode === 'navigate') {
    event.respondWith(freshPage(request));
  } else if (request.url.startsWith(`${self.registration.scope}assets/`)) {
    event.respondWith(keptFile(request));
  }
});

// A tap on a notice brings the app to the front and hands it the screen to open.
const openNotice = async link => {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  tab?.postMessage({ openLink: link });
  await (tab ? tab.focus() : self.clients.openWindow(`${PAGE}notices`));
};

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openNotice(event.notification.data));
});
