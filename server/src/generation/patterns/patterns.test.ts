import { describe, expect, it } from 'vitest';

import { listQuestions } from '../../../test/generation';
import { DEFINITION_PATTERNS } from './definition-patterns';
import { DESCRIPTION_PATTERNS } from './description-patterns';
import { EVENT_PATTERNS } from './event-patterns';
import { NAMING_PATTERNS } from './naming-patterns';
import { QUESTION_PATTERNS } from './question-patterns';
import { RELATION_PATTERNS } from './relation-patterns';

const EXAMPLES = new Map(
  [
    ...DEFINITION_PATTERNS,
    ...DESCRIPTION_PATTERNS,
    ...NAMING_PATTERNS,
    ...RELATION_PATTERNS,
    ...QUESTION_PATTERNS,
    ...EVENT_PATTERNS,
  ].map(({ name, example }) => [name, example]),
);

/** Pattern name, concept, prompt and answer. */
const EXPECTED_QUESTIONS = [
  ['defined as', 'pressure', 'What is pressure?', 'The force that acts on a unit of area.'],
  [
    'refers to',
    'albedo',
    'What is meant by “albedo”?',
    'The share of sunlight that a surface reflects.',
  ],
  ['use the term', 'magma', 'What is meant by “magma”?', 'Molten rock below the surface.'],
  ['define as', 'niche', 'What is a niche?', 'The role that a species plays in its habitat.'],
  ['they mean', 'draft', 'What is draft?', 'The depth of a hull below the waterline.'],
  ['is called', 'fulcrum', 'What is the fulcrum?', 'The point on which a lever turns.'],
  ['also called', 'larynx', 'What is another name for the voice box?', 'larynx'],
  ['we call', 'halyard', 'What is a halyard?', 'The rope that raises a sail.'],
  [
    'noun called, with a relative clause',
    'nodules',
    'What are nodules?',
    'Swellings that house nitrogen-fixing bacteria.',
  ],
  ['noun called', 'ionosphere', 'What is the ionosphere?', 'A thin layer of charged particles.'],
  ['copula', 'glacier', 'What is a glacier?', 'A mass of ice that moves under its own weight.'],
  ['short copula', 'stomata', 'What are stomata?', 'Microscopic leaf pores.'],
  [
    'inverted copula',
    'wavelength',
    'What is the wavelength?',
    'The distance between two crests of a wave.',
  ],
  ['which is', 'gluten', 'What is gluten?', 'A network of proteins that traps gas.'],
  [
    'apposition',
    'retina',
    'What is the retina?',
    'The layer of cells that lines the back of the eye.',
  ],
  [
    'apposition after a dash, a colon or "or"',
    'salinization',
    'What is salinization?',
    'The build-up of salt in irrigated soil.',
  ],
  [
    'means that',
    'elastic demand',
    'What is meant by “elastic demand”?',
    'Buyers purchase far less when the price rises slightly.',
  ],
  [
    'clause after a colon',
    'Hooke’s law',
    'What is meant by “Hooke’s law”?',
    'The extension of a spring is proportional to the load on it.',
  ],
  [
    'called, with a predicate',
    'barometer',
    'What measures atmospheric pressure for forecasts?',
    'barometer',
  ],
  [
    'or, with a predicate',
    'sphygmomanometer',
    'What measures arterial blood pressure?',
    'sphygmomanometer',
  ],
  [
    'meaning',
    'diurnal cooling',
    'What is meant by “diurnal cooling”?',
    'Temperatures plunge after sunset.',
  ],
  [
    'in which',
    'eutrophication',
    'What is meant by “eutrophication”?',
    'Excess nutrients feed a bloom of algae.',
  ],
  ['which does', 'pineal gland', 'What releases melatonin during darkness?', 'pineal gland'],
  [
    'called',
    'crop',
    'Bees store nectar in a pouch called the _____ before they return to the hive.',
    'crop',
  ],
  [
    'what we call',
    'front',
    'When warm air slides over cold air, the result is what forecasters call a(n) _____.',
    'front',
  ],
  [
    'name after a dash',
    'Populist Party',
    'Reformers from several states united to form a new political party—the _____.',
    'Populist Party',
  ],
  [
    'which is, with the term last',
    'prime meridian',
    'Navigation depends on one fixed reference line, which is the _____.',
    'prime meridian',
  ],
  [
    'we say',
    'saturation',
    'When a solution can dissolve no more sugar, we say that it has reached _____.',
    'saturation',
  ],
  [
    'in a process',
    'photosynthesis',
    'In _____, plants use sunlight to turn water and carbon dioxide into sugar.',
    'photosynthesis',
  ],
  ['place, where', 'alveoli', 'Where is carbon dioxide exchanged for oxygen?', 'alveoli'],
  [
    'occurs in',
    'stomata',
    'Where does gas exchange between leaf tissue and air take place?',
    'stomata',
  ],
  [
    'done by',
    'sinoatrial node',
    'What is the rhythm of the heartbeat regulated by?',
    'sinoatrial node',
  ],
  [
    'occurs when',
    'condensation',
    'When does condensation occur?',
    'When humid air cools below its dew point.',
  ],
  [
    'because',
    'sea ice',
    'Why does sea ice float on the ocean?',
    'Because frozen water is less dense than liquid water.',
  ],
  [
    'leading because',
    'tropical storms',
    'Why do tropical storms bring heavy rain?',
    'Because warm air holds more moisture.',
  ],
  ['caused by', 'ocean tides', 'What causes ocean tides?', 'The gravitational pull of the Moon.'],
  [
    'there are',
    'rock',
    'What are the three types of rock?',
    'Igneous, sedimentary, and metamorphic.',
  ],
  [
    'the three are',
    'branches',
    'What are the three branches of government?',
    'The legislature, the executive and the courts.',
  ],
  [
    'has parts',
    'insect body',
    'What are the three segments of an insect body?',
    'The head, the thorax and the abdomen.',
  ],
  [
    'function of',
    'xylem',
    'What is the main function of the xylem?',
    'To carry water from the roots to the leaves.',
  ],
  ['stands for', 'DNA', 'What does DNA stand for?', 'Deoxyribonucleic acid.'],
  [
    'states that',
    'Boyle’s law',
    'What does Boyle’s law state?',
    'The pressure of a gas rises as its volume falls.',
  ],
  [
    'according to',
    'germ theory',
    'What does the germ theory state?',
    'Microorganisms cause many infectious diseases.',
  ],
  [
    'quantity',
    'adult human skeleton',
    'An adult human skeleton contains about _____ bones.',
    '206',
  ],
  [
    'year at the end',
    'penicillin',
    'In what year did Alexander Fleming discover penicillin?',
    '1928',
  ],
  [
    'year at the start',
    'periodic table',
    'In what year did Dmitri Mendeleev publish the periodic table?',
    '1869',
  ],
  [
    'author',
    'American Red Cross',
    'Who founded the American Red Cross in Washington?',
    'Clara Barton',
  ],
  [
    'purpose',
    'Federal Reserve',
    'What was the purpose of the Federal Reserve?',
    'To stabilize the banking system.',
  ],
  [
    'provision',
    'Stamp Act',
    'What did the Stamp Act do?',
    'It required colonists to pay a tax on printed paper.',
  ],
] as const;

