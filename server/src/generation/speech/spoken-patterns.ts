import { ANY_MEANING, BE, CALLED, NOUN_MEANING, SPEAKER, SUBJECT, TERM } from './fragments';

export interface SpokenPattern {
  name: string;
  example: string;
  /** Matched against a clause. Unless the table says otherwise, it captures `term` and `meaning`. */
  source: string;
}

const MEANS = '(means | mean | (refers | refer) to) (?! by)';
const CLASS_NOUN = '(?<genus> (a | an) MODIFIER{0,2} #NOUN | MODIFIER{0,2} #PLURAL)';

/** `meaning` is a noun phrase or a clause that can stand for the term. */
export const DEFINITION_PATTERNS: SpokenPattern[] = [
  {
    name: 'is',
    example: 'So a glacier is basically just a mass of ice that moves under its own weight, okay?',
    source: `${SUBJECT} (?<verb> is | are | was | were) (?! not | also | then | still | now | only | never) #ADVERB? ${NOUN_MEANING}`,
  },
  {
    name: 'is defined as',
    example: 'Now, density is defined as the mass per unit of volume.',
    source: `${SUBJECT} (${BE} | can be) (defined (as | to be) | (thought of | described | understood) as) ${ANY_MEANING}`,
  },
  {
    name: 'means',
    example: 'And salinity refers to the amount of salt dissolved in water.',
    source: `${SUBJECT} #ADVERB? ${MEANS} ${ANY_MEANING}`,
  },
  {
    name: 'we define',
    example: 'We can think of a tariff as a tax on imported goods.',
    source: `(${SPEAKER} | let's | going to | ^) (define | think of) ${TERM} (as | to be) ${ANY_MEANING}`,
  },
  {
    name: 'by which we mean',
    example: 'By erosion, I mean the removal of soil by wind or water.',
    source: `(by | when (we | i) (say | talk about)) ${TERM} ,?
      (what? (we | i) (mean | are talking about | are referring to) is? | (?<= mean by ANY+) is) ${ANY_MEANING}`,
  },
  {
    name: 'the definition is',
    example: 'The definition of a prime is a number with exactly two divisors.',
    source: `^ (the #ADJECTIVE? (definition | meaning) of | what (?= ANY+ (is | means) ,? is)) ${TERM} (means ,?)? is ${ANY_MEANING}`,
  },
  {
    name: 'which is',
    example: 'Then we get to the mantle, which is the layer of hot rock under the crust.',
    source: `(?<! MODIFIER | #ARTICLE | #PLURAL) ${TERM} (, | —)? which (${BE} (defined as)? | refers to | (?<= called ANY+) means) ${NOUN_MEANING}`,
  },
  {
    name: 'called, apposition',
    example: 'This gives us what we call an aquifer, a layer of rock that holds water.',
    source: `called ${TERM} (, | — | :) (?= #ARTICLE | where | when) ${NOUN_MEANING}`,
  },
  {
    name: 'called, that',
    example: 'You have an enzyme called amylase that breaks starch into sugar.',
    source: `(?<! MODIFIER | #ARTICLE) ${CLASS_NOUN} ,? called ${TERM} ,? (?<meaning> (that | which | where) (?! #BE #ARTICLE) ANY+) $`,
  },
  {
    name: 'is called',
    example: 'And the rock that forms from cooled lava is what we call basalt.',
    source: `^ (?<meaning> (DETERMINER | MODIFIER | HEAD | #GERUND) ANY+?) ,? (?<! that | which | and | it | they | this) ${CALLED} ${TERM}`,
  },
];

