import { gradeAnswer, matchTypedAnswer } from '@riffle/domain';
import { eq, sql } from 'drizzle-orm';

import { requireLiveSession } from '../access/live';
import { cards } from '../cards/tables';
import type { Database, Queryable, Transaction } from '../database/client';
import { defineNamedQuery } from '../database/named-query';
import { ApiError } from '../http/api-error';
import { getDeadline } from './present-session';
import { getCurrentQuestion } from './queries';
import { recordLiveReview } from './record-live-review';
import {
  liveSessions,
  type LiveAnswerRow,
  type LiveQuestionRow,
  type LiveSessionRow,
} from './tables';
import { revealIfAllAnswered } from './transitions';

interface Submission {
  liveSessionId: string;
  userId: string;
  questionIndex: number;
  /** The text of the chosen option, or the typed answer. */
  text: string;
  now: Date;
}

/** Returns no row unless the user is present. An answer also counts as a heartbeat. */
const insertAnswer = defineNamedQuery<LiveAnswerRow & { now: Date }, { isFirstAnswer: boolean }>(
  'insert_live_answer',
  sql`WITH participant AS (
      UPDATE live_participants SET last_seen_at = ${sql.placeholder('now')}
      WHERE live_session_id = ${sql.placeholder('liveSessionId')}
        AND user_id = ${sql.placeholder('userId')} AND left_at IS NULL
      RETURNING live_session_id, user_id
    ), answer AS (
      INSERT INTO live_answers (live_session_id, user_id, question_index, text, result, ms_to_answer)
      SELECT live_session_id, user_id, ${sql.placeholder('questionIndex')},
        ${sql.placeholder('text')}, ${sql.placeholder('result')}, ${sql.placeholder('msToAnswer')}
      FROM participant
      ON CONFLICT DO NOTHING RETURNING user_id
    )
    SELECT EXISTS (SELECT FROM answer) AS "isFirstAnswer" FROM participant`,
);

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

async function storeAnswer(
  transaction: Transaction,
  answer: Submission & LiveAnswerRow,
): Promise<void> {
  const { liveSessionId, userId, questionIndex } = answer;
  const session = await requireLiveSession(transaction, userId, liveSessionId, { isLocking: true });
  requireOpenQuestion(session, answer);
  const [participant] = await insertAnswer(transaction, answer);
  if (!participant) throw new ApiError('live_not_joined', `The caller is not in ${liveSessionId}`);
  if (!participant.isFirstAnswer) {
    throw new ApiError('live_already_answered', `Question ${questionIndex} is already answered`);
  }
  await revealIfAllAnswered(transaction, session);
}

/** Grades an answer and stores it, with its review, in one transaction. */
export async function submitAnswer(database: Database, submission: Submission): Promise<void> {
  const { liveSessionId, userId, text, now } = submission;
  const session = await requireLiveSession(database, userId, liveSessionId, { isLocking: false });
  requireOpenQuestion(session, submission);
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
    await storeAnswer(transaction, { ...submission, result, msToAnswer });
  });
}
