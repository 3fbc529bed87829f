import { describe, expect, it } from 'vitest';

import { listQuestions } from '../../../test/generation';
import { analyzeText } from '../candidates/find-candidates';
import { findOutlineFacts } from './find-outline-facts';
import { findTableFacts } from './find-table-facts';
import { findWordClozes } from './find-word-clozes';

const CARD_CONFIDENCE = 0.7;

/** Returns the concepts that the layout of `text` supports well enough for a card. */
function listCardConcepts(text: string): string[] {
  const material = analyzeText(text, 'note');
  return [findOutlineFacts, findTableFacts, findWordClozes]
    .flatMap((findFacts) => findFacts(material))
    .filter(({ confidence }) => confidence >= CARD_CONFIDENCE)
    .map(({ concept }) => concept);
}

describe('facts in the layout of notes', () => {
  it('gives each bullet the subject of its own heading', () => {
    const text = '# Mitosis\n- produces two cells\n\n# Meiosis\n- produces four cells';

    expect(listQuestions(text, 'bullet')).toEqual([
      ['mitosis', 'What produces two cells?', 'mitosis'],
      ['meiosis', 'What produces four cells?', 'meiosis'],
    ]);
  });

  it('reads a "term: definition" line', () => {
    const text = 'Tariff: a tax on imported goods\nQuota: a limit on the volume of imports';

    expect(listQuestions(text, 'labelled line')[1]).toEqual([
      'quota',
      'What is meant by “quota”?',
      'A limit on the volume of imports.',
    ]);
  });

  it('reads a "term: definition" line in another language', () => {
    const text = '- Zoll: eine Abgabe auf eingeführte Waren\n- Quote: eine Grenze für Einfuhren';

    expect(listQuestions(text, 'labelled line')[0]).toEqual([
      'Zoll',
      'Zoll',
      'eine Abgabe auf eingeführte Waren',
    ]);
  });

  it('does not take an editorial label for a term', () => {
    const text = 'Example: a tax on imported steel\nNote: a quota raises no revenue at all';

    expect(listQuestions(text, 'labelled line')).toEqual([]);
  });

  it('asks for the long form of an abbreviation', () => {
    const text = 'GDP: Gross Domestic Product\nCPI: Consumer Price Index';

    expect(listQuestions(text, 'labelled line')[0]).toEqual([
      'GDP',
      'What does GDP stand for?',
      'Gross Domestic Product',
    ]);
  });

  it('keeps the subject of a label that recurs under several headings', () => {
    const text =
      '# Liver\n- Location: upper abdomen\n- Secretion: bile\n# Thyroid\n- Location: neck\n- Secretion: thyroxine';

    expect(listQuestions(text, 'attribute')[3]).toEqual([
      'thyroid: secretion',
      'What is the secretion of the thyroid?',
      'thyroxine',
    ]);
  });

  it('asks for the year of a timeline entry', () => {
    expect(listQuestions('1066: Battle of Hastings', 'date')).toEqual([
      ['Battle of Hastings', 'Which year goes with “Battle of Hastings”?', '1066'],
    ]);
  });

  it('keeps a written question with its answer', () => {
    const text = 'Q: Why do leaves look green?\nA: Chlorophyll reflects green light.';

    expect(listQuestions(text, 'written question')[0]?.slice(1)).toEqual([
      'Why do leaves look green?',
      'Chlorophyll reflects green light.',
    ]);
  });

  it.each([
    '1. What is a delta?\n   - A kind of cloud\n   - A fan of sediment\n   - A deep trench',
    'What is a delta?\na) A kind of cloud\nb) A fan of sediment',
  ])('does not take the options of an exercise for its answer: %j', (text) => {
    expect(listQuestions(text, 'written question')).toEqual([]);
  });

  it('asks for numbered steps in order', () => {
    const text = 'Stages of sleep:\n1. Light sleep\n2. Deep sleep\n3. Dreaming';

    expect(listQuestions(text, 'steps')[0]?.slice(1)).toEqual([
      'What are the stages of sleep, in order?',
      '1. Light sleep\n2. Deep sleep\n3. Dreaming',
    ]);
  });

  it('asks for a table cell by its row and column', () => {
    const text = '| Organ | Main secretion |\n|---|---|\n| Liver | Bile |\n| Stomach | Acid |';

    expect(listQuestions(text, 'table cell')[0]).toEqual([
      'liver',
      'What is the main secretion of the liver?',
      'Bile',
    ]);
  });

  it('does not pair the cells of two separate lists', () => {
    const text = '| Solids | Gases |\n|---|---|\n| Iron | Neon |\n| Salt | |';

    expect(listQuestions(text, 'table cell')).toEqual([]);
  });
});

