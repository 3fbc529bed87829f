import { createTaskQueue } from '@/lib/task-queue';

import { applyMigrations } from './migrations';
import { runTransaction, type SqliteConnection } from './sqlite-connection';

export const CHANGE_TOPICS = [
  // A deck was added, removed, renamed or paused.
  'decks',
  // A card was added, edited or deleted.
  'cards',
  // A sync changed a schedule or suspension. The acknowledgement of a local review does not.
  'remoteSchedules',
  // A review was recorded, replaced or undone on this phone.
  'reviews',
  // Daily totals or achievements changed.
  'totals',
  // A log entered or left the outbox, its upload started, or a sync stored a page.
  'outbox',
  // Photos or a recording entered or left the upload queue, or their status changed.
  'pendingImports',
  // A chat message was saved for sending, or was sent or discarded.
  'unsentMessages',
] as const;
export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

type ChangeListener = (changedTopics: readonly ChangeTopic[]) => void;

type MarkChanged = (...topics: ChangeTopic[]) => void;

/**
 * One account's SQLite database. Tasks run one at a time, so a read never sees half of a
 * transaction. A task must not wait for another task of the same database.
 */
export interface LocalDatabase {
  read<Result>(task: (connection: SqliteConnection) => Promise<Result>): Promise<Result>;
  /** Runs `task` in a transaction, then notifies the subscribers of the topics that it marked. */
  write<Result>(
    task: (connection: SqliteConnection, markChanged: MarkChanged) => Promise<Result>,
  ): Promise<Result>;
  /** Returns the function that unsubscribes. */
  subscribe(topics: readonly ChangeTopic[], listener: ChangeListener): () => void;
  /** Closes the connection after the tasks that are already queued. */
  close(): Promise<void>;
}

interface Subscription {
  topics: readonly ChangeTopic[];
  listener: ChangeListener;
}

// With synchronous = FULL a committed review also survives a power loss.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
`;

export async function openLocalDatabase(connection: SqliteConnection): Promise<LocalDatabase> {
  await connection.execAsync(CONNECTION_PRAGMAS);
  await applyMigrations(connection);

  const subscriptions = new Set<Subscription>();
  const enqueueTask = createTaskQueue();

  function notifySubscribers(changedTopics: readonly ChangeTopic[]): void {
    for (const { topics, listener } of [...subscriptions]) {
      if (topics.some((topic) => changedTopics.includes(topic))) listener(changedTopics);
    }
  }

  return {
    read: (task) => enqueueTask(() => task(connection)),
    async write(task) {
      const changedTopics: ChangeTopic[] = [];
      const markChanged: MarkChanged = (...topics) => void changedTopics.push(...topics);
      const result = await enqueueTask(() =>
        runTransaction(connection, () => task(connection, markChanged)),
      );
      notifySubscribers(changedTopics);
      return result;
    },
    subscribe(topics, listener) {
      const subscription = { topics, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    close: () => enqueueTask(() => connection.closeAsync()),
  };
}
