import type { AuthenticatedSession } from '../auth/sessions';
import type { AddressedEvent, LoggedEvent } from './event-log';

/** An app has one socket; the allowance covers dead ones that have not timed out yet. */
const MAX_SOCKETS_PER_SESSION = 8;

export interface EncodedEvent {
  id: number;
  frame: Buffer;
}

export interface Subscriber extends AuthenticatedSession {
  receiveEvent: (event: EncodedEvent) => void;
  disconnect: (reason: string) => void;
}

export function encodeEvent({ id, payload }: LoggedEvent): EncodedEvent {
  return { id, frame: Buffer.from(JSON.stringify({ id, ...payload })) };
}

/** The authenticated sockets of one instance, and its position in the event log. */
export class SubscriberRegistry {
  private readonly subscribersBySessionId = new Map<string, Subscriber[]>();

  /** @param lastEventId Every event up to this id has been passed to the subscribers. */
  constructor(public lastEventId: number) {}

  add(subscriber: Subscriber): void {
    const subscribers = [...this.getSubscribers(subscriber.sessionId), subscriber];
    this.subscribersBySessionId.set(subscriber.sessionId, subscribers);
    for (const oldSubscriber of subscribers.slice(0, -MAX_SOCKETS_PER_SESSION)) {
      oldSubscriber.disconnect(`The token has more than ${MAX_SOCKETS_PER_SESSION} sockets`);
    }
  }

  remove(subscriber: Subscriber): void {
    const { sessionId } = subscriber;
    const subscribers = this.getSubscribers(sessionId).filter((other) => other !== subscriber);
    if (subscribers.length === 0) this.subscribersBySessionId.delete(sessionId);
    else this.subscribersBySessionId.set(sessionId, subscribers);
  }

  deliver(events: AddressedEvent[]): void {
    for (const event of events) {
      const encodedEvent = encodeEvent(event);
      for (const sessionId of event.sessionIds) {
        for (const subscriber of this.getSubscribers(sessionId)) {
          subscriber.receiveEvent(encodedEvent);
        }
      }
      this.lastEventId = event.id;
    }
  }

  disconnect(userOrSessionId: string): void {
    for (const subscriber of [...this.subscribersBySessionId.values()].flat()) {
      if (subscriber.userId === userOrSessionId || subscriber.sessionId === userOrSessionId) {
        subscriber.disconnect('Access changed; authenticate again');
      }
    }
  }

  private getSubscribers(sessionId: string): Subscriber[] {
    return this.subscribersBySessionId.get(sessionId) ?? [];
  }
}
