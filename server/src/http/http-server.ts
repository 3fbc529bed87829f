import { once } from 'node:events';
import { createServer, type RequestListener, type Server, type ServerOptions } from 'node:http';
import type { AddressInfo } from 'node:net';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningHttpServer {
  httpServer: Server;
  port: number;
  stop: () => Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  port: number,
  { host, ...options }: ServerOptions & { host?: string } = {},
): Promise<RunningHttpServer> {
  const httpServer = createServer(options, listener).listen(port, host);
  await once(httpServer, 'listening');

  async function stopHttpServer(): Promise<void> {
    const timer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(httpServer.close(), 'close');
    clearTimeout(timer);
  }

  return { httpServer, port: (httpServer.address() as AddressInfo).port, stop: stopHttpServer };
}
