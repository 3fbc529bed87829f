import { hasTag } from '../grammar/tokens';
import {
  hasEmphasizedLabel,
  type LabelledLine,
  parseGlossedLine,
  parseLabelledLine,
  parseRunInHeading,
} from '../structure/labelled-line';
import { joinPassages } from '../structure/split-sentences';
import type { Block, Passage } from '../structure/types';
import type { Material } from '../candidates/types';

export interface Entry extends LabelledLine {
  passage: Passage & { text: string };
}

/** Returns the label that starts `block`, and the first sentence after it. */
export function parseEntry(block: Block, material: Material): Entry | null {
  const [first, second] = block.sentences;
  if (!first) return null;
  const line = parseLabelledLine(first.text);
  if (line) return { ...line, passage: first };
  // In other languages, a capital may start a noun instead of a sentence.
  if (!material.isEnglish) return null;
  const gloss = block.kind === 'item' ? parseGlossedLine(first.text) : null;
  // A reminder such as "(ask the teacher about it)" starts with a verb.
  if (gloss && !hasTag(material.tokenize(gloss.value)[0], 'VERB', 'AUXILIARY', 'BE', 'PRONOUN'))
    return { ...gloss, passage: first };
  const passage =
    second && !hasEmphasizedLabel(first) ? joinPassages(material.text, first, second) : first;
  const heading = parseRunInHeading(passage);
  return heading && { ...heading, passage: { ...passage, text: first.text } };
}