/** `prompt` names the groups that it quotes. `subject` is the term with its article and qualifier. */
export const EXPLANATION_PATTERNS: (SpokenPattern & { prompt: string })[] = [
  {
    name: 'occurs when',
    example: 'So a shortage happens when buyers want more than sellers offer.',
    source: `${SUBJECT} #ADVERB? (occurs | happens | arises | occur | happen | arise) (?<meaning> (when | whenever) ANY+) $`,
    prompt: 'When {do} {subject} occur?',
  },
  {
    name: 'states that',
    example: "And Boyle's law tells us that the pressure of a gas rises as its volume falls.",
    source: `^ what? ${TERM} (?<= (law | theorem | principle | rule | hypothesis | theory | model | equation | approximation | assumption) (of ANY+)?) #ADVERB? (says | states | tells (us | you)) (is that? | that | (?= if | #ARTICLE)) ,?
      (?! (when | if | any time) WORD+ $) ${ANY_MEANING}`,
    prompt: 'What does {subject} state?',
  },
  {
    name: 'the idea is',
    example: 'The whole idea behind crop rotation is that different plants restore different nutrients.',
    source: `^ the (whole | basic | main | key | general | primary)?
      (?<aspect> (idea | goal | purpose | point | aim | job | role | function | advantage | disadvantage | problem | benefit) (of | behind | with))
      ${TERM} is (?<meaning> (that | to) ANY+) $`,
    prompt: 'What is the {aspect} {subject}?',
  },
  {
    name: 'what it does',
    example: 'What a capacitor does is it stores charge on two metal plates.',
    source: `^ what ${TERM} (does | do) ,? is that? (?<meaning> (it | they) ANY+) $`,
    prompt: 'What {do} {subject} do?',
  },
  {
    name: 'stands for',
    example: 'Now, GPS stands for global positioning system.',
    source: `(?<! MODIFIER) ${TERM} (,? which)? stands for ${ANY_MEANING}`,
    prompt: 'What does {term} stand for?',
  },
  {
    name: 'measures',
    example: 'So the Richter scale measures the energy that an earthquake releases.',
    source: `${SUBJECT} (measures | measure (?! of)) ${NOUN_MEANING}`,
    prompt: 'What {do} {subject} measure?',
  },
  {
    name: 'equals',
    example: 'So profit is just equal to total revenue minus total cost.',
    source: `${SUBJECT} (equals | is equal to) (?<meaning> (?= ANY+ (plus | minus | times | divided | over | of)) ANY+) $`,
    prompt: 'What is {subject} equal to?',
  },
  {
    name: 'depends on',
    example: 'And the period of a pendulum depends on its length and the strength of gravity.',
    source: `${SUBJECT} (depends on | depend on | ${BE} determined by) ${ANY_MEANING}`,
    prompt: 'What {do} {subject} depend on?',
  },
  {
    name: 'allows',
    example: 'So a pulley allows you to lift a load with less force.',
    source: `${SUBJECT} (allows | allow | enables | enable) (us | you) (?<meaning> to ANY+) $`,
    prompt: 'What {do} {subject} allow you to do?',
  },
  {
    name: 'tells you',
    example: 'The slope tells you how fast the height changes with distance.',
    source: `${SUBJECT} (tells | tell) (us | you) (?<meaning> (how | what | whether | the) ANY+) $`,
    prompt: 'What {do} {subject} tell us?',
  },
  {
    name: 'consists of',
    example: 'Granite is made up of quartz, feldspar and mica.',
    source: `${SUBJECT} (consists | consist | ${BE} (made up? | composed)) of ${ANY_MEANING}`,
    prompt: 'What {do} {subject} consist of?',
  },
  {
    name: 'is used to',
    example: 'And a barometer is used to measure the pressure of the air.',
    source: `${SUBJECT} ${BE} used (?<meaning> (to | for) ANY+) $`,
    prompt: 'What {be} {subject} used for?',
  },
  {
    name: 'the difference',
    example: 'The difference between weather and climate is that climate is an average over decades.',
    source: `^ the (main | key | big)? difference between ${TERM} (?<other> and PHRASE) is that ${ANY_MEANING}`,
    prompt: 'What is the difference between {subject} {other}?',
  },
  {
    name: 'is ... if',
    example: 'We say that a number is even if two divides it without a remainder.',
    source: `(^ | say that?) (?<other> (a | an) COMPOUND) is (said to be | called)? (?<term> #ADJECTIVE | #NOUN) ,? (if and only)? (?<meaning> (if | when) ANY+) $`,
    prompt: 'When is {other} called “{term}”?',
  },
  {
    name: 'there are kinds',
    example: 'There are three main types of rock: igneous, sedimentary and metamorphic.',
    source: `^ there are (?<count> two | three | four | five) #ADJECTIVE? (?<aspect> #PLURAL (of | in | to)) ${TERM}
      (, | : | —) (?<list> (WORD{1,4} ,){0,4} WORD{1,4}? ,? and WORD{1,4}) $`,
    prompt: 'What are the {count} {aspect} {subject}?',
  },
];
