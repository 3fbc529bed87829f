import type { Fact } from './types';

/** Returns what the fact says about its concept. */
export function getClue(fact: Fact): string {
  switch (fact.kind) {
    case 'definition':
      return fact.definition;
    case 'description':
      return fact.description;
    case 'statement':
      return fact.predicate;
    case 'cloze':
      return fact.before + fact.after;
    case 'term-question':
      return fact.prompt;
    case 'open-question':
      return fact.answer;
    case 'quotation':
      return fact.quotation;
  }
}
