import {
  ANY_MEANING,
  BE,
  CALLED,
  LIST_ITEM,
  NOUN_MEANING,
  SPEAKER,
  SUBJECT,
  TERM,
} from './fragments';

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
    source: `${SUBJECT} (?<verb> is | are | was | were)
      (?! not | also | then | still | now | only | never) #ADVERB? ${NOUN_MEANING}`,
  },
  {
    name: 'is defined as',
    example: 'Now, density is defined as the mass per unit of volume.',
    source: `${SUBJECT} (${BE} | can be)
      (defined (as | to be) | (thought of | described | understood) as) ${ANY_MEANING}`,
  },
  {
    name: 'means',
    example: 'And salinity refers to the amount of salt dissolved in water.',
    source: `${SUBJECT} #ADVERB? ${MEANS} ${ANY_MEANING}`,
  },
  {
    name: 'we define',
    example: 'We can think of a tariff as a tax on imported goods.',
    source: `(${SPEAKER} | let's | going to | ^ | #NAME (?= defined | defines))
      (define | defines | defined | think of) ${TERM} (as | to be) ${ANY_MEANING}`,
  },
  {
    name: 'by which we mean',
    example: 'By erosion, I mean the removal of soil by wind or water.',
    source: `(by | when (we | i) (say | talk about)) ${TERM} ,?
      (what? (we | i) (mean | are talking about | are referring to) is? | (?<= mean by ANY+) is)
      ${ANY_MEANING}`,
  },
  {
    name: 'the definition is',
    example: 'The definition of a polygon is a flat shape with straight sides.',
    source: `^ (the #ADJECTIVE? (definition | meaning) of | what (?= ANY+ (is | means) ,? is))
      ${TERM} (means ,?)? is ${ANY_MEANING}`,
  },
  {
    name: 'which is',
    example: 'Then we get to the mantle, which is the layer of hot rock under the crust.',
    source: `(?<! MODIFIER | #ARTICLE | #PLURAL) ${TERM} (, | —)? which
      (${BE} (defined as)? | refers to | (?<= called ANY+) means) ${NOUN_MEANING}`,
  },
  {
    name: 'called, apposition',
    example: 'This gives us what we call an aquifer, a layer of rock that holds water.',
    source: `called ${TERM} (, | — | :) (?= #ARTICLE | where | when) ${NOUN_MEANING}`,
  },
  {
    name: 'apposition',
    example: 'For that you need a centrifuge -- a machine that spins samples at high speed.',
    source: `(?<! MODIFIER | #ARTICLE | #PLURAL | called | , | and) ${TERM}
      (— | : | ,(?= a | an))
      (?= (#ARTICLE MODIFIER* HEAD | MODIFIER* #PLURAL)
      (that | which | where | of | for | #PAST)) ${ANY_MEANING}`,
  },
  {
    name: 'meaning',
    example: 'Frogs are ectotherms, meaning that they take their heat from their surroundings.',
    source: `(called | #BE) ${TERM} , (meaning | which means) ${ANY_MEANING}`,
  },
  {
    name: 'where',
    example:
      "Then there's also commensalism, where one species benefits without harming the other.",
    source: `(called | #BE also? | about | have | as | to) ${TERM} ,
      (?<meaning> (where | in which | whereby) ANY+) $`,
  },
  {
    name: 'called, that',
    example: 'You have an enzyme called amylase that breaks starch into sugar.',
    source: `(?<! MODIFIER | #ARTICLE) ${CLASS_NOUN} ,? called ${TERM} ,?
      (?<meaning> (that | which | where) (?! #BE #ARTICLE) ANY+) $`,
  },
  {
    name: 'is called',
    example: 'And the rock that forms from cooled lava is what we call basalt.',
    source: `^ (these (?= COMPOUND that))?
      (?<meaning> (DETERMINER | MODIFIER | HEAD | #GERUND) ANY+?) ,?
      (?<! that | which | and | it | they | this) ${CALLED} ${TERM}`,
  },
];

