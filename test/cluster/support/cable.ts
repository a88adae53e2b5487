import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** A loopback relay to a server, which a test can pull out and plug back in. */
export async function startCable(port: number, host = '127.0.0.1') {
  const sockets = new Set<Socket>();
  let isPulled = false;

  const server = createServer((near) => {
    if (isPulled) return near.destroy();
    const far = connect(port, host);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from.setNoDelay());
      from
        .on('error', () => to.destroy())
        .on('close', () => sockets.delete(from))
        .pipe(to);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setPulled(pulled: boolean) {
    isPulled = pulled;
    if (pulled) sockets.forEach((socket) => socket.destroy());
  }
  return {
    address: `127.0.0.1:${server.address().port}`,
    setPulled,
    stop: () => setPulled(!!server.close()),
  };
}
