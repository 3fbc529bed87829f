import type { CardContent } from '@riffle/domain';

/** Sorts the options, so that the stored position says nothing about the answer. */
export function arrangeOptions(
  answer: string,
  distractors: string[],
): Pick<CardContent, 'options' | 'correctIndex'> {
  const options = [answer, ...distractors].sort((first, second) =>
    first.localeCompare(second, 'en', { numeric: true }),
  );
  return { options, correctIndex: options.indexOf(answer) };
}
