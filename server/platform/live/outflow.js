const WRITES_A_TURN = 25;

/**
 * Frames for one connection leave in a single write, in order, and only so many
 * writes go in one turn of the event loop: telling hundreds of screens of a
 * change must not hold up the requests under way.
 */
export const createOutflow = () => {
  const held = new Set();

  const releaseSome = () => {
    let left = WRITES_A_TURN;
    for (const connection of held) {
      if (left-- === 0) return setImmediate(releaseSome);
      held.delete(connection);
      connection.uncork();
    }
  };

  return ({ socket, connection }, text) => {
    if (!held.has(connection)) {
      if (held.size === 0) setImmediate(releaseSome);
      held.add(connection);
      connection.cork();
    }
    socket.send(text);
  };
};
