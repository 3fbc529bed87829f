import express, { type Express } from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { afterAll } from 'vitest';

export interface LoopbackSite {
  app: Express;
  origin: string;
  requestedPaths: string[];
}

/** Starts a web server on 127.0.0.1 for a test file. Await it at the top level. */
export async function startLoopbackSite(): Promise<LoopbackSite> {
  const requestedPaths: string[] = [];
  const app = express().use((request, _response, next) => {
    requestedPaths.push(request.path);
    next();
  });
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  afterAll(() => {
    httpServer.close().closeAllConnections();
  });
  const { port } = httpServer.address() as AddressInfo;
  return { app, origin: `http://127.0.0.1:${port}`, requestedPaths };
}