/** `prompt` names the groups that it quotes. `subject` is the term with its article and qualifier. */
export const EXPLANATION_PATTERNS: (SpokenPattern & { prompt: string })[] = [
  {
    name: 'occurs when',
    example: 'So a shortage happens when buyers want more than sellers offer.',
    source: `${SUBJECT} #ADVERB? (occurs | happens | arises | occur | happen | arise)
      (?<meaning> (when | whenever) ANY+) $`,
    prompt: 'When {do} {subject} occur?',
  },
  {
    name: 'states that',
    example: "And Boyle's law tells us that the pressure of a gas rises as its volume falls.",
    source: `^ what? ${TERM} (?<= (law | theorem | principle | rule | hypothesis | theory
      | model | equation | approximation | assumption) (of ANY+)?) #ADVERB?
      (says | states | tells (us | you)) (is that? | that | (?= if | #ARTICLE)) ,?
      (?! (when | if | any time) WORD+ $) ${ANY_MEANING}`,
    prompt: 'What does {subject} state?',
  },
  {
    name: 'the idea is',
    example:
      'The whole idea behind crop rotation is that different plants restore different nutrients.',
    source: `^ (?<determiner> #ARTICLE | one)
      (whole | basic | main | key | general | primary | big | major)?
      (?<aspect> (idea | goal | purpose | aim | job | role | function | advantage | disadvantage
      | drawback | problem | benefit) (of | behind | with)) ${TERM} is
      (?<meaning> (that | to) ANY+) $`,
    prompt: 'What is {determiner} {aspect} {subject}?',
  },
  {
    name: 'is to',
    example: 'So the first rule of rescue is to keep yourself out of danger.',
    source: `${SUBJECT} is (?<meaning> to #VERB ANY+) $`,
    prompt: 'What is {subject}?',
  },
  {
    name: 'is caused by',
    example: 'And tides are caused by the gravity of the moon.',
    source: `${SUBJECT} (${BE} (caused by | due to) | results from | result from) ${ANY_MEANING}`,
    prompt: 'What causes {subject}?',
  },
  {
    name: 'is responsible for',
    example: 'The cerebellum is responsible for coordinating fine movements.',
    source: `${SUBJECT} ${BE} responsible for ${ANY_MEANING}`,
    prompt: 'What {be} {subject} responsible for?',
  },
  {
    name: 'what it does',
    example: 'What a capacitor does is it stores charge on two metal plates.',
    source: `^ what ${TERM} (does | do) ,? is that? (?<meaning> (it | they) ANY+) $`,
    prompt: 'What {do} {subject} do?',
  },
  {
    name: 'also called',
    example: 'The windpipe, also known as the trachea, carries air to the lungs.',
    source: `(?<! MODIFIER | #ARTICLE | #PLURAL) ${TERM} ,? (is | are)?
      (also | sometimes | often | commonly | otherwise)+ called (?<name> #ARTICLE? COMPOUND)
      (?! HEAD | of)`,
    prompt: 'What is another name for {subject}?',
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
    source: `${SUBJECT} (equals | is equal to)
      (?<meaning> (?= ANY+ (plus | minus | times | divided | over | of)) ANY+) $`,
    prompt: 'What is {subject} equal to?',
  },
  {
    name: 'depends on',
    example: 'And the frequency of a string depends on its length and the tension of the wire.',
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
    source: `${SUBJECT} (tells | tell) (us | you) (?<meaning> (how | what | whether | the) ANY+)
      $`,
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
    example:
      'The difference between weather and climate is that climate is an average over decades.',
    source: `^ the (main | key | big)? difference between ${TERM} (?<other> and PHRASE) is that
      ${ANY_MEANING}`,
    prompt: 'What is the difference between {subject} {other}?',
  },
  {
    name: 'is ... if',
    example: 'We say that a solution is neutral if it has as much acid as base.',
    source: `(^ | say that?) (?<other> (a | an) COMPOUND) is (said to be | called)?
      (?<term> #ADJECTIVE | #NOUN) ,? (if and only)? (?<meaning> (if | when) ANY+) $`,
    prompt: 'When is {other} called “{term}”?',
  },
  {
    name: 'there are kinds',
    example: 'There are three main types of rock: igneous, sedimentary and metamorphic.',
    source: `^ (there are | we have | the) (?<count> two | three | four | five) #ADJECTIVE{0,2}
      (?<aspect> #PLURAL (of | in | to)) ${TERM} (that WORD{1,3})? (, | : | — | ,? which? are)
      (?<list> (${LIST_ITEM} ,){0,4} ${LIST_ITEM} ,? and ${LIST_ITEM}) ($ | #PUNCTUATION)`,
    prompt: 'What are the {count} {aspect} {subject}?',
  },
];
