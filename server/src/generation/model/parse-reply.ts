import { CARD_TYPES, MAX_OPTION_COUNT } from '@riffle/domain';
import { z } from 'zod';

import { parseJson } from '../../parse-json';
import { arrangeOptions } from '../distractors/arrange-options';
import type { GeneratedCard } from '../types';

const replySchema = z.object({ cards: z.array(z.unknown()) });

const replyCardSchema = z.object({
  excerpt: z.string().trim(),
  concept: z.string(),
  type: z.enum(CARD_TYPES),
  prompt: z.string(),
  answer: z.string(),
  distractors: z.array(z.string()).default([]),
  explanation: z.string().nullable().default(null),
});

/** Returns `excerpt` with the whitespace that it has in `material`: models join broken lines. */
function restoreWhitespace(excerpt: string, material: string): string {
  const words = excerpt.split(/\s+/).map((word) => word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  return new RegExp(words.join('\\s+')).exec(material)?.[0] ?? excerpt;
}

/** Returns the well-formed cards of a model's reply about `material`; none for malformed JSON. */
export function parseReply(content: string, material: string): GeneratedCard[] {
  const reply = parseJson(replySchema, content.replace(/^\s*<think>.*?<\/think>/s, ''));
  return (reply?.cards ?? []).flatMap((replyCard) => {
    const result = replyCardSchema.safeParse(replyCard);
    if (!result.success) return [];
    const { distractors, excerpt, ...card } = result.data;
    return {
      ...card,
      ...arrangeOptions(card.answer, distractors.slice(0, MAX_OPTION_COUNT - 1)),
      excerpt: restoreWhitespace(excerpt, material),
    };
  });
}
