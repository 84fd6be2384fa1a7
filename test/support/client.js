import { once } from 'node:events';
import WebSocket from 'ws';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];
const FRAME_TIMEOUT_MS = 20_000;

const openSocket = async (url, token) => {
  const socket = new WebSocket(
    `${url.replace('http', 'ws')}/ws?token=${token}`,
  );
  const frames = [];
  const taken = new Set();
  socket.on('message', bytes => frames.push(JSON.parse(bytes)));
  const closed = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');

  const send = (type, data) => socket.send(JSON.stringify({ type, data }));
  /** The first frame not yet taken that passes, waiting for it if need be. */
  const next = async (passes = () => true) => {
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    for (;;) {
      const frame = frames.find(
        candidate => !taken.has(candidate) && passes(candidate),
      );
      if (frame) return taken.add(frame) && frame;
      await once(socket, 'message', { signal });
    }
  };
  /** Resolves once every frame that the server has sent so far is in `frames`. */
  const drain = async () => {
    send('ping');
    frames.splice(
      frames.indexOf(await next(frame => frame.type === 'pong')),
      1,
    );
  };
  return {
    frames,
    closed,
    send,
    next,
    drain,
    sendRaw: text => socket.send(text),
    close: () => socket.close(),
  };
};

/**
 * Calls the API over HTTP. `client.post(…)` answers the body and throws on a
 * refusal; `client.try.post(…)` answers `{status, body, headers}`. A body that is not JSON is a Buffer.
 */
export const apiClient = (url, { token, user } = {}) => {
  const attempt = async (method, path, body, headers) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method: method.toUpperCase(),
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const answersJson = response.headers
      .get('content-type')
      ?.startsWith('application/json');
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: answersJson
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    };
  };

  const attempts = Object.fromEntries(
    METHODS.map(method => [
      method,
      (...request) => attempt(method, ...request),
    ]),
  );
  attempts.upload = (
    path,
    bytes,
    { filename = 'file', type, headers } = {},
  ) => {
    const form = new FormData();
    form.append('file', new Blob([bytes], { type }), filename);
    return attempt('post', path, form, headers);
  };

  const insist =
    name =>
    async (path, ...rest) => {
      const { status, body } = await attempts[name](path, ...rest);
      if (status >= 400)
        throw Object.assign(
          new Error(
            `${name} ${path} answered ${status}: ${JSON.stringify(body)}`,
          ),
          { status, body },
        );
      return body;
    };

  return {
    token,
    user,
    try: attempts,
    ...Object.fromEntries(
      Object.keys(attempts).map(name => [name, insist(name)]),
    ),
    socket: () => openSocket(url, token),
  };
};
