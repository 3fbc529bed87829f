import { ANTECEDENT, COMMENTED_TERM, NAMED_TERM, PHRASE_REST, SUBJECT, TERM } from './fragments';
import type { TermPattern } from './types';

/** Each captures a `term`, and either a clause as its `description` or its `predicate`. */
export const DESCRIPTION_PATTERNS: TermPattern[] = [
  {
    name: 'means that',
    example: 'Elastic demand means that buyers purchase far less when the price rises slightly.',
    source: `${SUBJECT} means (that | (?= PHRASE FINITE)) (?<description> ANY{5,})`,
    construction: 'announced',
    confidence: 0.95,
  },
  {
    name: 'idea of',
    example:
      'Darwin proposed the idea of natural selection: fitter organisms leave more offspring.',
    source: `(idea | principle | concept | doctrine | notion) (of | #PAST in the #NUMBER?) (?<term> TERM) :
      (?<description> PHRASE OF_PHRASE? FINITE ANY{2,})`,
    construction: 'announced',
    confidence: 0.95,
  },
  {
    name: 'law',
    example:
      'Springs obey Hooke’s law: the extension of a spring is proportional to the load on it.',
    source: `(?<term> #GENITIVE #ADJECTIVE? (law | principle | theorem | rule)) :
      (?<description> PHRASE ANY* (#BE | #PRESENT) ANY{2,})`,
    construction: 'announced',
    confidence: 0.95,
  },
  {
    name: 'called, with a predicate',
    example:
      'One such instrument, called a barometer, measures atmospheric pressure for forecasts.',
    source: `^ (?! other) WORD+ , #ADVERB* CALLED ${NAMED_TERM} , (?<predicate> #ADVERB? FINITE ANY{3,})`,
    construction: 'named',
    confidence: 0.75,
  },
  {
    name: 'or, with a predicate',
    example: 'A sphygmomanometer, or pressure cuff, measures arterial blood pressure.',
    source: `^ ${TERM} , or #ARTICLE? (?<alias> TERM) , (?<predicate> (#PRESENT | #VERB) ANY{3,})`,
    construction: 'named',
    confidence: 0.7,
  },
  {
    name: 'meaning',
    example: 'Many deserts show diurnal cooling, meaning that temperatures plunge after sunset.',
    source: `(?<! #BE #ARTICLE?) ${COMMENTED_TERM} , meaning that? (?<description> PHRASE FINITE ${PHRASE_REST})`,
    construction: 'apposed',
    confidence: 0.8,
  },
  {
    name: 'in which',
    example: 'Ponds can suffer eutrophication, in which excess nutrients feed a bloom of algae.',
    source: `${COMMENTED_TERM} , (in which | during which | whereby | (?<! the WORD{1,4} ,) where)
      (?! case | #PRONOUN | ANY is the) (?<description> ANY{6,})`,
    construction: 'apposed',
    confidence: 0.62,
  },
  {
    name: 'which does',
    example: 'The signal reaches the pineal gland, which releases melatonin during darkness.',
    source: `(?<! (such as | like) #ARTICLE?) ${ANTECEDENT} , which (?! means | gives)
      (?<predicate> #ADVERB? (#PRESENT | #VERB | #PAST | (is | are) #PAST out? by) ${PHRASE_REST})`,
    construction: 'apposed',
    confidence: 0.5,
  },
];
