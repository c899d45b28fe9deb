// What the servers that tests send to have in common. Browser tests use them too, so there is no Vitest here.
import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

export function createInbox() {
  const received = [];
  const arrivals = new EventEmitter();
  let read = 0;
  return {
    received,
    add(message) {
      received.push(message);
      arrivals.emit('message');
    },
    /** The oldest message not read yet. It throws what a stand-in found wrong with it. */
    async next() {
      const index = read++;
      while (received.length <= index) await once(arrivals, 'message', { signal: AbortSignal.timeout(15_000) });
      if (received[index] instanceof Error) throw received[index];
      return received[index];
    },
  };
}

/** An HTTP server on loopback. `read` checks a request, and gives the `message` in it and the usual `reply`. */
export async function startStandIn(read, create = createServer) {
  const inbox = createInbox();
  const answers = [];
  const sockets = new Set();

  async function answer(request) {
    try {
      const { message, reply } = await read(request, await buffer(request));
      if (!message) return reply;
      inbox.add(message);
      return answers.shift() ?? reply;
    } catch (error) {
      inbox.add(error);
      return { status: 400 };
    }
  }

  const server = create((request, response) => {
    void answer(request).then(({ status, headers, body }) =>
      response.writeHead(status, headers).end(JSON.stringify(body)),
    );
  });
  server.on('connection', (socket) => sockets.add(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());

  return {
    ...inbox,
    url: `http://127.0.0.1:${server.address().port}`,
    connections: () => sockets.size,
    dropConnections,
    /** Gives the next message this `{status, headers, body}` in place of the usual reply. */
    answerNext: (reply) => void answers.push(reply),
    async stop() {
      dropConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
