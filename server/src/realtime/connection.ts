import { WebSocket, type RawData } from 'ws';

import { authenticateToken } from '../auth/sessions';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { parseJson } from '../parse-json';
import { listMissedEvents } from './event-log';
import {
  clientFrameSchema,
  CLOSE_CODE_BY_ERROR_CODE,
  type ControlFrame,
  type SocketErrorCode,
} from './schemas';
import {
  encodeEvent,
  type EncodedEvent,
  type Subscriber,
  type SubscriberRegistry,
} from './subscriber-registry';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
/** The app pings every 10 s. */
const IDLE_TIMEOUT_MS = 60_000;
const RATE_WINDOW_MS = 10_000;
const MAX_FRAMES_PER_WINDOW = 20;
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

export interface ConnectionDependencies {
  context: ServerContext;
  registry: SubscriberRegistry;
  reportPresence: (liveSessionId: string, userId: string) => void;
}

/** The protocol of one socket: authenticate, replay missed events, then follow the log. */
export class Connection {
  private state: 'new' | 'authenticating' | 'ready' = 'new';
  private subscriber: Subscriber | undefined;
  /** Events delivered while the missed ones are being read. */
  private queuedEvents: EncodedEvent[] = [];
  private lastEventId = 0;
  private rateWindow = { startTime: 0, frameCount: 0 };
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly socket: WebSocket,
    private readonly dependencies: ConnectionDependencies,
  ) {}

  start(): void {
    this.restartTimeout(AUTHENTICATION_TIMEOUT_MS);
    this.socket.on('message', (data) => this.handleMessage(data));
    this.socket.on('ping', () => this.countFrame());
    // `ws` has already sent a close code, such as 1009 for an oversized frame.
    this.socket.on('error', () => this.release());
    this.socket.on('close', () => this.release());
  }

  private get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  private handleMessage(data: RawData): void {
    this.countFrame();
    if (!this.isOpen) return;
    const frame = parseJson(clientFrameSchema, (data as Buffer).toString());
    if (!frame) {
      this.refuse('invalid_frame', 'Expected JSON that matches the ClientFrame schema');
    } else if (frame.type === 'authenticate' && this.state === 'new') {
      this.authenticate(frame.token, frame.lastEventId ?? null).catch((error: unknown) =>
        this.handleAuthenticationError(error),
      );
    } else if (frame.type === 'ping' && this.state === 'ready') {
      this.handlePing(frame.liveSessionId ?? null);
    } else {
      this.refuse('invalid_frame', `Frame ${frame.type} is not valid in state ${this.state}`);
    }
  }

  private countFrame(): void {
    const now = performance.now();
    if (now - this.rateWindow.startTime > RATE_WINDOW_MS) {
      this.rateWindow = { startTime: now, frameCount: 0 };
    }
    this.rateWindow.frameCount += 1;
    if (this.rateWindow.frameCount > 2 * MAX_FRAMES_PER_WINDOW) {
      // Stops reading from a peer that keeps sending after the refusal.
      this.socket.pause();
    } else if (this.rateWindow.frameCount > MAX_FRAMES_PER_WINDOW) {
      this.refuse('rate_limited', `Over ${MAX_FRAMES_PER_WINDOW} frames in ${RATE_WINDOW_MS} ms`);
    }
  }

  private async authenticate(token: string, afterId: number | null): Promise<void> {
    const { context, registry } = this.dependencies;
    this.state = 'authenticating';
    const session = await authenticateToken(context, token);
    if (!this.isOpen) return;

    // Events up to `throughId` come from the replay, later ones from the registry.
    const throughId = registry.lastEventId;
    this.subscriber = {
      ...session,
      receiveEvent: (event) => this.receiveEvent(event),
      disconnect: (reason) => this.refuse('disconnected', reason),
    };
    registry.add(this.subscriber);
    const missedEvents =
      afterId === null
        ? null
        : await listMissedEvents(context.database, session.userId, { afterId, throughId });
    if (!this.isOpen) return;

    const isResumed = afterId !== null && missedEvents !== null;
    this.lastEventId = isResumed ? afterId : throughId;
    this.state = 'ready';
    for (const event of [...(missedEvents ?? []).map(encodeEvent), ...this.queuedEvents]) {
      this.receiveEvent(event);
    }
    this.queuedEvents = [];
    this.sendControlFrame({ type: 'ready', isResumed, ...this.getCheckpoint() });
    this.restartTimeout(IDLE_TIMEOUT_MS);
  }

  private handleAuthenticationError(error: unknown): void {
    if (error instanceof ApiError) {
      this.refuse('unauthenticated', error.message);
      return;
    }
    this.dependencies.context.logger.error({ err: error }, 'Socket authentication failed');
    this.refuse('internal_error', 'Internal server error');
  }

  private handlePing(liveSessionId: string | null): void {
    if (liveSessionId !== null && this.subscriber) {
      this.dependencies.reportPresence(liveSessionId, this.subscriber.userId);
    }
    this.sendControlFrame({ type: 'pong', ...this.getCheckpoint() });
    this.timer?.refresh();
  }

  private receiveEvent(event: EncodedEvent): void {
    if (this.state !== 'ready') {
      this.queuedEvents.push(event);
    } else if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.socket.terminate();
    } else if (event.id > this.lastEventId) {
      // The condition matters when the client resumed from an instance that was further ahead.
      this.lastEventId = event.id;
      this.socket.send(event.frame, { binary: false });
    }
  }

  private getCheckpoint(): { lastEventId: number; serverTime: string } {
    const { context, registry } = this.dependencies;
    return {
      lastEventId: Math.max(this.lastEventId, registry.lastEventId),
      serverTime: context.getNow().toISOString(),
    };
  }

  private restartTimeout(timeoutMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.refuse('timeout', `No frame in ${timeoutMs} ms`), timeoutMs);
  }

  private sendControlFrame(frame: ControlFrame): void {
    this.socket.send(JSON.stringify(frame));
  }

  private refuse(code: SocketErrorCode, message: string): void {
    if (!this.isOpen) return;
    this.release();
    this.sendControlFrame({ type: 'error', code, message });
    this.socket.close(CLOSE_CODE_BY_ERROR_CODE[code], code);
  }

  private release(): void {
    clearTimeout(this.timer);
    if (this.subscriber) this.dependencies.registry.remove(this.subscriber);
  }
}
