import { parseLabelledLine } from '../structure/labelled-line';
import { listAncestors } from '../structure/link-blocks';
import { PLAIN_HEADING_LEVEL } from '../structure/parse-lines';
import type { Block } from '../structure/types';
import { removeFinalPunctuation } from '../text/words';
import { isAspectLabel, isEditorialLabel, readLabel } from './labels';
import type { Material, Term } from '../candidates/types';

const MAX_NOTE_SENTENCE_COUNT = 3;

const NUMBERING =
  /^(?:(?:-|[Cc]h\. \d+|\d{1,2}(?:\.\d+)*[.)]|\d{1,2}(?:\.\d+)+|[IVX]+\.|[A-Za-z][.)]) |[(（]?[\d一二三四五六七八九十]{1,2}[、）)] ?)/u;
const CONTINUATION_MARK = / ?[(–-]? ?\bcont(?:inued|['’]?d)?\.?\)?$| \(\d(?:\/\d)?\)$| notes$/i;
const EXAMPLE_TITLE =
  /\b(?:example|case study|scenario|exercise|practice|demo|activity \d)\b|^case\b/i;
const SECTION_TITLES = {
  glossary: /\b(?:definitions?|glossary|vocab\w*|terminology|terms|(?:key|basic|core) concepts)\b/i,
  classification:
    /\b(?:types|kinds|forms|classes|categories|stages|phases|components|parts|levels)\b/i,
  /** "Farming: spraying crops" under "Uses of drones" does not define farming. */
  discussion:
    /\b(?:applications|uses|(?:dis)?advantages|benefits|challenges|factors|effects|impacts?|considerations|relationships?|examples|tips)\b/i,
};

/** Returns the text of a heading or a lead-in line without numbering such as "Unit 2:". */
export function getTitle({ text }: Pick<Block, 'text'>): string {
  const title = removeFinalPunctuation(text).replace(NUMBERING, '').replace(CONTINUATION_MARK, '');
  const line = parseLabelledLine(title);
  return line && isEditorialLabel(line.label) ? line.value : title;
}

const templateTitlesByDocument = new WeakMap<Block[], Set<string>>();

function listTemplateTitles(blocks: Block[]): Set<string> {
  const cachedTitles = templateTitlesByDocument.get(blocks);
  if (cachedTitles) return cachedTitles;
  const titles = new Set<string>();
  const parentTexts = new Map<string, string>();
  for (const { text, parent, children } of blocks) {
    if (children.length === 0 || !parent) continue;
    if ((parentTexts.get(text) ?? parent.text) !== parent.text) titles.add(text);
    parentTexts.set(text, parent.text);
  }
  templateTitlesByDocument.set(blocks, titles);
  return titles;
}

/** A title that recurs under several subjects, as "Habitat" does under each animal, names none. */
export function isTemplateTitle({ text }: Block, { blocks }: Material): boolean {
  return listTemplateTitles(blocks).has(text);
}

/** Heading levels that come from font sizes are unreliable, so a nearer title may be the subject. */
function followsOtherSubject({ parent, offset }: Block, material: Material): boolean {
  return (parent?.children ?? []).some(
    (sibling) =>
      sibling.kind === 'heading' &&
      sibling.offset < offset &&
      readLabel(getTitle(sibling), material) !== null &&
      !isTemplateTitle(sibling, material),
  );
}

/** Returns the term that the line above `block` names. Titles such as "Overview" are skipped. */
export function findSubject(block: Block, material: Material): Term | null {
  // Plain text does not show the level of a heading, so "Causes" has no parent there.
  const parent =
    block.parent ??
    (block.kind === 'heading' && block.level === PLAIN_HEADING_LEVEL
      ? material.blocks.findLast(({ kind, offset }) => kind === 'heading' && offset < block.offset)
      : undefined);
  if (!parent || followsOtherSubject(block, material)) return null;
  const title = getTitle(parent);
  const label = parent.kind === 'heading' ? title : (parseLabelledLine(title)?.label ?? title);
  const isSkipped = isEditorialLabel(label) || (isAspectLabel(label) && !block.parent);
  if (isSkipped) return findSubject(parent, material);
  return isTemplateTitle(parent, material) ? null : readLabel(label, material);
}

/** What the title directly above `block` says about the labels under it. */
export function getSectionKind({ parent }: Block): keyof typeof SECTION_TITLES | undefined {
  const kinds = ['glossary', 'classification', 'discussion'] as const;
  return kinds.find((kind) => SECTION_TITLES[kind].test(parent?.text ?? ''));
}

export function isLongParagraph({ kind, sentences }: Block): boolean {
  return kind === 'paragraph' && sentences.length > MAX_NOTE_SENTENCE_COUNT;
}

/** The details of a worked example are not worth learning. */
export function isInExample(block: Block): boolean {
  return listAncestors(block).some(({ text }) => EXAMPLE_TITLE.test(text));
}

/** Returns the blocks of the same kind directly before and after `block` under its parent. */
export function listNeighbours(block: Block, { blocks }: Material): Block[] {
  const siblings = block.parent?.children ?? blocks;
  const index = siblings.indexOf(block);
  return [siblings[index - 1], siblings[index + 1]].filter(
    (sibling): sibling is Block => sibling?.kind === block.kind,
  );
}

/** Each slide has a top-level heading, whether or not it is parallel to those of other slides. */
export function isSlideTitle({ kind, level }: Block): boolean {
  return kind === 'heading' && level === 1;
}
