const tabs = new BroadcastChannel('renosite');

// Plain HTTP on a LAN has no Web Locks. Two tabs may then both send, which idempotency keys absorb.
export const withSenderLock = (name, work) =>
  window.isSecureContext ? navigator.locks.request(name, work) : work();

export const tellOtherTabs = topic => tabs.postMessage(topic);

export const watchOtherTabs = (topic, onTold) => {
  const listen = event => event.data === topic && onTold();
  tabs.addEventListener('message', listen);
  return () => tabs.removeEventListener('message', listen);
};
