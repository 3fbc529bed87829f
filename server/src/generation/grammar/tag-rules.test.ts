import { describe, expect, it } from 'vitest';

import { parseDocument } from '../structure/parse-document';
import { analyzeSentences } from './analyze-sentences';
import { TAG_RULES } from './tag-rules';

const TAG_PATTERNS: Record<string, string> = { noun: 'NOUN|PLURAL', verb: 'VERB|PRESENT' };

describe('TAG_RULES', () => {
  it.each(TAG_RULES)('tags the marked word of $example as $tag', ({ example, tag }) => {
    const markedWord = /\[(.+)\]/.exec(example)![1]!.toLowerCase();

    const { clauses } = analyzeSentences(parseDocument(example.replace(/[[\]]/g, ''), 'note'));

    const token = clauses[0]?.tokens.find(({ word }) => word === markedWord);
    expect(token?.tag).toMatch(new RegExp(`^(${TAG_PATTERNS[tag] ?? tag})$`));
  });
});
