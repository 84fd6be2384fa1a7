const HEARTBEAT_MS = 20_000;
const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 15_000;

const listeners = new Map();
let current = null;

/** Listens for frames of one type. 'socket.open' and 'socket.closed' are raised here, not by the server. */
export const onFrame = (type, listener) => {
  if (!listeners.has(type)) listeners.set(type, new Set());
  listeners.get(type).add(listener);
  return () => {
    listeners.get(type).delete(listener);
  };
};

const emit = (type, data) =>
  listeners.get(type)?.forEach(listener => listener(data));

/** Answers whether the socket was open to take the frame. */
export const sendFrame = (type, data) => {
  if (current?.readyState !== WebSocket.OPEN) return false;
  current.send(JSON.stringify({ type, data }));
  return true;
};

// The random share keeps a whole firm's phones from returning in the same instant.
const retryDelay = failures =>
  Math.min(LAST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures) *
  (0.5 + Math.random() / 2);

/** Keeps a socket open until `close`. `wake` skips the wait before the next try. */
export const openSocket = ({ server, token }) => {
  const address = `${server.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(token)}`;
  let failures = 0;
  let heard;
  let heartbeat;
  let retry;

  const release = () => {
    clearInterval(heartbeat);
    clearTimeout(retry);
    if (!current) return;
    current.onopen = current.onmessage = current.onclose = null;
    current.close();
    current = null;
  };

  const drop = () => {
    release();
    retry = setTimeout(connect, retryDelay(failures++));
    emit('socket.closed');
  };

  // A link that died without a word looks open until a ping goes unanswered.
  const beat = () => {
    if (!heard) return drop();
    heard = false;
    sendFrame('ping');
  };

  const connect = () => {
    release();
    heard = false;
    heartbeat = setInterval(beat, HEARTBEAT_MS);
    current = new WebSocket(address);
    current.onopen = () => {
      heard = true;
      failures = 0;
      emit('socket.open');
    };
    current.onmessage = message => {
      heard = true;
      const { type, data } = JSON.parse(message.data);
      emit(type, data);
    };
    // Every error is followed by a close, which is where it is handled.
    current.onerror = () => {};
    current.onclose = drop;
  };

  connect();
  return { close: release, wake: () => current ?? connect() };
};