describe('sentence patterns', () => {
  it.each(EXPECTED_QUESTIONS)(
    '"%s" turns its example into a question about %s',
    (name, ...question) => {
      expect(listQuestions(EXAMPLES.get(name)!, name)[0]).toEqual(question);
    },
  );

  it('has an expected question for every pattern', () => {
    expect(EXPECTED_QUESTIONS.map(([name]) => name)).toEqual([...EXAMPLES.keys()]);
  });

  it.each([
    ['copula', 'a judgement', 'Granite is an excellent choice for kitchen counters.'],
    ['copula', 'a relation', 'Rust is a consequence of contact between iron and moist air.'],
    [
      'copula',
      'an earlier subject',
      'The plan was a response to the famine of the previous winter.',
    ],
    ['apposition', 'an opening phrase', 'In the tundra, a layer of frozen soil blocks drainage.'],
    ['apposition', 'a summary', 'The king dissolved parliament, a move that angered the nobles.'],
    ['apposition', 'a list', 'Hikers carry a compass, a map of the trail, and a whistle.'],
    ['called', 'an ordinary verb', 'The referee called a penalty during the championship match.'],
    [
      'is called',
      'several names',
      'The three bones of the ear are called the hammer, anvil and stirrup.',
    ],
    [
      'year at the end',
      'the year of another event',
      'Elizabeth established peace until her death in 1603.',
    ],
    ['because', 'a supposition', 'Suppose that the kettle boils quickly because the air is thin.'],
  ])('"%s" does not match %s', (name, _description, sentence) => {
    expect(listQuestions(sentence, name)).toEqual([]);
  });

  it('ends a definition where a second clause begins', () => {
    const sentence = 'The femur is the longest bone in the body and it anchors the thigh muscles.';

    expect(listQuestions(sentence, 'copula')).toEqual([
      ['femur', 'What is the femur?', 'The longest bone in the body.'],
    ]);
  });

  it('generalizes a condition that points to an earlier sentence', () => {
    const sentence =
      'The most salt that water dissolves at that temperature is called the solubility.';

    expect(listQuestions(sentence, 'is called')[0]?.[2]).toBe(
      'The most salt that water dissolves at a given temperature.',
    );
  });

  it('removes a figure reference from a definition', () => {
    const sentence =
      'A delta is a fan of sediment at the mouth of a river, as shown in Figure 3.1.';

    expect(listQuestions(sentence, 'copula')[0]?.[2]).toBe(
      'A fan of sediment at the mouth of a river.',
    );
  });

  it('replaces a pronoun with the subject of the previous sentence', () => {
    const text = 'Basalt is common. It is a dark rock that forms from cooling lava.';

    expect(listQuestions(text, 'copula')).toEqual([
      ['basalt', 'What is basalt?', 'A dark rock that forms from cooling lava.'],
    ]);
  });

  it('replaces "the act" with the name in the previous sentence', () => {
    const text = 'Colonists resented the Sugar Act. The act banned the import of foreign rum.';

    expect(listQuestions(text, 'statement')).toContainEqual([
      'Sugar Act',
      'Which of the following banned the import of foreign rum?',
      'Sugar Act',
    ]);
  });

  it('asks for a name that the next sentence gives', () => {
    const text =
      'Water vapor escapes through pores in the leaves. This process is called transpiration.';

    expect(listQuestions(text, 'this is called')[0]).toEqual([
      'transpiration',
      'Water vapor escapes through pores in the leaves. What is this process called?',
      'transpiration',
    ]);
  });

  it('asks how two opposed terms differ', () => {
    const sentence =
      'Arteries carry blood from the heart, whereas veins return blood to the heart.';

    expect(listQuestions(sentence, 'contrast')[0]?.[1]).toBe('How do arteries and veins differ?');
  });

  it('reads a parenthesis as a definition', () => {
    const sentence =
      'Carbon dioxide enters through the stomata (pores that pierce the leaf surface).';

    expect(listQuestions(sentence, 'gloss')[0]?.[2]).toBe('Pores that pierce the leaf surface.');
  });

  it('asks for a second name', () => {
    const sentence =
      'The tube that carries air to the lungs is called the windpipe or the trachea.';

    expect(listQuestions(sentence, 'synonym')).toEqual([
      ['trachea', 'What is another name for the windpipe?', 'trachea'],
    ]);
  });
});
