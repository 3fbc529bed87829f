import { createMemorySocketOpener } from '@/test/memory-socket';
import { type ScriptedEvent, ScriptedRealtime } from '@/test/scripted-realtime';
import {
  openNodeSocket,
  type ScriptedSocketServer,
  startScriptedSocketServer,
} from '@/test/scripted-socket-server';

import { calculateReconnectDelayMs } from './backoff';
import { RealtimeClient } from './realtime-client';
import { getRealtimeUrl, type OpenSocket } from './socket';

const REFRESH_EVENT: ScriptedEvent = { type: 'refresh', topics: ['groups'] };

let client: RealtimeClient;

function connectClient(openSocket: OpenSocket, url = 'ws://api.test/realtime') {
  const callbacks = {
    openSocket: jest.fn(openSocket),
    getLiveSessionId: jest.fn((): string | null => null),
    onEvent: jest.fn(),
    onStatusChange: jest.fn(),
    onReset: jest.fn(),
    onServerTime: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  client = new RealtimeClient({ url, token: 'test-token', ...callbacks });
  client.connect();
  return callbacks;
}

afterEach(() => client?.disconnect());

describe('over a real socket', () => {
  let server: ScriptedSocketServer;

  async function waitForCalls(mock: jest.Mock, callCount: number) {
    while (mock.mock.calls.length < callCount)
      await new Promise((resolve) => setTimeout(resolve, 5));
  }

  async function connectToServer() {
    const callbacks = connectClient(openNodeSocket, server.url);
    await waitForCalls(callbacks.onStatusChange, 1);
    return callbacks;
  }

  beforeEach(async () => {
    server = await startScriptedSocketServer();
  });
  afterEach(() => server.stop());

  it('sends the token in the first frame', async () => {
    await connectToServer();

    expect(server.script.receivedFrames).toEqual([
      { type: 'authenticate', token: 'test-token', lastEventId: null },
    ]);
  });

  it('resumes from the last event id after the socket drops', async () => {
    const { onEvent, onStatusChange } = await connectToServer();
    server.script.publishEvent(REFRESH_EVENT);
    await waitForCalls(onEvent, 1);
    server.script.closeSockets();
    await waitForCalls(onStatusChange, 2);
    server.script.publishEvent(REFRESH_EVENT);

    client.connect();

    await waitForCalls(onEvent, 2);
    expect(onEvent.mock.calls.map(([event]) => event.id)).toEqual([1, 2]);
    expect(server.script.receivedFrames[1]).toMatchObject({ lastEventId: 1 });
  });

  it('reports an event once when it arrives twice', async () => {
    const { onEvent } = await connectToServer();
    server.script.publishEvent(REFRESH_EVENT);

    server.script.broadcastFrame({ ...REFRESH_EVENT, id: 1 });

    server.script.publishEvent(REFRESH_EVENT);
    await waitForCalls(onEvent, 2);
    expect(onEvent.mock.calls.map(([event]) => event.id)).toEqual([1, 2]);
  });

  it('reports a rejected token', async () => {
    const { onUnauthorized, onStatusChange } = await connectToServer();

    server.script.closeSockets(4401);

    await waitForCalls(onStatusChange, 2);
    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });
});

describe('on fake timers', () => {
  async function connectToScript() {
    const script = new ScriptedRealtime();
    const callbacks = connectClient(createMemorySocketOpener(script));
    await jest.advanceTimersByTimeAsync(0);
    return { script, ...callbacks };
  }

  beforeEach(() => {
    jest.useFakeTimers({ now: 0 });
    jest.spyOn(Math, 'random').mockReturnValue(0);
  });
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  it('doubles the delay between attempts from 1 s to 30 s', async () => {
    const attemptSeconds: number[] = [];
    connectClient((_url, { onClose }) => {
      attemptSeconds.push(Date.now() / 1000);
      void Promise.resolve().then(() => onClose(1006));
      return { send: jest.fn(), close: jest.fn() };
    });

    await jest.advanceTimersByTimeAsync(100_000);

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  it('reconnects when a ping gets no pong for 10 s', async () => {
    const { script, onStatusChange, openSocket } = await connectToScript();
    script.isResponsive = false;

    await jest.advanceTimersByTimeAsync(21_000);

    expect(onStatusChange.mock.calls).toEqual([['connected'], ['reconnecting']]);
    expect(openSocket).toHaveBeenCalledTimes(2);
  });

  it('names the live session on screen in each ping', async () => {
    const { script, getLiveSessionId } = await connectToScript();
    getLiveSessionId.mockReturnValue('live-1');

    await jest.advanceTimersByTimeAsync(20_000);

    expect(script.receivedFrames.slice(1)).toEqual([
      { type: 'ping', liveSessionId: 'live-1' },
      { type: 'ping', liveSessionId: 'live-1' },
    ]);
  });

  it.each([
    { canResume: true, resetCount: 0 },
    { canResume: false, resetCount: 1 },
  ])('resets $resetCount times when canResume is $canResume', async ({ canResume, resetCount }) => {
    const { script, onReset } = await connectToScript();
    onReset.mockClear();
    script.canResume = canResume;

    script.closeSockets();

    await jest.advanceTimersByTimeAsync(1_000);
    expect(onReset).toHaveBeenCalledTimes(resetCount);
  });

  it('opens no socket after disconnect', async () => {
    const { script, openSocket } = await connectToScript();
    script.closeSockets();

    client.disconnect();

    await jest.advanceTimersByTimeAsync(60_000);
    expect(openSocket).toHaveBeenCalledTimes(1);
  });
});

it('adds up to a quarter of the delay as jitter', () => {
  expect(calculateReconnectDelayMs(2, 1)).toBe(5_000);
});

it('uses wss for an https address', () => {
  expect(getRealtimeUrl('https://api.example.com')).toBe('wss://api.example.com/realtime');
});
