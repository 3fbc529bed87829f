import { ANTECEDENT, NAMED_TERM, PHRASE_REST, SUBJECT, TERM } from './fragments';
import type { TermPattern } from './types';

/** Each captures a `term`, and either a clause as its `description` or its `predicate`. */
export const DESCRIPTION_PATTERNS: TermPattern[] = [
  {
    name: 'means that',
    example: 'Elastic demand means that buyers purchase far less when the price rises slightly.',
    source: `${SUBJECT} (means (that | (?= PHRASE FINITE)) | is (?= when | where | how))
      (?<description> ANY{5,})`,
    construction: 'announced',
  },
  {
    name: 'clause after a colon',
    example:
      'Springs obey Hooke’s law: the extension of a spring is proportional to the load on it.',
    source: `${ANTECEDENT} states? :
      (?<description> (if | when | PHRASE ((?! #RELATIVE) WORD)* (#BE | #PRESENT | has | have)) ANY{3,})`,
    construction: 'announced',
  },
  {
    name: 'called, with a predicate',
    example:
      'One such instrument, called a barometer, measures atmospheric pressure for forecasts.',
    source: `^ (?! other) (WORD+ , (?= ANY+ ,) | PHRASE) #ADVERB* CALLED ${NAMED_TERM} ,?
      (?<predicate> #ADVERB? FINITE ANY{3,})`,
    construction: 'named',
  },
  {
    name: 'or, with a predicate',
    example: 'A sphygmomanometer, or pressure cuff, measures arterial blood pressure.',
    source: `^ ${TERM} , or #ARTICLE? (?<alias> TERM) , (?<predicate> (#PRESENT | #VERB) ANY{3,})`,
    construction: 'named',
  },
  {
    name: 'meaning',
    example: 'Many deserts show diurnal cooling, meaning that temperatures plunge after sunset.',
    source: `${ANTECEDENT} (, (meaning | which means) that? | (, | —) that is ,)
      (?<description> (PHRASE OF_PHRASE* (and PHRASE)? | there) FINITE ${PHRASE_REST})`,
    construction: 'apposed',
  },
  {
    name: 'in which',
    example: 'Ponds can suffer eutrophication, in which excess nutrients feed a bloom of algae.',
    source: `${ANTECEDENT} , ((in | during | by | under) which | whereby | wherein | which (holds | states) that
      | which (occurs | happens | is) (?= when) | (?<! the WORD{1,4} ,) where)
      (?! case | #PRONOUN | ANY is the) (?<description> ((?! , ((and | or | to) PHRASE , | (?<= which WORD* FINITE WORD*) #ADVERB? (#BE | #PRESENT))) ANY){6,})`,
    construction: 'apposed',
  },
  {
    name: 'which does',
    example: 'The signal reaches the pineal gland, which releases melatonin during darkness.',
    source: `${ANTECEDENT} , which (?! means | gives)
      (?<predicate> #ADVERB? (#PRESENT | #VERB | #PAST | (is | are) #PAST out? by) ${PHRASE_REST})`,
    construction: 'apposed',
  },
];
