import {
  gradeAnswer,
  matchTypedAnswer,
  type ReviewResult,
  type TypedAnswerMatch,
} from '@riffle/domain';

import type { LocalCard } from '@/services/database/cards';
import type { LocalDatabase } from '@/services/database/local-database';

import type { CardResponse } from './feed-page';

async function matchText(
  database: LocalDatabase,
  card: LocalCard,
  text: string,
): Promise<TypedAnswerMatch> {
  const match = matchTypedAnswer(text, card.answer);
  // The deck's other answers can only reject a near match, so they are read only then.
  if (match !== 'close') return match;
  const rows = await database.read((connection) =>
    connection.getAllAsync<{ answer: string }>(
      'SELECT answer FROM cards WHERE deck_id = ? AND length(answer) BETWEEN ? AND ?',
      [card.deckId, text.length / 2, text.length * 2],
    ),
  );
  const deckAnswers = rows.map((row) => row.answer);
  return matchTypedAnswer(text, card.answer, deckAnswers);
}

export async function gradeResponse(
  database: LocalDatabase,
  card: LocalCard,
  response: CardResponse,
  msToAnswer: number,
): Promise<{ result: ReviewResult; isMisspelled: boolean }> {
  switch (response.kind) {
    case 'grade':
      return { result: response.result, isMisspelled: false };
    case 'unknown':
      return { result: 'again', isMisspelled: false };
    case 'option': {
      const isCorrect = response.optionIndex === card.correctIndex;
      return { result: gradeAnswer(isCorrect, msToAnswer), isMisspelled: false };
    }
    case 'text': {
      const match = await matchText(database, card, response.text);
      return {
        result: gradeAnswer(match !== 'wrong', msToAnswer),
        isMisspelled: match === 'close',
      };
    }
  }
}
