import { CLOZE_BLANK, MAX_CONCEPT_LENGTH } from '@riffle/domain';

import { type LabelledLine, parseLabelledLine } from '../structure/labelled-line';
import type { Block, Passage } from '../structure/types';
import { capitalizeText, countWords, incrementCount, removeFinalPunctuation } from '../text/words';
import { describeTerm } from './describe-term';
import { findListFacts } from './find-list-facts';
import { findWrittenQuestion, isQuestionOrAnswerLine } from './find-written-question';
import { isEditorialLabel, readLabel } from './labels';
import { createLiteralTerm } from './terms';
import type { Candidate, Material } from './types';

const MAX_TOPIC_LENGTH = 45;
const MAX_SUBJECT_WORD_COUNT = 7;
/** A line that recurs this often is part of the template of the notes: "Answer", "Keywords". */
const MIN_TEMPLATE_COUNT = 3;

const GLOSSARY = /\b(?:terms|definitions|vocabulary|concepts|glossary)\b/i;
const YEAR = /^(?:1\d|20)\d\d\.?$/;
const VALUE = /^[<>~≈]?\s?[-−+$€£]?\d[\d.,:/–-]*\s?(?:%|\S{1,12})?$/;

/** Returns the title of the block's parent if it is short and names a subject, or ''. */
function getTopic({ parent }: Block): string {
  const title = removeFinalPunctuation(parent?.text ?? '');
  return title.length > MAX_TOPIC_LENGTH || isEditorialLabel(title) || /[?？(=]/.test(title)
    ? ''
    : title;
}

function isLabelled(block: Block | undefined): boolean {
  return parseLabelledLine(block?.sentences[0]?.text ?? '') !== null;
}

/** "Boiling point: 78 °C" and "Location: liver" describe the subject of the line above. */
function findAttribute(block: Block, label: string, value: string): Candidate[] {
  const topic = getTopic(block);
  if (topic === '' || label.length < 3) return [];
  return [
    {
      concept: `${topic}: ${label}`,
      fact: { kind: 'open-question', prompt: `${topic} — ${label}?`, answer: value },
      confidence: VALUE.test(value) ? 0.85 : 1,
      passage: block,
      rule: 'attribute',
    },
  ];
}

/** "1066: Battle of Hastings", or the other way round. */
function findDate(
  passage: Passage,
  { label, value }: LabelledLine,
  { isEnglish }: Material,
): Candidate[] {
  const [year, event] = YEAR.test(label) ? [label, removeFinalPunctuation(value)] : [value, label];
  if (isEditorialLabel(event) || countWords(event) < 2) return [];
  const term = createLiteralTerm(removeFinalPunctuation(year), 'year');
  const prompt = isEnglish
    ? `Which year goes with “${capitalizeText(event)}”?`
    : `${CLOZE_BLANK}: ${event}`;
  const concept = event.slice(0, MAX_CONCEPT_LENGTH);
  return [
    {
      concept,
      fact: { kind: 'term-question', term, prompt },
      confidence: 1,
      passage,
      rule: 'date',
    },
  ];
}

function findLabelledFact(
  block: Block,
  isInSeries: boolean,
  labelCounts: Map<string, number>,
  material: Material,
): Candidate[] {
  const [sentence] = block.sentences;
  const line = sentence && parseLabelledLine(sentence.text);
  if (!sentence || !line) return [];
  const { label, value } = line;
  if (YEAR.test(label) || YEAR.test(value)) return findDate(sentence, line, material);
  const term = readLabel(label, material);
  const fact =
    term &&
    describeTerm(
      term,
      value,
      block.kind === 'item' && !GLOSSARY.test(getTopic(block)) ? getTopic(block) : '',
      material,
    );
  const isDefinition = fact?.kind === 'definition';
  const isAttribute = VALUE.test(value) || ((labelCounts.get(label) ?? 0) > 1 && !isDefinition);
  if (isAttribute) return isInSeries ? findAttribute(block, label, value) : [];
  if (!term || !fact) return [];

  // A single colon or dash follows many things other than a term.
  const isEntry = isInSeries || sentence.boldTerms.includes(label);
  const confidence = (isDefinition ? 1.2 : 1) - (isEntry ? 0 : 0.5);
  return [{ concept: term.text, fact, confidence, passage: sentence, rule: 'labelled line' }];
}

/** A line without a subject of its own describes the heading or the bullet above it. */
function findBulletFact(block: Block, material: Material): Candidate[] {
  const {
    parent,
    sentences: [sentence],
  } = block;
  if (!parent || !sentence || isLabelled(block) || !material.isEnglish) return [];
  const isLineOfNotes =
    block.kind === 'item' || !/\n\s*\n/.test(material.text.slice(parent.offset, block.offset));
  if (!isLineOfNotes || countWords(parent.text) > MAX_SUBJECT_WORD_COUNT) return [];

  const term = readLabel(removeFinalPunctuation(parent.text), material);
  const fact = term && describeTerm(term, sentence.text, '', material);
  if (!term || !fact) return [];
  const isFirst = parent.children[0] === block;
  if (fact.kind !== 'statement' && !(isFirst && fact.kind === 'definition')) return [];
  return [
    {
      concept: term.text,
      fact,
      confidence: isFirst ? 1.25 : 1.1,
      passage: sentence,
      rule: 'bullet',
    },
  ];
}

/** Finds the facts that the layout of notes expresses: labels, bullets, lists and questions. */
export function findOutlineFacts(material: Material): Candidate[] {
  const { blocks, isSpeech } = material;
  if (isSpeech) return [];
  const lineCounts = new Map<string, number>();
  const labelCounts = new Map<string, number>();
  for (const { text } of blocks) {
    incrementCount(lineCounts, text);
    incrementCount(labelCounts, parseLabelledLine(text)?.label ?? '');
  }
  const isTemplate = (block: Block | null): boolean =>
    (lineCounts.get(block?.text ?? '') ?? 0) >= MIN_TEMPLATE_COUNT;

  return blocks.flatMap((block, index) => {
    if (isTemplate(block)) return [];
    const [previous, next] = [blocks[index - 1], blocks[index + 1]];
    const writtenQuestions = findWrittenQuestion(block, previous, next, material);
    if (writtenQuestions.length > 0 || isQuestionOrAnswerLine(block)) return writtenQuestions;
    if (isTemplate(block.parent) && !material.isEnglish) return [];
    const isInSeries = [previous, next].some(
      (neighbour) =>
        neighbour?.kind === block.kind &&
        isLabelled(neighbour) &&
        (block.kind === 'item' || neighbour.sentences.length <= 3),
    );
    return [
      ...findLabelledFact(block, isInSeries, labelCounts, material),
      ...findBulletFact(block, material),
      ...findListFacts(block, material),
    ];
  });
}
