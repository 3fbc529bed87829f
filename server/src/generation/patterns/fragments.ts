export const TERM = '(?<article> #ARTICLE)? (?<term> TERM)';

/** After a naming verb, "of" belongs to the term, and "or" gives a second name. */
export const NAMED_TERM = `(?<article> #ARTICLE)? (?<term> LONG_TERM)
  (,? or #ARTICLE? (?<alias> TERM) (?! #PREPOSITION))?`;

const ALIAS =
  '((, or | or (?! a | an) | , (which #BE)? #ADVERB* CALLED) #ARTICLE? (?<alias> TERM) (or TERM)?)';

/** A key term as the subject of its clause, with its second name and a qualifier: "of an object". */
export const SUBJECT = `(^ | (?<= ^ (#PREPOSITION | #PAST | #GERUND | #ADVERB) ANY* , | :))
  (the (term | word | concept of | process of))? (?<article> #ARTICLE)? (?<term> #KEY_TERM)
  (${ALIAS} ,?)? (?<qualifier> of #ARTICLE? COMPOUND)?`;

/** A key term that a comment follows. */
export const ANTECEDENT = '(?<article> #ARTICLE)? (?<term> #KEY_TERM) (of the (?<owner> HEAD))?';

/** An antecedent that does not end an opening phrase, as it does in "In Rome, the senate ...". */
export const COMMENTED_TERM = `
  (?<! ^ (#SUBORDINATOR (#PREPOSITION WORD ,)? | #PAST) WORD* | ^ (#PREPOSITION | #ADVERB | #GERUND) ((?! #BE | #PRESENT) WORD)*)
  (?<! (#CONJUNCTION | #SUBORDINATOR ,?) #PREPOSITION WORD{0,3} | , (as | #SUBORDINATOR) WORD+)
  ${ANTECEDENT}`;

/** A noun phrase and the first word of a modifier that follows it. */
export const MODIFIED_PHRASE = `
  (?! used) (PHRASE | (#ADVERB? (MODIFIER | #PLURAL | #GERUND | #PAST) (, | and | or)?){1,4} HEAD (?! HEAD))
  (#RELATIVE | #PREPOSITION | #LINK | #ADVERB? (#PAST | #GERUND | #ADJECTIVE))`;

/** Rejects the second item of a list, which looks like an apposition: "a map, the key, and a lamp". */
export const NOT_LISTED = `(?! ((?! (a | an) WORD+ #RELATIVE) WORD+ (, #ARTICLE WORD+)* | PHRASE (, WORD+)+)
  , (and | or) (?! #PAST | #PRESENT | #BE))`;

/** A phrase that ends at the next comma, unless the comma is inside a list. */
export const PHRASE_REST = `
  (WORD | (?<= #ADJECTIVE) , (?= #ADVERB? (#ADJECTIVE | #PAST) | (?<= , #ADJECTIVE ,) (and | or) #ADJECTIVE))+ (— WORD+ — WORD+)?
  ( (, (?! #RELATIVE | #PREPOSITION | #BE | #AUXILIARY | such) WORD{1,8})+? , (and | or) WORD+
  | , WORD{1,2} (and | or) (?! the) WORD+ )?
  (?! WORD)`;
