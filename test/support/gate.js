import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP relay to a loopback port that can be `open`, `dead` (resets connections) or `hanging` (accepts and says nothing). */
export const startGate = async targetPort => {
  const sockets = new Set();
  let state = 'open';
  const track = socket => {
    sockets.add(socket);
    return socket
      .on('error', () => {})
      .on('close', () => sockets.delete(socket));
  };
  const relay = createServer(client => {
    track(client);
    if (state === 'dead') return client.resetAndDestroy();
    if (state === 'hanging') return client.resume();
    const upstream = track(connect(targetPort, '127.0.0.1'));
    for (const [from, to] of [
      [client, upstream],
      [upstream, client],
    ])
      from.on('close', () => to.destroy()).pipe(to);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const set = next => {
    state = next;
    sockets.forEach(socket => socket.destroy());
  };
  return {
    port: relay.address().port,
    set,
    stop() {
      relay.close();
      set('dead');
    },
  };
};

export const freePorts = async count => {
  const servers = Array.from({ length: count }, () =>
    createServer().listen(0, '127.0.0.1'),
  );
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => server.address().port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
};
