import type { RequestBody } from '@/services/api/types';

import type { LocalDatabase } from './local-database';
import type { SqliteConnection } from './sqlite-connection';

export type OutgoingMessage = RequestBody<'/messages', 'post'>;

export interface UnsentMessage {
  message: OutgoingMessage;
  /** Epoch milliseconds. */
  createdAt: number;
}

/** Returns a conversation's unsent messages, newest first. */
export async function readUnsentMessages(
  connection: SqliteConnection,
  conversationId: string,
): Promise<UnsentMessage[]> {
  const rows = await connection.getAllAsync<{ body: string; createdAt: number }>(
    `SELECT body, created_at AS createdAt FROM unsent_messages
     WHERE conversation_id = ? ORDER BY rowid DESC`,
    [conversationId],
  );
  return rows.map(({ body, createdAt }) => ({
    message: JSON.parse(body) as OutgoingMessage,
    createdAt,
  }));
}

/** Saving a message again, as a retry does, changes nothing. */
export function saveUnsentMessage(
  database: LocalDatabase,
  { message, createdAt }: UnsentMessage,
): Promise<void> {
  return database.write(async (connection, markChanged) => {
    await connection.runAsync(
      'INSERT OR IGNORE INTO unsent_messages (id, conversation_id, body, created_at) VALUES (?, ?, ?, ?)',
      [message.id, message.conversationId, JSON.stringify(message), createdAt],
    );
    markChanged('unsentMessages');
  });
}

export function deleteUnsentMessage(database: LocalDatabase, messageId: string): Promise<void> {
  return database.write(async (connection, markChanged) => {
    await connection.runAsync('DELETE FROM unsent_messages WHERE id = ?', [messageId]);
    markChanged('unsentMessages');
  });
}
