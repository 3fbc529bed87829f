import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { WebSocket, WebSocketServer } from 'ws';

import type { OpenSocket } from '@/services/realtime/socket';

import { ScriptedRealtime } from './scripted-realtime';

export interface ScriptedSocketServer {
  script: ScriptedRealtime;
  url: string;
  stop(): Promise<void>;
}

export const openNodeSocket: OpenSocket = (url, { onOpen, onMessage, onClose }) =>
  new WebSocket(url)
    .on('open', onOpen)
    .on('message', (data) => onMessage(String(data)))
    // `close` follows every error.
    .on('error', () => undefined)
    .on('close', onClose);

/** Serves a `ScriptedRealtime` over real WebSockets on a free loopback port. */
export async function startScriptedSocketServer(): Promise<ScriptedSocketServer> {
  const script = new ScriptedRealtime();
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (socket) => {
    socket.on('message', (data) => script.receiveData(socket, String(data)));
    socket.on('close', () => script.removePeer(socket));
  });
  await once(server, 'listening');
  return {
    script,
    url: `ws://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      for (const socket of server.clients) socket.terminate();
      server.close();
      await once(server, 'close');
    },
  };
}
