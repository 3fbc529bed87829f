import { and, eq, isNull, type SQL } from 'drizzle-orm';

import type { Transaction } from '../database/client';
import { ApiError } from '../http/api-error';
import { loadPeople } from '../people/people-by-id';
import { listParticipants } from './queries';
import { liveParticipants, type LiveSessionRow } from './tables';
import { endSession, revealIfAllAnswered, saveSession } from './transitions';

// Every function here requires that the transaction holds the lock on the session's row.

/** Adds the user, or marks them as present again. An ended session is left unchanged. */
export async function joinSession(
  transaction: Transaction,
  session: LiveSessionRow,
  { userId, now }: { userId: string; now: Date },
): Promise<LiveSessionRow> {
  if (session.state === 'ended') return session;
  const person = (await loadPeople(transaction, [userId]))(userId);
  if (!person) throw new ApiError('unauthenticated', `User ${userId} was deleted`);
  await transaction
    .insert(liveParticipants)
    .values({ liveSessionId: session.id, userId, joinedAt: now, lastSeenAt: now })
    .onConflictDoUpdate({
      target: [liveParticipants.liveSessionId, liveParticipants.userId],
      set: { lastSeenAt: now, leftAt: null },
    });
  const hostId = session.hostId ?? userId;
  return saveSession(transaction, { ...session, hostId }, [
    { type: 'join', participant: { person, isPresent: true }, hostId },
  ]);
}

/**
 * Marks the participants that match `condition` as absent. The longest-joined of the others
 * replaces an absent host. With nobody left, an open question is revealed and the session ends.
 */
export async function removeParticipants(
  transaction: Transaction,
  session: LiveSessionRow,
  { condition, now }: { condition: SQL; now: Date },
): Promise<void> {
  if (session.state === 'ended') return;
  const { rowCount: removedCount } = await transaction
    .update(liveParticipants)
    .set({ leftAt: now })
    .where(
      and(
        eq(liveParticipants.liveSessionId, session.id),
        isNull(liveParticipants.leftAt),
        condition,
      ),
    );
  if (removedCount === 0 && session.hostId !== null) return;

  const presentUserIds = (await listParticipants(transaction, session.id))
    .filter((participant) => participant.leftAt === null)
    .map((participant) => participant.userId);
  const hostId = presentUserIds.find((id) => id === session.hostId) ?? presentUserIds[0] ?? null;
  let nextSession = await saveSession(transaction, { ...session, hostId }, [
    { type: 'leave', presentUserIds, hostId },
  ]);
  if (session.state === 'question')
    nextSession = await revealIfAllAnswered(transaction, nextSession);
  if (hostId === null) await endSession(transaction, nextSession);
}
