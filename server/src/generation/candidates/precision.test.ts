import { describe, expect, it } from 'vitest';

import { listQuestions } from '../../../test/generation';
import { generateBuiltInCards } from '../built-in-generator';

const DASH_APPOSITION = 'apposition after a dash, a colon or "or"';
const NOUN_WITH_CLAUSE = 'noun called, with a relative clause';

describe('wrong attachment', () => {
  it.each([
    [
      'apposition',
      'a list item before a long last item',
      'Crude oil is pumped to the desalter, the lower chamber of the furnace, and finally to the tower.',
    ],
    [
      'apposition',
      'a list item inside a subject',
      'The skills that are tested in calligraphy, the speed at which a pupil can copy a page, and the cost of ink are matters of debate.',
    ],
    [
      'apposition',
      'a main clause after an introduction',
      'Tides seem simple, but from a geophysical perspective, the motion of water in a basin takes years to model.',
    ],
    [
      'apposition',
      'a summary of a past event',
      'The duke vowed to resist **papal taxation**, a promise that divided the northern nobles.',
    ],
    [
      'apposition',
      'a phrase about the noun before a name',
      'The council chose a successor to Charlemagne, the ruler of the western provinces.',
    ],
    [
      DASH_APPOSITION,
      'an alternative',
      'Farmers demanded rules against hoarding grain or cutting subsidies, or laws that would fix the price of wheat.',
    ],
    [
      DASH_APPOSITION,
      'a phrase about the noun before "against"',
      'The charter offers protection against expropriation, or the right to keep inherited land.',
    ],
    [
      NOUN_WITH_CLAUSE,
      'the object of a preposition',
      'Clots need a protein in the blood plasma called fibrinogen, which forms insoluble threads.',
    ],
    [
      NOUN_WITH_CLAUSE,
      'a clause about one instance',
      'The pilot followed a curved path, called a geodesic, that crosses northern Greenland.',
    ],
    [
      'noun called',
      'the head of a longer phrase',
      'Trade drove the growth of the league of merchants, called the hansa.',
    ],
    [
      'which does',
      'the last item of a plural subject',
      'The ear contains the hammer, anvil, and stirrup, which transmit vibrations to the cochlea.',
    ],
    [
      'gloss',
      'a remark on the clause',
      'Friction slows a spinning flywheel beside a magnetized armature (the loss of kinetic energy).',
    ],
    [
      'refers to',
      'the people who use a name',
      'Geologists refer to the coldest interval as the Younger Dryas or the Big Freeze.',
    ],
    [
      'synonym',
      'two different things',
      'A barometer or a thermometer is an instrument that records a property of the air.',
    ],
    ['caused by', 'a denied cause', 'Colds are not caused by drafts, but by viruses.'],
  ])('"%s" does not match %s', (rule, _description, text) => {
    expect(listQuestions(text, rule)).toEqual([]);
  });

  it('does not resolve "the party" when the paragraph names two parties', () => {
    const text =
      'The Farmers Party collapsed, and most voters joined the Labor Party. The party regained twelve seats under a rural banner.';

    expect(listQuestions(text, 'statement').map(([concept]) => concept)).not.toContain(
      'Labor Party',
    );
  });
});

describe('broken terms and fragments', () => {
  it('leaves the verb after "some" out of the term', () => {
    const text = 'Some offer material incentives, which are payments that attract new volunteers.';

    expect(listQuestions(text, 'which is')[0]?.[0]).toBe('material incentives');
  });

  it('keeps a list of adjectives inside an apposition', () => {
    const text =
      'The city hosted the Grand Tournament, a contest for athletic, musical, poetic, and culinary honors.';

    expect(listQuestions(text, 'apposition')[0]?.[2]).toBe(
      'A contest for athletic, musical, poetic, and culinary honors.',
    );
  });

  it('keeps the whole of a description that has commas', () => {
    const text =
      'Ponds can suffer eutrophication, in which nitrates, phosphates, or both, are feeding a bloom of algae.';

    expect(listQuestions(text, 'in which')[0]?.[2]).toBe(
      'Nitrates, phosphates, or both, are feeding a bloom of algae.',
    );
  });

  it.each([
    [
      'called',
      'a verb after an auxiliary and an adverb',
      'The neighbors assumed that a witness of the burglary had already called the police.',
    ],
    [
      'this is called',
      'a sentence that only mentions the named thing',
      'The circulation of magma requires enormous heat from the core. This circulation is called convection.',
    ],
    [
      'written question',
      'a heading above an essay',
      '# Why Study Volcanoes?\n\nTravellers have always admired mountains.\n\nSome mountains erupt without warning.',
    ],
  ])('"%s" does not match %s', (rule, _description, text) => {
    expect(listQuestions(text, rule)).toEqual([]);
  });
});

describe('claims that need their context', () => {
  it.each([
    [
      'because',
      'a hedged claim',
      'Shoppers may avoid the market because they distrust the vendors.',
    ],
    ['called', 'a name with few clues', 'Players earn a bonus called a multiplier.'],
    ['the three are', 'a list without an owner', 'The three scales are length, mass, and time.'],
    ['statement', 'membership of a class', 'Red hair is a recessive trait.'],
    ['year at the start', 'an unnamed event', 'In 1931, Portugal announced a new proposal.'],
  ])('"%s" does not match %s', (rule, _description, text) => {
    expect(listQuestions(text, rule)).toEqual([]);
  });

  it('leaves a past action out of a deck that has enough definitions', async () => {
    const text = `A glacier is a mass of ice that moves under its own weight. A moraine is a ridge of debris that a glacier deposits. A crevasse is a deep crack that opens in moving ice. A fjord is a valley that the sea has flooded. A cirque is a hollow that ice carves into a mountain. The Alpine Club sent forty surveyors to photograph glaciers across Switzerland and Austria. We thank the Alpine Club. We thank the Polar Institute. We thank the Survey Office. We cite the Polar Institute. We cite the Survey Office.`;

    const cards = await generateBuiltInCards({ kind: 'note', text, attempt: 1 });

    expect(cards.map(({ concept }) => concept).sort()).toEqual([
      'cirque',
      'crevasse',
      'fjord',
      'glacier',
      'moraine',
    ]);
  });
});

describe('a cloze', () => {
  it('does not start with the year of an opening date', () => {
    const text =
      'On May 5, 1862, Congress passed the Homestead Act, which granted farmland to settlers.';

    expect(
      listQuestions(text, 'mention').filter(([, prompt]) => prompt.startsWith('1862')),
    ).toEqual([]);
  });

  it('leaves out a citation that the end of the sentence has cut', () => {
    const text = 'Farmers sow beans between their rows of maize (Farm Survey. Annual Report).';

    expect(listQuestions(text, 'mention').map(([, prompt]) => prompt)).toContain(
      'Farmers sow beans between their rows of _____.',
    );
  });
});
