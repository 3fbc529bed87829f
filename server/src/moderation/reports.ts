import type { ReportTargetKind } from '@riffle/domain';
import { eq } from 'drizzle-orm';

import { requireConversationMember } from '../access/chat';
import { requireVisibleDeck } from '../access/decks';
import { messages } from '../chat/tables';
import type { Database } from '../database/client';
import { ApiError } from '../http/api-error';
import { getUser } from '../users/queries';
import { reports, type ReportRow } from './tables';

type NewReport = Omit<ReportRow, 'id' | 'authorId' | 'snapshot'>;

/** Throws unless the reporter may see the target. */
type ReadTarget = (
  database: Database,
  reporterId: string,
  targetId: string,
) => Promise<Pick<ReportRow, 'authorId' | 'snapshot'>>;

const TARGET_READERS: Record<ReportTargetKind, ReadTarget> = {
  // A block does not prevent a report.
  async user(database, _reporterId, userId) {
    const { handle, displayName } = await getUser(database, userId);
    return { authorId: userId, snapshot: `${displayName} (@${handle})` };
  },
  async deck(database, reporterId, deckId) {
    const { ownerId, title } = await requireVisibleDeck(database, reporterId, deckId);
    return { authorId: ownerId, snapshot: title };
  },
  async message(database, reporterId, messageId) {
    const [message] = await database.select().from(messages).where(eq(messages.id, messageId));
    if (!message?.senderId) throw new ApiError('not_found', `Message ${messageId} has no sender`);
    await requireConversationMember(database, reporterId, message.conversationId);
    return { authorId: message.senderId, snapshot: message.text ?? `(${message.kind})` };
  },
};

/** A second report of the same target by the same user replaces the reason and details. */
export async function createReport(database: Database, report: NewReport): Promise<void> {
  const { reporterId, targetKind, targetId, reason, details } = report;
  const target = await TARGET_READERS[targetKind](database, reporterId, targetId);
  if (target.authorId === reporterId) {
    throw new ApiError('invalid_input', 'targetId belongs to the caller');
  }
  await database
    .insert(reports)
    .values({ ...report, ...target })
    .onConflictDoUpdate({
      target: [reports.reporterId, reports.targetKind, reports.targetId],
      set: { reason, details },
    });
}
