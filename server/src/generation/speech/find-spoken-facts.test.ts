import { describe, expect, it } from 'vitest';

import { parseDocument } from '../structure/parse-document';
import { findSpokenFacts } from './find-spoken-facts';
import { DEFINITION_PATTERNS, EXPLANATION_PATTERNS } from './spoken-patterns';
import { analyzeTalk } from './talk';

/** Returns the first question of each fact as "prompt => answer". */
function listQuestions(speech: string, rule?: string): string[] {
  return findSpokenFacts(analyzeTalk(parseDocument(speech, 'video')))
    .filter((fact) => rule === undefined || fact.rule === rule)
    .map(({ questions: [question] }) => `${question?.prompt} => ${question?.answer}`);
}

const EXPECTED_QUESTIONS: Record<string, string> = {
  is: 'What is a glacier? => A mass of ice that moves under its own weight.',
  'is defined as': 'What is meant by “density”? => The mass per unit of volume.',
  means: 'What is meant by “salinity”? => The amount of salt dissolved in water.',
  'we define': 'What is a tariff? => A tax on imported goods.',
  'by which we mean': 'What is meant by “erosion”? => The removal of soil by wind or water.',
  'the definition is': 'What is a polygon? => A flat shape with straight sides.',
  'which is': 'What is meant by “mantle”? => The layer of hot rock under the crust.',
  'called, apposition': 'What is an aquifer? => A layer of rock that holds water.',
  apposition: 'What is a centrifuge? => A machine that spins samples at high speed.',
  meaning: 'What is meant by “ectotherms”? => That they take their heat from their surroundings.',
  'also called': 'What is another name for the windpipe? => The trachea.',
  where:
    'What is meant by “commensalism”? => Where one species benefits without harming the other.',
  'called, that': 'What is meant by “amylase”? => An enzyme that breaks starch into sugar.',
  'is called': 'What is meant by “basalt”? => The rock that forms from cooled lava.',
  'occurs when': 'When does a shortage occur? => When buyers want more than sellers offer.',
  'states that': "What does Boyle's law state? => The pressure of a gas rises as its volume falls.",
  'the idea is':
    'What is the idea behind crop rotation? => That different plants restore different nutrients.',
  'is to': 'What is the first rule of rescue? => To keep yourself out of danger.',
  'is caused by': 'What causes tides? => The gravity of the moon.',
  'is responsible for': 'What is the cerebellum responsible for? => Coordinating fine movements.',
  'what it does': 'What does a capacitor do? => It stores charge on two metal plates.',
  'stands for': 'What does GPS stand for? => Global positioning system.',
  measures: 'What does the Richter scale measure? => The energy that an earthquake releases.',
  equals: 'What is profit equal to? => Total revenue minus total cost.',
  'depends on':
    'What does the frequency of a string depend on? => Its length and the tension of the wire.',
  allows: 'What does a pulley allow you to do? => To lift a load with less force.',
  'tells you': 'What does the slope tell us? => How fast the height changes with distance.',
  'consists of': 'What does granite consist of? => Quartz, feldspar and mica.',
  'is used to': 'What is a barometer used for? => To measure the pressure of the air.',
  'the difference':
    'What is the difference between weather and climate? => Climate is an average over decades.',
  'is ... if': 'When is a solution called “neutral”? => If it has as much acid as base.',
  'there are kinds': 'What are the three types of rock? => Igneous, sedimentary and metamorphic.',
};

describe('the spoken patterns', () => {
  it.each([...DEFINITION_PATTERNS, ...EXPLANATION_PATTERNS])(
    'asks about the example of "$name"',
    ({ name, example }) => {
      expect(listQuestions(example, name)).toEqual([EXPECTED_QUESTIONS[name]]);
    },
  );
});

describe('findSpokenFacts', () => {
  it.each([
    [
      "the answer to the speaker's own question",
      "So what is an estuary? Well, it's a bay at the mouth of a river.",
      'What is an estuary? => A bay at the mouth of a river.',
    ],
    [
      'a name for the previous sentence',
      "Water vapor turns into ice on a cold surface. That's called deposition.",
      'Water vapor turns into ice on a cold surface. This is called _____. => deposition',
    ],
    [
      'a name for a condition',
      'When a solid becomes a gas, we call that sublimation.',
      'When a solid becomes a gas, this is called _____. => sublimation',
    ],
    [
      'a name inside a statement',
      'Plants lose water through a process called transpiration.',
      'Plants lose water through a process called _____. => transpiration',
    ],
    [
      'a statement about a recurring term',
      'Next, enzymes. Enzymes lower the energy barrier of a reaction.',
      '_____ lower the energy barrier of a reaction. => enzymes',
    ],
    [
      'a statement whose pronoun stands for the previous subject',
      'On to glaciers. Glaciers move slowly. They carve deep valleys into the bedrock.',
      '_____ carve deep valleys into the bedrock. => glaciers',
    ],
    [
      'a statement in a relative clause',
      'We have what is called a stoma, which lets air into the leaf.',
      'A(n) _____ lets air into the leaf. => stoma',
    ],
    [
      'a reason',
      'Ice floats on water because its molecules are farther apart.',
      'Why does ice float on water? => Because its molecules are farther apart.',
    ],
    [
      'a date',
      'So in 1869, Mendeleev published the periodic table.',
      'In what year did Mendeleev publish the periodic table? => 1869',
    ],
    [
      'a definition without the digression after it',
      "A fjord is a valley flooded by the sea, and I'm sure you've all seen one.",
      'What is a fjord? => A valley flooded by the sea.',
    ],
    [
      'a definition without its reference to the board',
      'A dune is a ridge of loose sand in this picture.',
      'What is a dune? => A ridge of loose sand.',
    ],
    [
      'a definition whose full stop is missing',
      'A geyser is a spring that erupts with steam It needs hot rock.',
      'What is a geyser? => A spring that erupts with steam.',
    ],
    [
      'a definition in the middle of unpunctuated speech',
      "we saw that last week so a moraine is a ridge of rubble left by a glacier now let's move on",
      'What is a moraine? => A ridge of rubble left by a glacier.',
    ],
  ])('finds %s', (_description, speech, expectedQuestion) => {
    expect(listQuestions(speech)).toContain(expectedQuestion);
  });

  it.each([
    ['the board', 'The tangent is the red line over here.'],
    ['the course', 'Osmosis is the topic of the next lecture.'],
    ['a supposition', 'Suppose, for a moment, a whale is a fish with lungs.'],
    ['a misconception', 'People once thought, wrongly, a comet is a sign of war.'],
    ['a question', 'A virus is a living cell with a nucleus?'],
    ['an unfinished phrase', 'A catalyst is a substance that lowers the.'],
    ['half of a subject', 'Copper and tin are the metals in bronze.'],
  ])('finds no fact in %s', (_description, speech) => {
    expect(listQuestions(speech)).toEqual([]);
  });
});
