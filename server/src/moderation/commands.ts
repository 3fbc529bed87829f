import { randomBytes } from 'node:crypto';

import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import { deleteAccount } from '../accounts/delete-account';
import { messages } from '../chat/tables';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/client';
import { deleteDeck } from '../decks/queries';
import { scheduleMediaCleanup } from '../media/cleanup';
import { publishEvents } from '../realtime/publish';
import { redactResourceEvents } from '../realtime/redact-events';
import { users } from '../users/tables';
import { reports, type ReportRow } from './tables';

type CommandContext = Pick<ServerContext, 'database' | 'jobs'>;
type ReportAction = (context: CommandContext, report: ReportRow) => Promise<void>;

const USAGE = `Usage: npm run moderate -- <command>
  list                         Print the open reports, oldest first, as one JSON object a line
  dismiss <report id>          Close the report
  remove-content <report id>   Remove the message, the deck, or the user's name and picture
  remove-account <report id>   Delete the author's account`;

const REMOVED_MESSAGE_TEXT = 'This message was removed by a moderator.';

/** The row stays, because a conversation's sequence numbers have no gaps. */
async function removeMessage(transaction: Transaction, messageId: string): Promise<void> {
  const [message] = await transaction
    .update(messages)
    .set({ kind: 'text', text: REMOVED_MESSAGE_TEXT, deckId: null, liveSessionId: null })
    .where(eq(messages.id, messageId))
    .returning();
  if (!message) return;

  const audienceId = message.conversationId;
  await redactResourceEvents(transaction, { audienceId, resourceId: messageId });
  await publishEvents(transaction, [
    { audienceId, payload: { type: 'refresh', topics: ['conversations'] } },
  ]);
}

async function resetProfile(transaction: Transaction, userId: string): Promise<void> {
  // A predictable handle could be taken in advance, which would make the reset fail.
  const handle = `user_${randomBytes(6).toString('hex')}`;
  await transaction
    .update(users)
    .set({ handle, displayName: handle, avatarKey: null })
    .where(eq(users.id, userId));
}

const CONTENT_REMOVERS = { message: removeMessage, deck: deleteDeck, user: resetProfile };

const REPORT_ACTIONS: Record<string, ReportAction> = {
  async dismiss({ database }, { id }) {
    await database.delete(reports).where(eq(reports.id, id));
  },
  'remove-content': (context, { authorId, targetKind, targetId }) =>
    context.database.transaction(async (transaction) => {
      await CONTENT_REMOVERS[targetKind](transaction, targetId);
      await scheduleMediaCleanup(context, transaction, authorId);
      await transaction
        .delete(reports)
        .where(and(eq(reports.targetKind, targetKind), eq(reports.targetId, targetId)));
    }),
  'remove-account': (context, { authorId }) => deleteAccount(context, authorId),
};

/** JSON escapes line breaks and escape characters in users' text, which a terminal would obey. */
async function listReports({ database }: CommandContext): Promise<string> {
  const rows = await database
    .select({ report: reports, authorHandle: users.handle })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.authorId))
    .orderBy(reports.createdAt);
  const lines = rows.map(({ report, authorHandle }) => JSON.stringify({ ...report, authorHandle }));
  return lines.join('\n') || 'No open reports';
}

/** Runs an operator's command and returns its output. Throws on a wrong command or report id. */
export async function runModerationCommand(
  context: CommandContext,
  [command = '', reportId = '']: string[],
): Promise<string> {
  if (command === 'list') return listReports(context);

  const runAction = REPORT_ACTIONS[command];
  if (!runAction || !z.uuid().safeParse(reportId).success) throw new Error(USAGE);
  const [report] = await context.database.select().from(reports).where(eq(reports.id, reportId));
  if (!report) throw new Error(`Report ${reportId} does not exist or is closed`);

  await runAction(context, report);
  return `${command}: done for ${report.targetKind} ${report.targetId}`;
}