describe('labelled lines', () => {
  it.each([
    '**Moraine:** a ridge of rock left by a glacier',
    '**Moraine** A ridge of rock left by a glacier',
    '**Moraine.** A ridge of rock left by a glacier',
    'Moraine :: a ridge of rock left by a glacier',
    'Moraine- a ridge of rock left by a glacier',
    'Moraine: A moraine is a ridge of rock left by a glacier.',
    'Moraine: a ridge of rock left by a glacier, e.g. in the Alps',
    '# Moraine\n- Definition: a ridge of rock left by a glacier',
  ])('reads the definition in %j', (text) => {
    expect(listQuestions(text, 'labelled line')[0]?.[2]).toBe('A ridge of rock left by a glacier.');
  });

  it.each([
    ['smuggling', '**Smuggling**: moving goods across a border without paying duty'],
    ['eclipse', '**Eclipse**: when the moon blocks sunlight'],
  ])('accepts a definition of %s that has no noun at its head', (concept, text) => {
    expect(listCardConcepts(text)).toEqual([concept]);
  });

  it.each([
    ['a calculation', '- Margin: (120 - 90) / 120 = 25%\n- Markup: (120 - 90) / 90 = 33%'],
    ['names', '- Speakers: Maria Keller and Jonas Brandt\n- Venue: Hall of Natural Sciences'],
    ['a sentence as its label', '- **Jury rejected appeal**: a decision that surprised the press'],
    ['a sentence about its term', '**Sonar**: measuring depth by sonar means timing an echo'],
    ['an instruction', '- **Titration**: use a burette for the acid'],
    ['a cut sentence', '- **Lease**: a contract for housing made btwn. Landlord and tenant'],
    ['a worked example', '# Example\n- **Tenant**: a student who rents the upstairs flat'],
  ])('makes no card from a line with %s', (_, text) => {
    expect(listCardConcepts(text)).toEqual([]);
  });

  it('accepts a whole sentence as the value of a named law', () => {
    const text =
      '**Pigeonhole principle**: some box holds two items whenever items outnumber boxes';

    expect(listCardConcepts(text)).toEqual(['pigeonhole principle']);
  });

  it('does not take a description for the long form of an abbreviation', () => {
    expect(listCardConcepts('LED: Little Electric Bulb Device\nDC: Direct Current')).toEqual([
      'DC',
    ]);
  });

  it('asks who did what a line says of a person', () => {
    const text = '- Marie Curie: discovered radium and polonium';

    expect(listQuestions(text, 'labelled line')[0]?.[1]).toBe(
      'Who discovered radium and polonium?',
    );
  });

  it('accepts a sentence that describes one of the types of something', () => {
    const text =
      '# Types of landslide\n- **Rockfall**: boulders drop from a cliff face\n- **Mudflow**: wet soil is carried down a valley';

    expect(listCardConcepts(text)).toHaveLength(2);
  });

  it('distrusts a bare phrase in notes whose colons rarely define anything', () => {
    const text = [
      '- red scarf: rash on the neck and shoulders',
      '- winter: symptoms get worse',
      '- children: they recover quickly',
      '- clinic: we saw two cases',
    ].join('\n');

    expect(listCardConcepts(text)).toEqual([]);
  });
});

describe('lines under a title', () => {
  it('reads a paragraph that refers to its heading with a pronoun', () => {
    const text = '## Drag\n\nThis is the force that slows a body in a fluid.';

    expect(listQuestions(text, 'bullet')[0]?.[2]).toBe('The force that slows a body in a fluid.');
  });

  it('does not take an opening sentence for a definition of its heading', () => {
    const text = '## Coastal defence\n\nThe wall that protects a harbour is expensive to repair.';

    expect(listQuestions(text, 'bullet')).toEqual([]);
  });

  it('recognizes a sentence whose verb could be a noun', () => {
    const text = '## Serial number\n\nThe first four digits make up the year of manufacture.';

    expect(listQuestions(text, 'bullet')).toEqual([]);
  });

  it('stops at a bullet that introduces another subject', () => {
    const text = '# Digestion\n- The liver is large\n- Produces bile for the gut';

    expect(listQuestions(text, 'bullet')).toEqual([]);
  });

  it('does not take an aspect of a subject for a term', () => {
    const text = '# Criticisms\n- ignores the cost of pollution';

    expect(listQuestions(text, 'bullet')).toEqual([]);
  });

  it('does not take a title that recurs under each subject for a term', () => {
    const text =
      '# Otter\n## Diet\n- eats fish and crabs\n# Beaver\n## Diet\n- eats bark and twigs';

    expect(listQuestions(text, 'bullet')).toEqual([]);
  });
});

