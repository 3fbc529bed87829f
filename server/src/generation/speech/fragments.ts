// Parts of the token patterns for speech. The syntax is that of `compilePattern`.

const TERM_MODIFIER =
  '(?! called) (MODIFIER | (#PAST | #GERUND) (?= #NOUN | #PLURAL) | #PLURAL (?= #NOUN))';
const COMPOUND_TERM = `((${TERM_MODIFIER}){0,3} (HEAD | #GERUND))`;

/** Captures `article` and `term`. */
export const TERM = `(?<article> #ARTICLE)?
  (?<term> ${COMPOUND_TERM} ((of | #LINK) ${COMPOUND_TERM})?) (?! HEAD | (?<= #GERUND) #ARTICLE)`;

/** A term that opens a clause, with what restricts it: "the period of a pendulum". */
export const SUBJECT = `^ (the (term | word | name) | your)? ${TERM}
  (?<qualifier> (of | for | in | between) PHRASE (and PHRASE)?)?
  (, (or | also? called) PHRASE (for short)? ,)? ,?`;

export const BE = '(is | are) (?! not | also | then | still | now | only | never) #ADVERB?';
export const CALLED = `${BE} called`;
export const SPEAKER = '(we | i | you | people | #PLURAL) (can | could | will | would)? #ADVERB?';
export const POINTER = '(it | they | this | that | these | those)';

/** How a noun phrase that can define a term starts. */
export const NOUN_MEANING = `(?<meaning> (?! used | set (at | equal))
  (#ARTICLE | any | all | anything | something | everything | someone | how
    | what (you | we | happens | #PRESENT) | when | where | MODIFIER* HEAD) ANY+) $`;

export const ANY_MEANING = '(?<meaning> ANY+) $';

/** A subject with its verb. */
export const CLAUSE_OPENING = `((it | they | we | you | i | he | she | there | this
  | these) #ADVERB? FINITE
  | that #BE | let's | we'll | you'll | i'm | i'll | we've | i've | you've)`;

export const LIST_ITEM =
  '(DETERMINER? (MODIFIER | #GERUND){0,2} (HEAD | #ADJECTIVE | #GERUND | #VERB))';
