export const TERM = '(?<article> #ARTICLE)? (?<term> TERM)';

/** After a naming verb, "of" belongs to the term, and "or" gives a second name. */
export const NAMED_TERM = `(?<article> #ARTICLE)? (?<term> LONG_TERM)
  (,? or #ARTICLE? (?<alias> TERM) (?! #PREPOSITION))?`;

/** A term at the start of a clause, with its second name and a qualifier: "of an object". */
export const SUBJECT = `^ ((in | from) PHRASE ,)? (the (term | word))? ${TERM}
  ((, or | or (?! a | an) | , #ADVERB* CALLED) #ARTICLE? (?<alias> TERM) ,?)?
  (?<qualifier> of #ARTICLE? COMPOUND)?`;

/** A noun phrase and the first word of a modifier that follows it. */
export const MODIFIED_PHRASE =
  'PHRASE (#RELATIVE | #PREPOSITION | #LINK | #PAST | #GERUND | #ADJECTIVE)';

/**
 * A term that a relative clause can follow. It is not the end of a longer phrase: in "the erosion
 * of the coast, which is a slow loss of land", the clause is about the erosion.
 */
export const ANTECEDENT = `
  (?<! MODIFIER | #PLURAL | #LINK | #ARTICLE | #POSSESSIVE | #NAME of) (?! (?<= HEAD (of | in)) #ARTICLE (HEAD (?! HEAD) | word))
  ${TERM} (of the (?<owner> HEAD))?`;

/** An antecedent that is neither in an opening phrase ("In Rome, the senate") nor in a list. */
export const COMMENTED_TERM = `
  (?<! ^ (#SUBORDINATOR | #GERUND | #PAST) WORD* | ^ (#PREPOSITION | #ADVERB) ((?! #BE | #PRESENT) WORD)*)
  (?<! (#CONJUNCTION | #SUBORDINATOR ,?) #PREPOSITION WORD{0,3} | , (as | #SUBORDINATOR) WORD+)
  (?<! (, | and | or | such as | like) #ARTICLE? | (include | includes | including) WORD*) ${ANTECEDENT}`;

/** Rejects the second item of a list, which looks like an apposition: "a map, the key, and a lamp". */
export const NOT_LISTED = '(?! ANY* (, | —) (and | or) (?! #PAST | #PRESENT | #BE))';

/** A phrase that ends at the next comma, unless the comma is inside a short list. */
export const PHRASE_REST =
  'WORD+ (— WORD+ — WORD+)? (, WORD{1,2} ,? (and | or) (?! the) WORD+)? (?! WORD | , (and | or) PHRASE)';
