import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import type { CorpusText } from '../../bench/generation/read-corpus';
import { getConceptKey } from '../../src/generation/concept-key';
import { analyzeSentences } from '../../src/generation/grammar/analyze-sentences';
import { renderTokens } from '../../src/generation/grammar/tokens';
import type { Clause, Token } from '../../src/generation/grammar/types';
import { measureDocument } from '../../src/generation/network/document-statistics';
import { encodeClause } from '../../src/generation/network/input-features';
import type { Span } from '../../src/generation/network/spans';
import {
  type EncodedClause,
  EXPLANATION_FORMS,
  type ExplanationForm,
} from '../../src/generation/network/types';
import { parseDocument } from '../../src/generation/structure/parse-document';

/** What is known about a span. A null is not known, and counts for nothing in the fit. */
export interface SpanLabel {
  isIntroduced: boolean;
  isInGlossary: boolean | null;
  isExplained: boolean | null;
  form: ExplanationForm | null;
  explanation: Span | null;
}

export interface TermExample extends EncodedClause {
  labels: SpanLabel[];
}

const explanationsSchema = z.record(
  z.string(),
  z.array(z.object({ term: z.string(), form: z.enum(EXPLANATION_FORMS), words: z.string() })),
);

/** The terms that each labelled clause explains, by the text of the clause. */
export type Explanations = Partial<z.infer<typeof explanationsSchema>>;

export async function readExplanations(corpusDirectory: string): Promise<Explanations> {
  const json = await readFile(path.join(corpusDirectory, 'explanations.json'), 'utf8');
  return explanationsSchema.parse(JSON.parse(json));
}

function getTermKey(term: string): string {
  return getConceptKey(term.replace(/ \(.*?\)/g, ''));
}

function locateWords(words: string, tokens: Token[]): Span | null {
  const start = tokens.findIndex(
    ({ tag }, index) =>
      tag !== 'PUNCTUATION' && renderTokens(tokens.slice(index)).startsWith(words),
  );
  const lastIndex = tokens.findIndex(
    (_, index) => renderTokens(tokens.slice(start, index + 1)) === words,
  );
  return words === '' || start < 0 || lastIndex < 0 ? null : { start, end: lastIndex + 1 };
}

function labelSpans(
  { tokens, sentence }: Clause,
  spans: Span[],
  glossaryKeys: string[],
  explanations: Explanations,
): SpanLabel[] {
  const boldKeys = sentence.boldTerms.map(getTermKey);
  const explainedTerms = explanations[renderTokens(tokens)];
  const keys = spans.map(({ start, end }) => getConceptKey(renderTokens(tokens.slice(start, end))));
  return keys.map((key, index) => {
    const isFirst = keys.indexOf(key) === index;
    const isIntroduced = isFirst && boldKeys.includes(key);
    const explained = isFirst
      ? explainedTerms?.find(({ term }) => getTermKey(term) === key)
      : undefined;
    return {
      isIntroduced,
      isInGlossary: glossaryKeys.length > 0 ? glossaryKeys.includes(key) : null,
      isExplained: explainedTerms ? explained !== undefined : null,
      form: explained?.form ?? (explainedTerms && isIntroduced ? 'none' : null),
      explanation: explained ? locateWords(explained.words, tokens) : null,
    };
  });
}

/** Labels the spans of a section in which the author has set each new term in bold type. */
export function listTermExamples(
  { text, kind, keyTerms }: CorpusText,
  explanations: Explanations,
  getIndex: (feature: string) => number,
): TermExample[] {
  const document = parseDocument(text, kind);
  // Bold type corrects the tags, which would give the label away.
  const boldTermsBySentence = new Map(
    document.sentences.map((sentence) => [sentence, sentence.boldTerms.splice(0)]),
  );
  const { clauses } = analyzeSentences(document);
  for (const [sentence, boldTerms] of boldTermsBySentence) sentence.boldTerms = boldTerms;

  const statistics = measureDocument(document.blocks, clauses);
  const glossaryKeys = keyTerms.map(getTermKey);
  return clauses
    .map((clause) => {
      const encodedClause = encodeClause(clause, statistics, getIndex);
      return {
        ...encodedClause,
        labels: labelSpans(clause, encodedClause.spans, glossaryKeys, explanations),
      };
    })
    .filter(({ spans }) => spans.length > 0);
}
