import { calculateReconnectDelayMs } from './backoff';
import type { ClientFrame, RealtimeEvent, ServerFrame } from './frames';
import type { OpenSocket, Socket } from './socket';

const HEARTBEAT_INTERVAL_MS = 10_000;
/** Maximum wait for `ready` after opening a socket, and for `pong` after a `ping`. */
const RESPONSE_TIMEOUT_MS = 10_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export type ConnectionStatus = 'connecting' | 'connected' | 'reconnecting';

interface RealtimeClientOptions {
  url: string;
  token: string;
  openSocket: OpenSocket;
  /** Returns the live session in which heartbeats report the user as present. */
  getLiveSessionId: () => string | null;
  onEvent: (event: RealtimeEvent) => void;
  onStatusChange: (status: ConnectionStatus) => void;
  /** Events before this point were not replayed, so cached server data may be stale. */
  onReset: () => void;
  onServerTime: (serverTime: string) => void;
  onUnauthorized: () => void;
}

type Timer = ReturnType<typeof setTimeout>;

/** Keeps one authenticated socket open and reports each event once, in order. */
export class RealtimeClient {
  private socket: Socket | null = null;
  private lastEventId: number | null = null;
  private failureCount = 0;
  /** The next ping while connected; the next connection attempt otherwise. */
  private nextActionTimer: Timer | undefined;
  private responseTimer: Timer | undefined;

  constructor(private readonly options: RealtimeClientOptions) {}

  /** Opens a new socket immediately, replacing the current socket or a scheduled attempt. */
  connect(): void {
    this.failureCount = 0;
    this.openSocket();
  }

  /** Closes the socket and cancels all timers. A later `connect` resumes from the last event. */
  disconnect(): void {
    clearTimeout(this.nextActionTimer);
    clearTimeout(this.responseTimer);
    const { socket } = this;
    this.socket = null;
    socket?.close();
  }

  private openSocket(): void {
    this.disconnect();
    const { url, token, openSocket } = this.options;
    // A replaced socket can still call its handlers, hence the identity checks.
    const socket: Socket = openSocket(url, {
      onOpen: () => {
        if (socket !== this.socket) return;
        this.sendFrame({ type: 'authenticate', token, lastEventId: this.lastEventId });
      },
      onMessage: (data) => {
        if (socket === this.socket) this.handleFrame(JSON.parse(data) as ServerFrame);
      },
      onClose: (closeCode) => {
        if (socket === this.socket) this.handleClose(closeCode);
      },
    });
    this.socket = socket;
    this.startResponseTimer();
  }

  private handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case 'ready':
        this.failureCount = 0;
        this.handleCheckpoint(frame);
        if (!frame.isResumed) this.options.onReset();
        this.options.onStatusChange('connected');
        if (this.options.getLiveSessionId() !== null) this.sendPing();
        return;
      case 'pong':
        this.handleCheckpoint(frame);
        return;
      case 'error':
        // The server closes the socket after this frame; the close code determines the reaction.
        return;
      default:
        if (this.lastEventId !== null && frame.id <= this.lastEventId) return;
        this.lastEventId = frame.id;
        this.options.onEvent(frame);
    }
  }

  private handleCheckpoint(frame: { lastEventId: number; serverTime: string }): void {
    this.lastEventId = frame.lastEventId;
    this.options.onServerTime(frame.serverTime);
    clearTimeout(this.responseTimer);
    clearTimeout(this.nextActionTimer);
    this.nextActionTimer = setTimeout(() => this.sendPing(), HEARTBEAT_INTERVAL_MS);
  }

  private handleClose(closeCode: number): void {
    this.scheduleReconnect();
    if (closeCode === UNAUTHORIZED_CLOSE_CODE) this.options.onUnauthorized();
  }

  private scheduleReconnect(): void {
    this.disconnect();
    this.options.onStatusChange('reconnecting');
    const delayMs = calculateReconnectDelayMs(this.failureCount, Math.random());
    this.failureCount += 1;
    this.nextActionTimer = setTimeout(() => this.openSocket(), delayMs);
  }

  private sendPing(): void {
    this.sendFrame({ type: 'ping', liveSessionId: this.options.getLiveSessionId() });
    this.startResponseTimer();
  }

  private startResponseTimer(): void {
    clearTimeout(this.responseTimer);
    this.responseTimer = setTimeout(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
  }

  private sendFrame(frame: ClientFrame): void {
    this.socket?.send(JSON.stringify(frame));
  }
}