describe('lists', () => {
  it.each([
    ['## Causes Of Erosion', 'What are the causes of erosion?'],
    ['We distinguish three causes of erosion', 'What are the three causes of erosion?'],
    ['Erosion has three causes:', 'What are the three causes of erosion?'],
    ['The main causes of erosion include:', 'What are the main causes of erosion?'],
    ['# Erosion\n## Causes', 'Erosion: what are the causes?'],
    ['Erosion\n\nCauses', 'Erosion: what are the causes?'],
  ])('asks for the list under %j', (title, expectedPrompt) => {
    expect(listQuestions(`${title}\n- wind\n- rain\n- ice`, 'list')[0]?.[1]).toBe(expectedPrompt);
  });

  it('asks for the list under a singular aspect', () => {
    const text = '# Asthma\n## Treatment\n- inhalers\n- steroids';

    expect(listQuestions(text, 'aspect')[0]?.[1]).toBe('What is the treatment of asthma?');
  });

  it.each([
    ['no subject', '# Advantages\n- cheap\n- quiet\n- clean'],
    ['only an earlier slide as its subject', '# Trams\n# Advantages\n- cheap\n- quiet\n- clean'],
    ['two possible subjects', '# Buses\n## Trams\n## Advantages\n- cheap\n- quiet\n- clean'],
    ['fewer items than announced', 'There are four causes of erosion:\n- wind\n- rain\n- ice'],
    ['figures as items', 'Types of ticket:\n- 20 at $5\n- 30 at $8\n- 10 at $12'],
  ])('does not ask for a list with %s', (_, text) => {
    expect(listQuestions(text, 'list')).toEqual([]);
  });

  it('asks for a list in another language with blanks', () => {
    const text = 'Ursachen der Erosion:\n- starker Wind\n- heftiger Regen\n- wanderndes Eis';

    expect(listQuestions(text, 'list')[0]?.[1]).toBe('Ursachen der Erosion: _____, _____, _____');
  });
});

describe('vocabulary lists', () => {
  it.each([
    'el perro - dog\nla mesa - table\nel queso - cheese\nla calle - street\nel cielo - sky',
    'dog = el perro\ntable = la mesa\ncheese = el queso\nstreet = la calle\nsky = el cielo',
  ])('asks for the meaning of the foreign word in %j', (text) => {
    expect(listQuestions(text, 'translation')[0]).toEqual([
      'el perro',
      'What does “el perro” mean?',
      'dog',
    ]);
  });

  it('does not take pairs of English words for translations', () => {
    const text = 'cow - calf\nhorse - foal\nsheep - lamb\ngoat - kid\ncat - kitten';

    expect(listQuestions(text, 'translation')).toEqual([]);
  });
});

describe('tables', () => {
  it('takes the columns of a comparison for its subjects', () => {
    const text = '| Feature | Arteries | Veins |\n|-|-|-|\n| Pressure | high | low |';

    expect(listQuestions(text, 'table cell')[1]?.slice(1)).toEqual([
      'What is the pressure of veins?',
      'low',
    ]);
  });

  it('reads the first sentence of a definition column', () => {
    const text =
      '| Term | Definition |\n|-|-|\n| Levee | A bank that holds back a river. See the map |';

    expect(listQuestions(text, 'table cell')[0]?.[2]).toBe('A bank that holds back a river.');
  });

  it('does not take the first subject of a comparison for the row labels', () => {
    const text = '# Frogs vs toads\n| Frog | Toad |\n|-|-|\n| smooth skin | dry skin |';

    expect(listQuestions(text, 'table cell')).toEqual([]);
  });

  it('reads a timeline', () => {
    const text = '| Year | Event |\n|-|-|\n| 1648 | Peace of Westphalia |';

    expect(listQuestions(text, 'date')[0]?.[2]).toBe('1648');
  });

  it('does not take a range of numbers for a subject', () => {
    const text = '| Speed | Effect |\n|-|-|\n| 20 – 28 | Branches move |';

    expect(listQuestions(text, 'table cell')).toEqual([]);
  });
});

describe('written questions', () => {
  it('accepts a question that a definition answers', () => {
    expect(listCardConcepts('# What is a fjord?\n- A narrow inlet carved by a glacier')).toEqual([
      'fjord',
    ]);
  });

  it('does not take the bullets under a rhetorical question for its answer', () => {
    const text =
      '# Where does the rain go?\n- Rivers flooded twice last spring\n- Farmers complained';

    expect(listCardConcepts(text)).toEqual([]);
  });

  it('accepts each question in a list of questions and answers', () => {
    const text =
      'Which planet is largest?\nJupiter.\n\nWho wrote Hamlet?\nShakespeare.\n\nWhere is insulin made?\nIn the pancreas.';

    expect(listCardConcepts(text)).toHaveLength(3);
  });
});

describe('clozes in other languages', () => {
  it('prefers the bold term of a sentence', () => {
    const text = 'Le piante trasformano la luce in energia chimica con la **fotosintesi**.';

    expect(listCardConcepts(text)).toEqual(['fotosintesi']);
  });

  it('makes no card from a bold word that a later sentence only mentions', () => {
    const text = 'Il campione è pronto. Poi lo mettiamo nella **provetta** insieme agli altri due.';

    expect(listCardConcepts(text)).toEqual([]);
  });

  it('does not take a German noun for a name', () => {
    const text = 'Nach der Sitzung im Rathaus bleibt für die Stadt noch viel Klärungsbedarf.';

    expect(listCardConcepts(text)).toEqual([]);
  });

  it('makes no card from a sentence that is too short to be a clue', () => {
    expect(listCardConcepts('Poi viene prodotto anche il **glucosio**.')).toEqual([]);
  });
});
