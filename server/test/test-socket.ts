import { once } from 'node:events';

import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import { createAdapters } from '../src/adapters';
import { publishRefresh } from '../src/realtime/publish';
import { serverFrameSchema, type ServerFrame } from '../src/realtime/schemas';
import { startServer } from '../src/server';
import type { TestUser } from './factories';
import type { TestServer } from './test-server';

const WAIT_OPTIONS = { timeout: 30_000, interval: 5 };

type Server = Pick<TestServer, 'context' | 'url'>;
type Frame<Type extends ServerFrame['type']> = Extract<ServerFrame, { type: Type }>;

/** A client socket that records its frames, each validated against the published schema. */
export class TestSocket {
  readonly frames: ServerFrame[] = [];
  readonly closeCode: Promise<number>;

  constructor(readonly socket: WebSocket) {
    socket.on('message', (data: Buffer) => {
      this.frames.push(serverFrameSchema.parse(JSON.parse(data.toString())));
    });
    this.closeCode = new Promise((resolve) => socket.once('close', resolve));
  }

  sendFrame(frame: object): void {
    this.socket.send(JSON.stringify(frame));
  }

  listFrames<Type extends ServerFrame['type']>(type: Type): Frame<Type>[] {
    return this.frames.filter((frame): frame is Frame<Type> => frame.type === type);
  }

  listMessageTexts(): (string | null)[] {
    return this.listFrames('message').map((frame) => frame.message.text);
  }

  /** Returns the frame of `type` at `index` among the frames of that type. */
  waitForFrame<Type extends ServerFrame['type']>(type: Type, index = 0): Promise<Frame<Type>> {
    return vi.waitUntil(() => this.listFrames(type)[index], WAIT_OPTIONS);
  }
}

export async function openTestSocket({ url }: Pick<Server, 'url'>): Promise<TestSocket> {
  const testSocket = new TestSocket(new WebSocket(`${url.replace('http', 'ws')}/realtime`));
  onTestFinished(() => testSocket.socket.terminate());
  await once(testSocket.socket, 'open');
  return testSocket;
}

/** Opens a socket, authenticates it and waits for `ready`. */
export async function connectTestUser(
  server: Pick<Server, 'url'>,
  { token }: Pick<TestUser, 'token'>,
  lastEventId: number | null = null,
): Promise<TestSocket> {
  const testSocket = await openTestSocket(server);
  testSocket.sendFrame({ type: 'authenticate', token, lastEventId });
  await testSocket.waitForFrame('ready');
  return testSocket;
}

/**
 * Waits until the socket has received each of its events that was committed before this call, by
 * publishing a marker: a `refresh` without topics. Returns the marker's event id.
 */
export async function waitForDelivery(
  { context }: Pick<Server, 'context'>,
  user: TestUser,
  testSocket: TestSocket,
): Promise<number> {
  const listMarkers = (): Frame<'refresh'>[] =>
    testSocket.listFrames('refresh').filter(({ topics }) => topics.length === 0);
  const markerIndex = listMarkers().length;
  await publishRefresh(context.database, { userIds: [user.id] }, []);
  return (await vi.waitUntil(() => listMarkers()[markerIndex], WAIT_OPTIONS)).id;
}

/** Connects, disconnects, and returns the id from which the user's app would resume. */
export async function getResumeId(server: Server, user: TestUser): Promise<number> {
  const testSocket = await connectTestUser(server, user);
  const lastEventId = await waitForDelivery(server, user, testSocket);
  testSocket.socket.close();
  return lastEventId;
}

/** Waits until every committed event is dispatched, so that a later socket reads it from the log. */
export async function waitForDispatch(server: Server, user: TestUser): Promise<void> {
  await getResumeId(server, user);
}

/** Starts another instance on the database of `server`. The caller stops it. */
export async function startSecondInstance(
  { context }: Server,
  getNow = context.getNow,
): Promise<{ url: string; stop: () => Promise<void> }> {
  const adapters = { ...createAdapters(context.config), getNow };
  const { port, stop } = await startServer(context.config, adapters);
  return { url: `http://127.0.0.1:${port}`, stop };
}
