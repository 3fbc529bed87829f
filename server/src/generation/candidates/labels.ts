import { isAbstractNoun, isDefinableNoun } from '../grammar/general-vocabulary';
import { compilePattern, hasMatch, matchFirst } from '../grammar/token-pattern';
import { isDictionaryWord } from '../text/word-rarity';
import { splitWords } from '../text/words';
import { createLiteralTerm, createTerm, isTermLike } from './terms';
import type { Material, Term } from './types';

/** Labels that organize a page instead of naming a concept. */
const EDITORIAL_LABEL =
  /^(?:e\.?g\.?|i\.?e\.?|ex|n\.?b\.?|[qa]|tip|hint|warning|important|source|todo|see also|other|misc|intro(?:duction)?|overview|background|methods?|recap|review|date|author|e-?mail|homework|reading|keywords?|correspondence|abstract|objectives?|conclusions?|glossary|pros|cons|https?|(?:chapter|week|lecture|unit|part|step|stage|phase|figure|table|page) \w+)$/i;

const NOUN_LABEL = compilePattern(
  '^ (?<article> #ARTICLE)? (?<term> (MODIFIER | HEAD | #GERUND | #VERB | #PAST | #NUMBER | #LINK | of | as a | and)+) $',
);
const SENTENCE_LABEL = compilePattern(
  '#BE | #AUXILIARY | #PRONOUN | #RELATIVE | #DEMONSTRATIVE | #POSSESSIVE',
);

export function isEditorialLabel(label: string): boolean {
  const words = splitWords(label.replace(/^(?:the|an?|key|main) /i, ''));
  return (
    !/\p{L}/u.test(label) ||
    EDITORIAL_LABEL.test(label) ||
    words.every((word) => isAbstractNoun({ word }) && !isDefinableNoun({ word }))
  );
}

/** Returns the term that a heading, label or table cell names, or null if it names none. */
export function readLabel(label: string, material: Material): Term | null {
  if (isEditorialLabel(label) || label.length > 60 || /[?？]$/.test(label)) return null;
  if (!material.isEnglish) return createLiteralTerm(label);

  const keyTerm = material.keyTerms.get(material.resolveConceptKey(label))?.term;
  const tokens = material.tokenize(label);
  const { term, article } = matchFirst(NOUN_LABEL, tokens) ?? {};
  if (!term || hasMatch(SENTENCE_LABEL, tokens) || (article && !isTermLike(term))) return null;
  const labelTerm = createTerm(term, article?.[0]?.word ?? null);
  const isSameWording = keyTerm?.text.toLowerCase() === labelTerm.text.toLowerCase();
  if (keyTerm && isSameWording)
    return { ...keyTerm, article: keyTerm.article || null, aliases: labelTerm.aliases };
  // The capitals of a label do not show whether it is a name, but a dictionary may.
  const name = label.replace(/^(?:the|an?) | \(.*\)$/gi, '');
  const isPlainPhrase =
    /^\p{Lu}[\p{Ll} -]+$/u.test(name) && isDictionaryWord(splitWords(name)[0] ?? '');
  const text = isPlainPhrase ? name.toLowerCase() : name;
  return { ...labelTerm, text, category: labelTerm.category === 'person' ? 'person' : 'common' };
}
