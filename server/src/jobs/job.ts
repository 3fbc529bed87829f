import type { ServerContext } from '../context';

export interface JobDefinition {
  name: string;
  /** A job that runs longer is retried, possibly while it still runs: keep handlers idempotent. */
  expireInSeconds: number;
  retryLimit: number;
}

/** A job definition that carries the type of its payload. */
export interface Job<Payload extends object> extends JobDefinition {
  readonly payloadType?: Payload;
}

export interface JobAttempt {
  isLastAttempt: boolean;
}

export interface JobHandler<Payload extends object = object> {
  job: Job<Payload>;
  /** Jobs that one worker process runs at once. Defaults to 1. */
  concurrency?: number;
  /** Also enqueues the job on this cron schedule, in UTC. */
  cron?: string;
  handleJob(context: ServerContext, payload: Payload, attempt: JobAttempt): Promise<void>;
}
