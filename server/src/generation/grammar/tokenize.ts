import { FUNCTION_WORD_TAGS } from './function-words';
import { createWordTagger } from './tag-words';
import type { Tag, Token } from './types';

/** A pointer to a figure or to another part of the source: ", as shown in Figure 2.1". */
const CROSS_REFERENCE =
  /,? (?:as |also |which (?:is|are) |and (?:is|are) )?(?:(?:shown|illustrated|seen|depicted|listed|summarized) in|such as|like|as in) (?:Figure|Table) \d+(?:\.\d+)?[a-z]?,?/g;

const HYPHENATED_MODIFIER = /-(?:\p{L}+(?:ed|ing)|up|down|in|out|off|on|like|term|bound)$/u;
const REFERENCE_INSERTION =
  /, (?:(?:[a-z]+ed [^,]{0,40} in |see |as you can see in )?(?:Figure|Table) [\d.]+|as (?:we )?\w+ (?:earlier|above)),/g;
const OPENING_CROSS_REFERENCE =
  /^As (?:can be |(?:we|you) (?:have )?)?(?:\w+ly )?(?:seen|saw|shown|illustrated|noted|discussed|described|indicated|mentioned|learned)\b[^,]{0,60}, /;

const NAMING_ASIDE = / \(((?:called|known as) [\p{L} -]{1,40})\)/gu;
/** "the pressure, P, is" */
const SYMBOL_INSERTION =
  /(?<=[a-z]), (\p{sc=Greek}\p{L}{0,3}|[a-zA-Z]|[A-Z][a-z]),(?= (?:is|are|that|of|which)\b)/gu;
/** A full stop inside a citation has ended the sentence early. */
const UNCLOSED_ASIDE = / \([^()]*$/;
const ASIDE = /\s[([]((?:[^()[\]]|\([^()]*\))*)[)\]]/g;
const TOKEN = /(\s*["“‘]*)([,;:—!?]|(?<= )[-–](?= )|[^\s,;:—!?"“”]+(?:[,:]\d+)*)(["”]*)/g;

function chooseTag(text: string, libraryTag: Tag, previousText?: string): Tag {
  if (text === 'I' && !/^\p{Lu}|^(?:type|class|phase|stage)$/u.test(previousText ?? ''))
    return 'PRONOUN';
  const isFirst = previousText === undefined;
  const word = text.toLowerCase().replace('’', "'");
  const functionTag = FUNCTION_WORD_TAGS.get(word);
  if (!/[\p{L}\p{N}&]/u.test(text)) return 'PUNCTUATION';
  if (functionTag && (isFirst || !/^\p{Lu}+$/u.test(text))) return functionTag;
  if (/(?:'s|s')$/.test(word)) return 'GENITIVE';
  if (/^[-−+$€£]?\d[\d.,–-]*(?:%|s)?$/.test(text)) return 'NUMBER';
  if (/^\p{Lu}/u.test(text) && !isFirst && !/-\p{Ll}+$/u.test(text)) return 'NAME';
  return HYPHENATED_MODIFIER.test(word) ? 'ADJECTIVE' : libraryTag;
}

/** Returns `text` without its asides, and each aside by the offset at which it stood. */
function extractAsides(text: string): { body: string; asides: Map<number, string> } {
  const asides = new Map<number, string>();
  let removedLength = 0;
  const body = text.replace(ASIDE, (match: string, aside: string, offset: number) => {
    asides.set(offset - removedLength, aside);
    removedLength += match.length;
    return '';
  });
  return { body, asides };
}

/** Splits an English sentence into tagged tokens, without its final full stop. */
export function tokenizeSentence(sentence: string): Token[] {
  const { body, asides } = extractAsides(
    sentence
      .replace(OPENING_CROSS_REFERENCE, '')
      .replace(CROSS_REFERENCE, '')
      .replace(REFERENCE_INSERTION, '')
      .replace(UNCLOSED_ASIDE, '')
      .replace(NAMING_ASIDE, ', $1,')
      .replace(SYMBOL_INSERTION, ' ($1)')
      .replace(/,([,.])/g, '$1')
      .replace(/(?<!\.\p{Lu}|etc)\.(["”’]?)$/u, '$1')
      .replace(/‘([^’]+)’/g, '“$1”'),
  );
  const tagWord = createWordTagger(body);
  return [...body.matchAll(TOKEN)].map((match, index, matches) => {
    const [, prefix = '', text = '', suffix = ''] = match;
    const start = match.index + prefix.length;
    const end = match.index + match[0].length;
    const { tag, entity } = tagWord(text, start);
    return {
      text,
      word: text.toLowerCase().replace('’', "'"),
      tag: chooseTag(text, tag, matches[index - 1]?.[2]),
      prefix,
      suffix,
      aside: asides.get(end) ?? null,
      entity,
    };
  });
}
