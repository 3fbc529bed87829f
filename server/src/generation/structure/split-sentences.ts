import type { Passage } from './types';

/** A full-width terminator, or another terminator that is followed by a space. */
const SENTENCE_END =
  /[。！？]+[」』）]?\s*|[.!?।؟]["”’)*]{0,4}(?:\[\^[\w-]{1,40}\])?\s+(?!\p{Ll}(?!\p{Lu}))/gu;

const ABBREVIATION_END =
  /(?:(?:^|[\s(])\p{Lu}|\p{L}\.\p{L}|\b(?:Mrs?|Ms|Dr|Prof|St|Jr|Gen|vs?|Figs?|No|al|approx|ca|cf|bzw|Evtl|ggf|vgl|inkl|ej|np)|\. )\.\s+$/u;

/** Abbreviations that are also words: "max. 20". */
const UNIT_END = /\b(?:max|mind?|art|ch|pp?)\.\s+$/i;

/** After an initial or an abbreviation, only such a word shows that a sentence begins. */
const SENTENCE_START = /^(?:The|This|These|That|It|They|There|An|In|For|If|When|But|However)\b/;

function hasOpenParenthesis(text: string): boolean {
  const openIndex = text.lastIndexOf('(');
  return openIndex > text.lastIndexOf(')') && text.length - openIndex < 200;
}

/** Returns the part of `passage` from `start` to `end`, without outer whitespace. */
export function slicePassage({ offset, excerpt }: Passage, start: number, end?: number): Passage {
  const part = excerpt.slice(start, end);
  return { offset: offset + start + part.length - part.trimStart().length, excerpt: part.trim() };
}

/** Returns the passage of `text` from the start of `first` to the end of `last`. */
export function joinPassages(text: string, first: Passage, last: Passage): Passage {
  return {
    offset: first.offset,
    excerpt: text.slice(first.offset, last.offset + last.excerpt.length),
  };
}

/** Leaves out a sentence in parentheses, which is an aside. */
export function splitSentences(passage: Passage): Passage[] {
  const sentences: Passage[] = [];
  let start = 0;
  for (const match of passage.excerpt.matchAll(SENTENCE_END)) {
    const end = match.index + match[0].length;
    const ending = passage.excerpt.slice(Math.max(start, end - 200), end);
    const isAbbreviation =
      ABBREVIATION_END.test(ending) && !SENTENCE_START.test(passage.excerpt.slice(end, end + 10));
    const precedesNumber = UNIT_END.test(ending) && /\d/.test(passage.excerpt.charAt(end));
    if (isAbbreviation || precedesNumber || hasOpenParenthesis(ending)) continue;
    sentences.push(slicePassage(passage, start, end));
    start = end;
  }
  sentences.push(slicePassage(passage, start));
  return sentences.filter(
    ({ excerpt }) =>
      /\p{L}/u.test(excerpt) && !/^\(\p{Lu}\P{Lu}(?:.*[.?]\)|[^)]*)$/su.test(excerpt),
  );
}
