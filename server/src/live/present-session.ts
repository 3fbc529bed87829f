import { isCorrectResult, LIVE_QUESTION_SECONDS } from '@riffle/domain';
import { addSeconds } from 'date-fns';
import { and, eq, lt } from 'drizzle-orm';

import type { Queryable } from '../database/client';
import { loadPeople } from '../people/people-by-id';
import {
  getCurrentQuestion,
  getSummary,
  listAnswers,
  listParticipants,
  type LiveParticipantRow,
} from './queries';
import type { LiveQuestion, LiveReveal, LiveScore, LiveSession, MissedCard } from './schemas';
import { calculateScores, compareAnswers } from './scores';
import {
  liveQuestions,
  type LiveAnswerRow,
  type LiveQuestionRow,
  type LiveSessionRow,
} from './tables';

interface SessionRecords {
  session: LiveSessionRow;
  question: LiveQuestionRow;
  participants: LiveParticipantRow[];
  answers: LiveAnswerRow[];
}

export function getDeadline(session: Pick<LiveSessionRow, 'questionStartedAt'>): Date {
  return addSeconds(session.questionStartedAt, LIVE_QUESTION_SECONDS);
}

export async function loadSessionRecords(
  database: Queryable,
  session: LiveSessionRow,
): Promise<SessionRecords> {
  return {
    session,
    question: await getCurrentQuestion(database, session),
    participants: await listParticipants(database, session.id),
    answers: await listAnswers(database, session.id),
  };
}

export function presentQuestion(session: LiveSessionRow, question: LiveQuestionRow): LiveQuestion {
  return {
    index: question.questionIndex,
    prompt: question.prompt,
    options: question.options,
    deadlineAt: getDeadline(session).toISOString(),
  };
}

function selectCurrentAnswers({ session, answers }: SessionRecords): LiveAnswerRow[] {
  return answers.filter((answer) => answer.questionIndex === session.currentIndex);
}

export function presentReveal(records: SessionRecords): LiveReveal {
  const { session, question, participants } = records;
  const answers = selectCurrentAnswers(records).sort(compareAnswers);
  const answeredUserIds = new Set(answers.map((answer) => answer.userId));
  return {
    correctIndex: question.correctIndex,
    answer: question.answer,
    explanation: question.explanation,
    answers: answers.map(({ userId, text, result, msToAnswer }) => ({
      userId,
      text,
      result,
      msToAnswer,
    })),
    unansweredUserIds: participants
      .filter(({ leftAt }) => leftAt === null || leftAt > session.questionStartedAt)
      .map(({ userId }) => userId)
      .filter((userId) => !answeredUserIds.has(userId)),
  };
}

export function presentScores({ session, participants, answers }: SessionRecords): LiveScore[] {
  return calculateScores(
    participants.map((participant) => participant.userId),
    answers.filter((answer) => answer.questionIndex < session.revealedCount),
  );
}

/** Returns the state that `viewerId` may see; it holds no solution before the reveal. */
export async function presentSession(
  database: Queryable,
  session: LiveSessionRow,
  { viewerId, now }: { viewerId: string; now: Date },
): Promise<LiveSession> {
  const records = await loadSessionRecords(database, session);
  const findPerson = await loadPeople(
    database,
    records.participants.map((participant) => participant.userId),
  );
  const currentAnswers = selectCurrentAnswers(records);
  const hasQuestion = session.state === 'question' || session.state === 'reveal';
  return {
    ...(await getSummary(database, session.id)),
    version: session.version,
    serverTime: now.toISOString(),
    participants: records.participants.flatMap(({ userId, leftAt }) => {
      const person = findPerson(userId);
      return person ? [{ person, isPresent: leftAt === null }] : [];
    }),
    question: hasQuestion ? presentQuestion(session, records.question) : null,
    answeredUserIds: currentAnswers.map((answer) => answer.userId),
    ownAnswerText: currentAnswers.find((answer) => answer.userId === viewerId)?.text ?? null,
    reveal: session.state === 'reveal' ? presentReveal(records) : null,
    scores: presentScores(records),
  };
}

/** Lists the revealed questions that the user answered wrongly or not at all. */
export async function listMissedCards(
  database: Queryable,
  session: LiveSessionRow,
  userId: string,
): Promise<MissedCard[]> {
  const questions = await database
    .select()
    .from(liveQuestions)
    .where(
      and(
        eq(liveQuestions.liveSessionId, session.id),
        lt(liveQuestions.questionIndex, session.revealedCount),
      ),
    )
    .orderBy(liveQuestions.questionIndex);
  const answers = await listAnswers(database, session.id);
  return questions.flatMap(({ questionIndex, cardId, prompt, answer, explanation }) => {
    const ownAnswer = answers.find(
      (other) => other.userId === userId && other.questionIndex === questionIndex,
    );
    if (ownAnswer && isCorrectResult(ownAnswer.result)) return [];
    return [{ cardId, prompt, answer, explanation, ownAnswerText: ownAnswer?.text ?? null }];
  });
}
