import { compilePattern, matchFirst } from './token-pattern';
import type { Token } from './types';

const DESCRIBED_REFERENT = compilePattern(`
  ((?<= call | refer to) | ^ (?= ANY+ (CALLED | described as)))
  (?<determiner> this | these | that (?= #NOUN (of | #LINK)))
  (?! type | kind | sort | form) (PHRASE | #GERUND) (#PREPOSITION | #LINK | #RELATIVE) ((?! #BE | CALLED) ANY){3}`);

/** Turns "This flow of charge through a wire is called ..." into "The flow of ...". */
export function resolveDemonstrative(tokens: Token[]): Token[] {
  const determiner = matchFirst(DESCRIBED_REFERENT, tokens)?.determiner?.[0];
  if (!determiner) return tokens;
  const article: Token = { ...determiner, text: 'the', word: 'the', tag: 'ARTICLE' };
  return tokens.with(tokens.indexOf(determiner), article);
}
