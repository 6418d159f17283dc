import type {Server as HttpServer} from 'node:http';
import type {ServerEvents} from '@replywren/contract';
import {Server} from 'socket.io';
import type {SessionRecord} from '../../types/records';

/** Clients send nothing but their token. */
const MAX_INCOMING_BYTES = 4096;
const SOCKETS_PER_USER = 20;

export interface Sockets {
  attach(server: HttpServer): void;
  /** `payload` is called only if the user is listening. */
  emit<Name extends keyof ServerEvents>(
    userId: string,
    name: Name,
    payload: () => Parameters<ServerEvents[Name]>[0],
  ): void;
  closeSession(digest: string): void;
  /** Drops every connection in a way that clients reconnect from. */
  close(): void;
}

export const createSockets = (
  findSession: (token: string) => SessionRecord | undefined,
): Sockets => {
  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_INCOMING_BYTES,
  });

  io.use((socket, next) => {
    const {token} = socket.handshake.auth;
    socket.data = typeof token === 'string' && findSession(token);
    next(socket.data ? undefined : new Error('unauthorized'));
  });
  io.on('connection', socket => {
    const {userId, digest} = socket.data as SessionRecord;
    socket.join([userId, digest]);
    const oldestFirst = [...(io.sockets.adapter.rooms.get(userId) ?? [])];
    oldestFirst
      .slice(0, -SOCKETS_PER_USER)
      .forEach(id => io.in(id).disconnectSockets(true));
  });

  return {
    attach: server => io.attach(server),
    emit: (userId, name, payload) => {
      if (io.sockets.adapter.rooms.has(userId)) {
        io.to(userId).emit(name as string, payload());
      }
    },
    closeSession: digest => io.in(digest).disconnectSockets(true),
    close: () => io.engine?.close(),
  };
};
