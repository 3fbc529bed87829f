import type { Server } from 'node:http';

import { WebSocketServer } from 'ws';

import type { ServerContext } from '../context';
import { startLiveTimers } from '../live/timers';
import { Connection } from './connection';
import { startDispatcher } from './dispatcher';
import { getEventIdRange } from './event-log';
import { SubscriberRegistry } from './subscriber-registry';

const MAX_FRAME_BYTES = 1024;

/** Serves WebSockets at `/realtime` on `httpServer`, and runs the clock of live sessions. */
export async function startRealtimeServer(
  context: ServerContext,
  httpServer: Server,
): Promise<{ stop: () => Promise<void> }> {
  const registry = new SubscriberRegistry((await getEventIdRange(context.database)).lastId);
  const dispatcher = startDispatcher(context, registry);
  const liveTimers = startLiveTimers(context);
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: '/realtime',
    maxPayload: MAX_FRAME_BYTES,
  });
  const dependencies = { context, registry, reportPresence: liveTimers.reportPresence };
  socketServer.on('connection', (socket) => new Connection(socket, dependencies).start());

  return {
    async stop() {
      socketServer.close();
      // No closing handshake: an unresponsive phone would delay the shutdown, and apps resume.
      for (const socket of socketServer.clients) socket.terminate();
      await Promise.all([dispatcher.stop(), liveTimers.stop()]);
    },
  };
}
