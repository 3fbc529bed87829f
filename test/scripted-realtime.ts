import type { ClientFrame, RealtimeEvent, ServerFrame } from '@/services/realtime/frames';

type WithoutId<Event> = Event extends unknown ? Omit<Event, 'id'> : never;

export type ScriptedEvent = WithoutId<RealtimeEvent>;

/** The server's end of one socket, whatever carries it. */
export interface Peer {
  send(data: string): void;
  close(closeCode: number): void;
}

const GOING_AWAY_CLOSE_CODE = 1001;

/** Speaks the realtime protocol and replays the events that a test scripts. */
export class ScriptedRealtime {
  /** Every frame that the app sent, oldest first. */
  readonly receivedFrames: ClientFrame[] = [];
  /** While false, sockets stay open but get no response. */
  isResponsive = true;
  /** While false, a resume is declined, as it is after the log has been pruned. */
  canResume = true;
  getServerTime = (): Date => new Date();

  private readonly events: RealtimeEvent[] = [];
  private readonly peers = new Set<Peer>();

  /** Appends an event to the log and sends it to the connected apps. */
  publishEvent(scriptedEvent: ScriptedEvent): void {
    const event = { ...scriptedEvent, id: this.events.length + 1 };
    this.events.push(event);
    this.broadcastFrame(event);
  }

  broadcastFrame(frame: ServerFrame): void {
    for (const peer of this.peers) peer.send(JSON.stringify(frame));
  }

  closeSockets(closeCode = GOING_AWAY_CLOSE_CODE): void {
    for (const peer of this.peers) peer.close(closeCode);
    this.peers.clear();
  }

  removePeer(peer: Peer): void {
    this.peers.delete(peer);
  }

  receiveData(peer: Peer, data: string): void {
    const frame = JSON.parse(data) as ClientFrame;
    this.receivedFrames.push(frame);
    if (!this.isResponsive) return;
    for (const response of this.buildResponses(frame)) peer.send(JSON.stringify(response));
    this.peers.add(peer);
  }

  private buildResponses(frame: ClientFrame): ServerFrame[] {
    const checkpoint = {
      lastEventId: this.events.length,
      serverTime: this.getServerTime().toISOString(),
    };
    if (frame.type === 'ping') return [{ type: 'pong', ...checkpoint }];
    const afterId = this.canResume ? (frame.lastEventId ?? null) : null;
    const missedEvents = afterId === null ? [] : this.events.slice(afterId);
    return [...missedEvents, { type: 'ready', isResumed: afterId !== null, ...checkpoint }];
  }
}
