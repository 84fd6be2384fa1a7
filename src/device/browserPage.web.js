/** Takes the last screen out of the address bar, so that the next user starts at Home. */
export const forgetAddress = () =>
  window.history.replaceState(null, '', '/app/');

/** Has the browser ask before a reload or close while `isNeeded()`. Answers a function that stops it. */
export const warnBeforeClosing = isNeeded => {
  const warn = event => isNeeded() && event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
};

const SETTLE_MS = 1500;

/**
 * Runs `loaders` one by one where no service worker holds the app's files, so that
 * every screen still opens once the signal goes. Answers a function that stops it.
 */
export const fetchCodeAhead = loaders => {
  const waiting = navigator.serviceWorker?.controller ? [] : [...loaders];
  const fetchAll = async () => {
    while (waiting.length && navigator.onLine) await waiting.shift()();
  };
  // A failure here is met again, and reported, when that screen is opened.
  const timer = setTimeout(() => fetchAll().catch(() => {}), SETTLE_MS);
  return () => {
    clearTimeout(timer);
    waiting.length = 0;
  };
};

export const reloadPage = () => window.location.reload();

/** For a modal drawn by a library that passes no label to it. */
export const nameEnclosingDialog = (view, name) =>
  view?.closest('[aria-modal]')?.setAttribute('aria-label', name);
