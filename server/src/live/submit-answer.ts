import { gradeAnswer, matchTypedAnswer } from '@riffle/domain';
import { and, eq, isNull } from 'drizzle-orm';

import { requireLiveSession } from '../access/live';
import { cards } from '../cards/tables';
import type { Database, Queryable } from '../database/client';
import { ApiError } from '../http/api-error';
import { getDeadline } from './present-session';
import { getCurrentQuestion } from './queries';
import { recordLiveReview } from './record-live-review';
import {
  liveAnswers,
  liveParticipants,
  liveSessions,
  type LiveQuestionRow,
  type LiveSessionRow,
} from './tables';
import { revealIfAllAnswered, saveSession } from './transitions';

interface Submission {
  liveSessionId: string;
  userId: string;
  questionIndex: number;
  /** The text of the chosen option, or the typed answer. */
  text: string;
  now: Date;
}

function requireOpenQuestion(session: LiveSessionRow, { questionIndex, now }: Submission): void {
  const isCurrent = session.state === 'question' && session.currentIndex === questionIndex;
  if (!isCurrent || now >= getDeadline(session)) {
    throw new ApiError('live_question_closed', `Question ${questionIndex} is not open`);
  }
}

async function isAnswerCorrect(
  database: Queryable,
  question: LiveQuestionRow,
  text: string,
): Promise<boolean> {
  if (question.options.length > 0) {
    if (!question.options.includes(text)) {
      throw new ApiError('invalid_input', 'text must equal one of the options');
    }
    return question.options.indexOf(text) === question.correctIndex;
  }
  const match = matchTypedAnswer(text, question.answer);
  if (match !== 'close') return match === 'exact';
  // A near miss that is another card's answer is wrong.
  const deckCards = await database
    .select({ answer: cards.answer })
    .from(cards)
    .innerJoin(liveSessions, eq(liveSessions.deckId, cards.deckId))
    .where(eq(liveSessions.id, question.liveSessionId));
  const deckAnswers = deckCards.map((card) => card.answer);
  return matchTypedAnswer(text, question.answer, deckAnswers) !== 'wrong';
}

async function markParticipantSeen(
  database: Queryable,
  { liveSessionId, userId, now }: Submission,
): Promise<void> {
  const { rowCount } = await database
    .update(liveParticipants)
    .set({ lastSeenAt: now })
    .where(
      and(
        eq(liveParticipants.liveSessionId, liveSessionId),
        eq(liveParticipants.userId, userId),
        isNull(liveParticipants.leftAt),
      ),
    );
  if (!rowCount) throw new ApiError('live_not_joined', `The caller is not in ${liveSessionId}`);
}

/** Grades an answer and stores it, with its review, in one transaction. */
export async function submitAnswer(database: Database, submission: Submission): Promise<void> {
  const { liveSessionId, userId, questionIndex, text, now } = submission;
  const session = await requireLiveSession(database, userId, liveSessionId, { isLocking: false });
  requireOpenQuestion(session, submission);
  await markParticipantSeen(database, submission);
  const question = await getCurrentQuestion(database, session);
  const msToAnswer = Math.max(0, now.getTime() - session.questionStartedAt.getTime());
  const result = gradeAnswer(await isAnswerCorrect(database, question, text), msToAnswer);

  await database.transaction(async (transaction) => {
    // The review comes before the session's lock, so that the members' reviews run in parallel.
    await recordLiveReview(transaction, userId, {
      cardId: question.cardId,
      result,
      msToAnswer,
      now,
    });
    const { rowCount } = await transaction
      .insert(liveAnswers)
      .values({ liveSessionId, questionIndex, userId, text, result, msToAnswer })
      .onConflictDoNothing();
    if (!rowCount) {
      throw new ApiError('live_already_answered', `Question ${questionIndex} is already answered`);
    }

    const lockedSession = await requireLiveSession(transaction, userId, liveSessionId, {
      isLocking: true,
    });
    requireOpenQuestion(lockedSession, submission);
    const nextSession = await saveSession(transaction, lockedSession, [{ type: 'answer', userId }]);
    await revealIfAllAnswered(transaction, nextSession);
  });
}
