import type { Block, Passage } from '../structure/types';
import { sampleEvenly } from '../text/sample-evenly';
import { measureOverlap } from '../text/stems';
import { countWords, incrementCount } from '../text/words';
import { describeTerm } from './describe-term';
import { DEFINITION_LABEL, readLabel } from './labels';
import {
  findSubject,
  getTitle,
  isLongParagraph,
  isSlideTitle,
  isTemplateTitle,
} from './outline-context';
import { parseEntry } from './parse-entry';
import { isBarePhrase, rateEntry } from './rate-entry';
import type { LayoutCandidate, Fact, Material, Term } from '../candidates/types';

/** From this many titles with a definition under one parent, the section is a glossary. */
const MIN_GLOSSARY_SIZE = 3;
/** Bounds the time spent on tagging. */
const MAX_TITLE_COUNT = 300;
const MIN_CLUE_WORD_COUNT = 5;
const SUBJECT_WORD_COUNT = 4;

const PRONOUN_START = /^(?:this|these|it|they) /i;

interface Note {
  title: Block;
  term: Term;
  fact: Fact;
  passage: Passage;
  isFirst: boolean;
}

/** Sentence patterns read a long paragraph, and a sentence that names its own subject. */
function isProse(block: Block, term: Term): boolean {
  if (block.kind !== 'paragraph') return false;
  const opening = block.text.split(' ', SUBJECT_WORD_COUNT).join(' ');
  return (
    isLongParagraph(block) ||
    (!PRONOUN_START.test(opening) && measureOverlap(term.text, opening) > 0.5)
  );
}

/** Reads the lines under `title` up to the first that has a subject of its own. */
function readNotes(title: Block, material: Material): Note[] {
  const label = getTitle(title);
  const term = DEFINITION_LABEL.test(label)
    ? findSubject(title, material)
    : readLabel(label, material);
  if (!term || (isTemplateTitle(title, material) && !DEFINITION_LABEL.test(label))) return [];

  const notes: Note[] = [];
  for (const child of title.children) {
    const [passage] = child.sentences;
    if (!passage || child.marker !== null || parseEntry(child, material)) break;
    if (isProse(child, term)) break;
    const fact = describeTerm(term, passage.text, '', material);
    const isFirst = notes.length === 0;
    if (fact?.kind !== 'statement' && !(isFirst && fact?.kind === 'definition')) break;
    notes.push({ title, term, fact, passage, isFirst });
  }
  return notes;
}

function isVagueClue(fact: Fact): boolean {
  return (
    fact.kind === 'statement' && !fact.reverse && countWords(fact.predicate) < MIN_CLUE_WORD_COUNT
  );
}

/** Finds the lines without a subject, which describe the heading or the bullet above them. */
export function findBulletFacts(blocks: Block[], material: Material): LayoutCandidate[] {
  if (!material.isEnglish) return [];
  const titles = sampleEvenly(
    blocks.filter(({ children }) => children.length > 0),
    MAX_TITLE_COUNT,
  );
  const notes = titles.flatMap((title) => readNotes(title, material));
  const entryCounts = new Map<Block | null, number>();
  for (const { title, isFirst } of notes) if (isFirst) incrementCount(entryCounts, title.parent);

  return notes.map(({ title, term, fact, passage, isFirst }) => {
    const isInGlossary =
      !isSlideTitle(title) && (entryCounts.get(title.parent) ?? 0) >= MIN_GLOSSARY_SIZE;
    const confidence = rateEntry(
      term,
      fact,
      [
        [isInGlossary, 0.1],
        [!isInGlossary && isBarePhrase(fact), -0.15],
        [isVagueClue(fact), -0.2],
        [!isFirst, -0.02],
      ],
      material,
    );
    return { concept: term.text, fact, confidence, passage, rule: 'bullet' };
  });
}
