import type { Fact, LayoutCandidate, Material, Term } from '../candidates/types';
import { joinPassages } from '../structure/split-sentences';
import type { Block } from '../structure/types';
import { sampleEvenly } from '../text/sample-evenly';
import { measureOverlap } from '../text/stems';
import { isDictionaryWord } from '../text/word-rarity';
import { countWords, incrementCount, splitWords, UNSPACED_SCRIPT } from '../text/words';
import { describeTerm, isRemark } from './describe-term';
import { findTopic } from './find-topic';
import { DEFINITION_QUESTION, isDefinitionLabel, readLabel } from './labels';
import { isExampleLine, lowerFirstWord, trimNote } from './note-text';
import { findSubject, getTitle, isSlideTitle, isTemplateTitle } from './outline-context';
import { parseEntry } from './parse-entry';
import { isBarePhrase, rateEntry } from './rate-entry';

/** From this many described titles under one parent, the section is a glossary. */
const MIN_GLOSSARY_SIZE = 3;
/** Bounds the time spent on tagging. */
const MAX_TITLE_COUNT = 150;
const MIN_CLUE_WORD_COUNT = 4;
const MIN_UNSPACED_CLUE_LENGTH = 10;
const SUBJECT_WORD_COUNT = 4;
const MAX_SUMMARY_LINE_COUNT = 3;
const MAX_SUMMARY_LENGTH = 150;

const PRONOUN_START = /^(?:this|these|it|they) /i;

interface Note extends Omit<LayoutCandidate, 'concept' | 'confidence'> {
  title: Block;
  term: Term;
}

function isClue(text: string): boolean {
  return UNSPACED_SCRIPT.test(text)
    ? text.length >= MIN_UNSPACED_CLUE_LENGTH
    : countWords(text) >= MIN_CLUE_WORD_COUNT;
}

/** Sentence patterns read a paragraph that names its own subject. */
function isProse(block: Block, term: Term): boolean {
  const opening = block.text.split(' ', SUBJECT_WORD_COUNT).join(' ');
  return (
    block.kind === 'paragraph' &&
    !PRONOUN_START.test(opening) &&
    measureOverlap(term.text, opening) > 0.5
  );
}

function isAboutOtherSubject(term: Term, text: string, material: Material): boolean {
  return (
    /^(?:the|an?|there) /i.test(text) &&
    measureOverlap(term.text, text) === 0 &&
    describeTerm(term, text, '', material)?.kind !== 'definition'
  );
}

function readTitle(title: Block, material: Material): Term | null {
  const label = getTitle(title);
  if (isDefinitionLabel(label)) return findSubject(title, material);
  if (isTemplateTitle(title, material) || title.text.endsWith('.')) return null;
  return readLabel(DEFINITION_QUESTION.exec(label)?.[1] ?? label, material);
}

/** Lists the lines under `title` up to the first that has a label or a list of its own. */
function listPlainLines({ children }: Block, material: Material): Block[] {
  const endIndex = children.findIndex(
    (child) =>
      child.sentences.length === 0 ||
      child.marker !== null ||
      isExampleLine(child.text) ||
      parseEntry(child, material) !== null,
  );
  return endIndex === -1 ? children : children.slice(0, endIndex);
}

function startsWithCommonWord(text: string): boolean {
  const [, second = ''] = text.split(' ');
  return isDictionaryWord(splitWords(text)[0] ?? '') && !/^\p{Lu}\p{Ll}/u.test(second);
}

/** Joins the first bullets under a title, which together tell it from its neighbours. */
function summarizeLines(title: Block, term: Term, lines: Block[], material: Material): Note[] {
  const topic = findTopic(title, material);
  const parts: string[] = [];
  let lastLine: Block | undefined;
  for (const line of lines.slice(0, MAX_SUMMARY_LINE_COUNT)) {
    const text = line.sentences[0]?.text ?? '';
    const fitsSummary = parts.join('; ').length + text.length <= MAX_SUMMARY_LENGTH;
    const isSubtitle = line.children.length > 0 && !isClue(text);
    if (line.kind !== 'item' || isSubtitle || !fitsSummary || !isRemark(text, material)) break;
    parts.push(
      material.isEnglish && lastLine && startsWithCommonWord(text)
        ? lowerFirstWord(trimNote(text))
        : trimNote(text),
    );
    lastLine = line;
  }
  // Bullets of a word or two are the members of a list.
  if (!lastLine || parts.length < 2 || !parts.some(isClue)) return [];
  const fact = {
    kind: 'description',
    term,
    description: parts.join('; '),
    topic,
    isRemark: true,
  } as const;
  const passage = joinPassages(material.text, title, lastLine);
  return [{ title, term, fact, passage, rule: 'summary' }];
}

function readNotes(title: Block, material: Material): Note[] {
  const lines = listPlainLines(title, material);
  const [firstLine] = lines;
  const sentence = firstLine?.sentences[0];
  const term = sentence && readTitle(title, material);
  if (!term || isProse(firstLine, term)) return [];

  const fact = describeTerm(term, sentence.text, findTopic(title, material), material);
  // A paragraph may begin with any remark. Only its wording can show that it defines the title.
  const opensProse = firstLine.kind === 'paragraph' && firstLine.sentences.length > 1;
  if (!fact || (fact.kind !== 'definition' && opensProse)) return [];
  // After an article, whatever is no definition is a sentence about something else.
  if (
    fact.kind === 'description' &&
    material.isEnglish &&
    isAboutOtherSubject(term, sentence.text, material)
  )
    return [];
  const passage = joinPassages(material.text, title, sentence);
  const note = { title, term, fact, passage, rule: 'bullet' };
  if (fact.kind === 'definition') return [note];
  const isTooShort = fact.kind === 'description' && !isClue(fact.description);
  return [...(isTooShort ? [] : [note]), ...summarizeLines(title, term, lines, material)];
}

/** A bold line with one sentence under it is set like an entry of a glossary. */
function isBoldEntry({ excerpt, children: [child] }: Block): boolean {
  return excerpt.startsWith('**') && child?.sentences.length === 1 && child.text.endsWith('.');
}

function isVagueClue(fact: Fact): boolean {
  return (
    fact.kind === 'statement' && !fact.reverse && countWords(fact.predicate) <= MIN_CLUE_WORD_COUNT
  );
}

/** Finds the lines without a subject, which describe the heading or the bullet above them. */
export function findBulletFacts(blocks: Block[], material: Material): LayoutCandidate[] {
  const titles = sampleEvenly(
    blocks.filter(({ children }) => children.length > 0),
    MAX_TITLE_COUNT,
  );
  const notes = titles.flatMap((title) => readNotes(title, material));
  const entryCounts = new Map<Block | null, number>();
  for (const title of new Set(notes.map((note) => note.title)))
    incrementCount(entryCounts, title.parent);

  return notes.map(({ title, term, fact, passage, rule }) => {
    const isInGlossary =
      isBoldEntry(title) ||
      (!isSlideTitle(title) && (entryCounts.get(title.parent) ?? 0) >= MIN_GLOSSARY_SIZE);
    const confidence = rateEntry(
      term,
      fact,
      [
        [isInGlossary, 0.1],
        [!isInGlossary && isBarePhrase(fact), -0.15],
        [isVagueClue(fact), -0.2],
      ],
      material,
    );
    return { concept: term.text, fact, confidence, passage, rule };
  });
}
