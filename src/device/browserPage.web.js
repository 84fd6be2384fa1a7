/** Takes the last screen out of the address bar, so that the next user starts at Home. */
export const forgetAddress = () =>
  window.history.replaceState(null, '', '/app/');

/** Has the browser ask before a reload or close while `isNeeded()`. Answers a function that stops it. */
export const warnBeforeClosing = isNeeded => {
  const warn = event => isNeeded() && event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
};
