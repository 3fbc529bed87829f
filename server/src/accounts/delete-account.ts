import { eq } from 'drizzle-orm';

import { scheduleTokenRevocation } from '../auth/oauth/identities';
import { deleteBlockedConversations, deleteOrphanedConversations } from '../chat/conversations';
import type { ServerContext } from '../context';
import { leaveAllGroups } from '../groups/membership';
import { scheduleMediaCleanup } from '../media/cleanup';
import { disconnectUser } from '../realtime/publish';
import { redactUserEvents } from '../realtime/redact-events';
import { getUser } from '../users/queries';
import { users } from '../users/tables';

/**
 * Foreign keys remove the user's rows and clear the sender of their messages. Jobs remove their
 * files and revoke the provider's token once the transaction has committed.
 */
export async function deleteAccount(
  context: Pick<ServerContext, 'database' | 'jobs'>,
  userId: string,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await scheduleTokenRevocation(context, transaction, await getUser(transaction, userId));
    await leaveAllGroups(transaction, userId);
    await deleteBlockedConversations(transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));

    await deleteOrphanedConversations(transaction);
    await redactUserEvents(transaction, userId);
    await scheduleMediaCleanup(context, transaction, userId);
    await disconnectUser(transaction, userId);
  });
}
