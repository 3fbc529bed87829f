import type { CorpusText } from '../../bench/generation/read-corpus';
import { rateSpokenFacts } from '../../src/generation/speech/rate-spoken-facts';
import { analyzeTalk } from '../../src/generation/speech/talk';
import { parseDocument } from '../../src/generation/structure/parse-document';
import { getCardKey, labelExample, type Verdicts } from './card-examples';
import type { Example } from './fit-logistic-regression';

/** Labels each question that the generator can write for a talk and that has a verdict. */
export function listSpeechExamples(
  { origin, text, kind }: CorpusText,
  verdicts: Verdicts,
): Example[] {
  const document = parseDocument(text, kind);
  if (!document.isSpeech) return [];
  return rateSpokenFacts(analyzeTalk(document))
    .flatMap(({ questions }) => questions)
    .flatMap((question) => {
      const verdict = verdicts.get(getCardKey(question));
      return verdict ? labelExample(question.features, verdict, origin) : [];
    });
}
