import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import { cards } from '../cards/tables';
import { appendMessage } from '../chat/messages';
import { conversations } from '../chat/tables';
import type { Transaction } from '../database/client';
import { ApiError } from '../http/api-error';
import { buildQuestions } from './build-questions';
import { joinSession } from './participants';
import { liveQuestions, liveSessions, type LiveSessionRow } from './tables';
import { buildAdvanceEvent, saveSession } from './transitions';

/** Bounds the cards read from a large deck; it exceeds the maximum number of questions. */
const CARD_SAMPLE_SIZE = 100;

interface NewLiveSession {
  groupId: string;
  deckId: string;
  hostId: string;
  cardCount: number;
}

async function postChatNote(
  transaction: Transaction,
  session: LiveSessionRow,
  { senderId, sentAt }: { senderId: string; sentAt: Date },
): Promise<void> {
  const [conversation] = await transaction
    .select({ id: conversations.id })
    .from(conversations)
    .where(eq(conversations.groupId, session.groupId));
  if (!conversation) throw new ApiError('not_found', `Group ${session.groupId} was deleted`);
  await appendMessage(transaction, {
    id: randomUUID(),
    conversationId: conversation.id,
    senderId,
    kind: 'liveSession',
    liveSessionId: session.id,
    sentAt,
  });
}

/** Opens a lobby with up to `cardCount` random cards of the deck, and tells the group. */
export async function createLiveSession(
  transaction: Transaction,
  { groupId, deckId, hostId, cardCount }: NewLiveSession,
  now: Date,
): Promise<LiveSessionRow> {
  const sampledCards = await transaction
    .select()
    .from(cards)
    .where(eq(cards.deckId, deckId))
    .orderBy(sql`random()`)
    .limit(CARD_SAMPLE_SIZE);
  const questions = buildQuestions(sampledCards, cardCount, Math.random);
  const questionCount = questions.length;
  if (questionCount === 0) throw new ApiError('live_deck_empty', `Deck ${deckId} has no cards`);

  const [session] = await transaction
    .insert(liveSessions)
    .values({ groupId, deckId, hostId, questionCount, questionStartedAt: now, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (!session) throw new ApiError('live_already_running', `Group ${groupId} has a live session`);

  await transaction
    .insert(liveQuestions)
    .values(questions.map((question) => ({ ...question, liveSessionId: session.id })));
  await postChatNote(transaction, session, { senderId: hostId, sentAt: now });
  const announcedSession = await saveSession(transaction, session, [
    await buildAdvanceEvent(transaction, session),
  ]);
  return joinSession(transaction, announcedSession, { userId: hostId, now });
}
