import { createSeededRandom, shuffleOptionIndexes } from './shuffle';

function presentOptions(options: string[], presentationCount: number): number[][] {
  const random = createSeededRandom(1);
  return Array.from({ length: presentationCount }, () => shuffleOptionIndexes(options, random));
}

describe('shuffleOptionIndexes', () => {
  const options = ['Nucleus', 'Ribosome', 'Lysosome', 'Vacuole'];

  it('returns every index once', () => {
    expect(shuffleOptionIndexes(options, createSeededRandom(1)).sort()).toEqual([0, 1, 2, 3]);
  });

  it.each([0, 1, 2, 3])('shows the answer at index %i 70 to 130 times in 400', (displayIndex) => {
    const orders = presentOptions(options, 400);

    const presentationCount = orders.filter((order) => order[displayIndex] === 0).length;
    expect(presentationCount).toBeGreaterThanOrEqual(70);
    expect(presentationCount).toBeLessThanOrEqual(130);
  });

  it.each(['All of the above', 'none of the above.'])('keeps "%s" last', (option) => {
    const orders = presentOptions(['Nucleus', option, 'Lysosome'], 20);

    expect(new Set(orders.map((order) => order[2]))).toEqual(new Set([1]));
  });

  it('repeats its order for the same seed', () => {
    expect(presentOptions(options, 5)).toEqual(presentOptions(options, 5));
  });
});
