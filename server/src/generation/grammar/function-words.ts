import type { Tag } from './types';

const WORDS_BY_TAG: [Tag, string][] = [
  ['ARTICLE', 'a an the'],
  ['DEMONSTRATIVE', 'this these those such'],
  [
    'QUANTIFIER',
    `all any another both each either every few fewer many more most much neither no other several
    some various less least`,
  ],
  ['POSSESSIVE', 'its their his her our your my'],
  [
    'PRONOUN',
    `i you he she it we they me him us them itself themselves himself herself there here others
    ones something anything everything nothing someone anyone everyone somebody everybody none
    it's that's there's they're we're you're i'm we'll you'll i'll we've you've i've let's what's there're
    they'll they'd they've we'd you'd i'd he'd she'd it'll he's she's here's`,
  ],
  ['BE', "is are was were am isn't aren't wasn't weren't"],
  [
    'AUXILIARY',
    `has have had do does did can cannot could may might must shall should will would don't
    doesn't didn't can't won't`,
  ],
  ['NONFINITE', 'be been being'],
  [
    'PREPOSITION',
    `about above across after against along among around as at before behind below beneath beside
    between beyond by despite during except for from in including inside into like near of off on
    onto out outside over per than through throughout to toward towards under unlike up upon versus
    via vs with within without`,
  ],
  ['CONJUNCTION', 'and or but nor yet and/or &'],
  [
    'SUBORDINATOR',
    'although because if once since so though unless until when whenever whereas whether while',
  ],
  ['RELATIVE', 'that which who whom whose where whereby what how why'],
  [
    'ADVERB',
    `not never also often usually always sometimes very only just then thus however therefore
    still even now too again already later together rather instead almost perhaps away ago down`,
  ],
];

/** The closed word classes of English, which need no statistical tagging. */
export const FUNCTION_WORD_TAGS: ReadonlyMap<string, Tag> = new Map(
  WORDS_BY_TAG.flatMap(([tag, words]) => words.split(/\s+/).map((word) => [word, tag] as const)),
);
