import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { API_ROOT, Refusal, SOCKET_NOT_SIGNED_IN } from '@dormer/domain';
import { WebSocketServer, type WebSocket } from 'ws';
import * as z from 'zod';
import type { Context } from '../context';
import { asMember } from '../services/caller.service';
import { TEAM_REALM } from '../services/session.service';
import { notSignedIn, readAccessToken } from '../utils/signing';
import { createHub, SOCKET_RESTART } from './hub';
import { listen } from './listener';

const MAX_MESSAGE_BYTES = 4096;
const JOIN_WITHIN_MS = 10_000;
const HEARTBEAT_MS = 30_000;
const SOCKET_BAD_MESSAGE = 1008;

const message = z.discriminatedUnion('type', [
  z.object({ type: z.literal('join'), token: z.string() }),
  z.object({ type: z.literal('ping') }),
]);

function readMessage(frame: Buffer) {
  try {
    return message.parse(JSON.parse(frame.toString()));
  } catch {
    return undefined;
  }
}

export async function openSockets(ctx: Context) {
  const hub = createHub();
  const server = new WebSocketServer({
    noServer: true,
    path: `${API_ROOT}/realtime`,
    maxPayload: MAX_MESSAGE_BYTES,
  });
  const closeAll = () => server.clients.forEach((socket) => socket.close(SOCKET_RESTART));

  let accessChanges = 0;
  const listener = await listen(ctx, {
    onGap: closeAll,
    onAnnouncement(announcement) {
      if (announcement.event.type === 'member.access_changed') accessChanges++;
      hub.deliver(announcement);
    },
  });

  async function join(socket: WebSocket, token: string): Promise<number> {
    const { subject, secondsLeft } = readAccessToken(ctx, TEAM_REALM, token);
    const changesBefore = accessChanges;
    const caller = await asMember(ctx, subject);
    // What was just read may be the membership that has been taken away meanwhile.
    if (accessChanges !== changesBefore) return join(socket, token);
    if (!caller) throw notSignedIn();
    if (!listener.isListening() || socket.readyState !== socket.OPEN) throw new Error('Not ready');

    hub.add(socket, caller.member);
    socket.send(JSON.stringify({ type: 'joined' }));
    return secondsLeft;
  }

  function welcome(socket: WebSocket) {
    const dismiss = () => socket.close(SOCKET_NOT_SIGNED_IN);
    let deadline = setTimeout(dismiss, JOIN_WITHIN_MS);
    let hasAsked = false;
    let isAlive = true;
    const heartbeat = setInterval(() => {
      if (!isAlive) return socket.terminate();
      isAlive = false;
      socket.ping();
    }, HEARTBEAT_MS);

    socket
      .on('pong', () => (isAlive = true))
      .on('error', () => socket.terminate())
      .on('close', () => [deadline, heartbeat].forEach(clearTimeout))
      .on('message', (frame: Buffer) => {
        const received = readMessage(frame);
        if (received?.type === 'ping') return socket.send(JSON.stringify({ type: 'pong' }));
        if (!received || hasAsked) return socket.close(SOCKET_BAD_MESSAGE);
        hasAsked = true;
        join(socket, received.token).then(
          (secondsLeft) => {
            clearTimeout(deadline);
            deadline = setTimeout(dismiss, secondsLeft * 1000);
          },
          (error: unknown) => (error instanceof Refusal ? dismiss() : socket.close(SOCKET_RESTART)),
        );
      });
  }

  return {
    upgrade: (req: IncomingMessage, socket: Duplex, head: Buffer) =>
      server.handleUpgrade(req, socket, head, welcome),
    async stop() {
      server.close();
      server.clients.forEach((socket) => socket.terminate());
      await listener.stop();
    },
  };
}
