import type { Schemas } from '@/services/api/types';

export type ClientFrame = Schemas['ClientFrame'];
export type ServerFrame = Schemas['ServerFrame'];

/** A frame of the event log. Only these have an `id` and are replayed on resume. */
export type RealtimeEvent = Extract<ServerFrame, { id: number }>;
