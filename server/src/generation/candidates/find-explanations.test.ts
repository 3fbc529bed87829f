import { describe, expect, it } from 'vitest';

import { listQuestions } from '../../../test/generation';

describe('an explanation that no sentence pattern reads', () => {
  it('can be a noun phrase', () => {
    const text =
      'Historians reserve the word serfdom for a system that binds peasants to the land of a lord.';

    expect(
      listQuestions(text, 'explaining phrase').map(([concept, , answer]) => [concept, answer]),
    ).toContainEqual(['serfdom', 'A system that binds peasants to the land of a lord.']);
  });

  it('can be a clause', () => {
    const text =
      'In cross-pollination, insects carry pollen between the flowers of different plants.';

    expect(listQuestions(text, 'explaining clause')).toContainEqual([
      'cross-pollination',
      'What is meant by “cross-pollination”?',
      'Insects carry pollen between the flowers of different plants.',
    ]);
  });

  it('can be the predicate of the term', () => {
    const text = 'A hygrometer measures the amount of water vapor in the air.';

    expect(listQuestions(text, 'explaining predicate')).toContainEqual([
      'hygrometer',
      'What measures the amount of water vapor in the air?',
      'hygrometer',
    ]);
  });

  it('can be the previous clause', () => {
    const text =
      'Wind slowly wears away exposed rock with blown sand. This process is known as abrasion.';

    expect(listQuestions(text, 'explaining previous clause')).toEqual([
      [
        'abrasion',
        'What is meant by “abrasion”?',
        'Wind slowly wears away exposed rock with blown sand.',
      ],
    ]);
  });

  it('is not a previous clause that only mentions the named thing', () => {
    const text =
      'The circulation of magma requires enormous heat from the core. This circulation is called convection.';

    expect(listQuestions(text, 'explaining previous clause')).toEqual([]);
  });
});
