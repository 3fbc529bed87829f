import { parseLabelledLine } from '../structure/labelled-line';
import type { Block } from '../structure/types';
import { countWords, removeFinalPunctuation } from '../text/words';
import { describeTerm } from './describe-term';
import { findListFacts } from './find-list-facts';
import { findWrittenQuestion } from './find-written-question';
import { isEditorialLabel, readLabel } from './labels';
import type { Candidate, Material } from './types';

const VALUE = /^[<>~≈]?\s?[-−+$€£]?\d[\d.,:/–-]*\s?(?:%|\S{1,12})?$/;

/** "Boiling point: 78 °C" and "Location: liver" describe the subject of the line above. */
function findAttribute(
  block: Block,
  label: string,
  value: string,
  material: Material,
): Candidate[] {
  const subject = removeFinalPunctuation(block.parent?.text ?? '');
  if (subject === '' || subject.length > 60 || isEditorialLabel(subject)) return [];
  return [
    {
      concept: `${subject}: ${label}`,
      fact: { kind: 'open-question', prompt: `${subject} — ${label}?`, answer: value },
      confidence: material.isEnglish && VALUE.test(value) ? 0.8 : 1,
      passage: block,
      rule: 'attribute',
    },
  ];
}

function findLabelledFact(
  block: Block,
  repeatedLabels: Set<string>,
  material: Material,
): Candidate[] {
  const [sentence] = block.sentences;
  const line = sentence && parseLabelledLine(sentence.text);
  if (!sentence || !line) return [];
  const { label, value } = line;
  if (repeatedLabels.has(label) || VALUE.test(value))
    return findAttribute(block, label, value, material);

  const term = readLabel(label, material);
  const fact = term && describeTerm(term, value, material);
  if (!term || !fact) return [];
  // In running prose, a colon follows many things other than a term.
  const isInProse =
    block.kind === 'paragraph' && block.sentences.length > 2 && sentence.boldTerms.length === 0;
  const confidence = (fact.kind === 'definition' ? 1.2 : 1.05) - (isInProse ? 0.5 : 0);
  return [{ concept: term.text, fact, confidence, passage: sentence, rule: 'labelled line' }];
}

/** A line without a subject of its own describes the heading or the bullet above it. */
function findBulletFact(block: Block, material: Material): Candidate[] {
  const {
    parent,
    sentences: [sentence],
  } = block;
  if (!parent || !sentence || parseLabelledLine(sentence.text) || !material.isEnglish) return [];
  const isFragment =
    block.kind === 'item' || (block.sentences.length === 1 && !block.text.endsWith('.'));
  const term =
    isFragment &&
    countWords(parent.text) <= 6 &&
    readLabel(removeFinalPunctuation(parent.text), material);
  const fact = term && describeTerm(term, sentence.text, material);
  if (!term || !fact) return [];
  const isFirst = parent.children[0] === block;
  if (fact.kind !== 'statement' && !(isFirst && fact.kind === 'definition')) return [];
  const confidence = isFirst ? 1.05 : 1;
  return [{ concept: term.text, fact, confidence, passage: sentence, rule: 'bullet' }];
}

function findRepeatedLabels(blocks: Block[]): Set<string> {
  const labels = blocks.flatMap(({ text }) => parseLabelledLine(text)?.label ?? []);
  const seenLabels = new Set<string>();
  return new Set(labels.filter((label) => seenLabels.has(label) || !seenLabels.add(label)));
}

/** Finds the facts that the layout of notes expresses: labels, bullets, lists and questions. */
export function findOutlineFacts(material: Material): Candidate[] {
  if (material.isSpeech) return [];
  const repeatedLabels = findRepeatedLabels(material.blocks);
  return material.blocks.flatMap((block, index) => {
    const writtenQuestions = findWrittenQuestion(block, material.blocks[index + 1], material);
    if (writtenQuestions.length > 0 || /^(?:Q|A|Question|Answer)\d*:/.test(block.text))
      return writtenQuestions;
    return [
      ...findLabelledFact(block, repeatedLabels, material),
      ...findBulletFact(block, material),
      ...findListFacts(block, material),
    ];
  });
}
