import { MAX_CONCEPT_LENGTH } from '../limits';
import { cardContentSchema, normalizeCardContent } from './card-content';

function getConcept(prompt: string, concept = ''): string {
  const card = cardContentSchema.parse({ type: 'flash', prompt, answer: 'Answer', concept });
  return normalizeCardContent(card).concept;
}

describe('the concept of a normalized card', () => {
  it('stays as given', () => {
    expect(getConcept('What divides a nucleus?', 'Mitosis')).toBe('Mitosis');
  });

  it('defaults to a prompt that fits MAX_CONCEPT_LENGTH', () => {
    const prompt = 'Which of the following statements best describes the role of the ribosome?';

    expect(getConcept(prompt)).toBe(prompt);
  });

  it('differs for 1,000 long prompts that differ only in the middle', () => {
    const filler = 'Read the passage. '.repeat(20);
    const prompts = Array.from({ length: 1_000 }, (_, index) => `${filler}${index}${filler}`);

    expect(new Set(prompts.map((prompt) => getConcept(prompt))).size).toBe(1_000);
  });

  it('is equal for equal long prompts', () => {
    const prompt = 'Read the passage. '.repeat(20);

    expect(getConcept(prompt)).toBe(getConcept(prompt));
  });

  it.each(['', 'a'])('keeps surrogate pairs whole after the prefix "%s"', (prefix) => {
    expect(getConcept(prefix + '🧬'.repeat(200))).toMatch(/🧬… #\w+$/u);
  });

  it.each(['a', '🧬'])('fits MAX_CONCEPT_LENGTH for a long prompt of %s', (character) => {
    expect(getConcept(character.repeat(200)).length).toBeLessThanOrEqual(MAX_CONCEPT_LENGTH);
  });
});
