import { hasEmphasizedLabel, parseLabelledLine } from '../structure/labelled-line';
import type { Block } from '../structure/types';
import { sampleEvenly } from '../text/sample-evenly';
import { incrementCount, splitWords } from '../text/words';
import { askForAttribute } from './ask-for-attribute';
import { describeTerm } from './describe-term';
import { findDate, isTimelineEntry } from './find-date';
import { findFormula } from './find-formula';
import { findTopic } from './find-topic';
import { isAspectLabel, isDefinitionLabel, isEditorialLabel, readLabel } from './labels';
import { isExampleLine, isVerbal, lowerFirstWord } from './note-text';
import {
  findSubject,
  getSectionKind,
  getTitle,
  isLongParagraph,
  listNeighbours,
} from './outline-context';
import { type Entry, parseEntry } from './parse-entry';
import { isBarePhrase, isTechnicalWord, rateEntry } from './rate-entry';
import { AUTHORED_CONFIDENCE, type Signal, sumSignals } from './sum-signals';
import type { LayoutCandidate, Material } from '../candidates/types';

/** Tagging takes most of the time, so a long glossary is read in part. */
const MAX_ENTRY_COUNT = 200;
const MAX_ATTRIBUTE_LENGTH = 200;
/** Below this share of lines that define or state something, the author's colons join any two thoughts. */
const MIN_GLOSSARY_SHARE = 1 / 3;
/** From this share, the other lines are entries too, whatever their wording. */
const CLEAR_GLOSSARY_SHARE = 0.6;
const MIN_GLOSSARY_ENTRY_COUNT = 3;

const GLOSSARY_TITLE =
  /^(?:(?:key|basic|some) )?(?:definitions|glossary|vocabulary|terminology|terms)$/i;
const QUANTITY = /^[<>~≈]?\s?[-−+$€£]?\d[\d.,:/–-]*\s?(?:%|\S{1,12})?$/;
/** These labels usually continue an argument instead of describing the subject above. */
const DISCOURSE_LABEL = /^(?:example|result|reason|problem|outcome|effect|goal|step|type)$/i;

/** "Boiling point: 78 °C" and "Location: neck" describe the subject of the line above. */
function findAttribute(block: Block, entry: Entry, material: Material): LayoutCandidate[] {
  const { label, value, passage } = entry;
  const [attribute = '', owner] = material.isEnglish ? label.split(/ of (.+)/) : [label];
  const subject = owner ? readLabel(owner, material) : findSubject(block, material);
  const prompt = subject && askForAttribute(subject, attribute, material);
  const isAnswer = (isVerbal(value) || QUANTITY.test(value)) && !/[?？:：]$/.test(value);
  if (
    !prompt ||
    !isAnswer ||
    isExampleLine(value) ||
    /^\w{1,2}$/.test(label) ||
    value.length > MAX_ATTRIBUTE_LENGTH
  )
    return [];
  const isProperty = isAspectLabel(label) && (owner !== undefined || !DISCOURSE_LABEL.test(label));
  const isOneOfMany = /[^is]s$/.test(attribute) && !/[,;/]| and /.test(value);
  // A lone figure under a subject is data from an example more often than a property.
  const isFigure = QUANTITY.test(value) && !/\p{L}/u.test(value);
  if (!isProperty && (isEditorialLabel(label) || isFigure)) return [];
  return [
    {
      concept: `${subject.text}: ${material.isEnglish ? lowerFirstWord(attribute) : attribute}`,
      fact: { kind: 'open-question', prompt, answer: value },
      confidence: isProperty && !isOneOfMany ? 0.75 : 0.35,
      passage,
      rule: 'attribute',
    },
  ];
}

function listNeighbourLabels(block: Block, material: Material): string[] {
  return listNeighbours(block, material)
    .filter((neighbour) => !isLongParagraph(neighbour))
    .flatMap((neighbour) => parseEntry(neighbour, material)?.label ?? []);
}

/** "Warm front" and "cold front" are two kinds of one thing. */
function areParallel(label: string, otherLabel: string): boolean {
  const words = splitWords(label);
  return words.length > 1 && label !== otherLabel && words.at(-1) === splitWords(otherLabel).at(-1);
}

/** `labelCounts` counts the values of each label. */
function findLabelledFact(
  block: Block,
  labelCounts: Map<string, number>,
  material: Material,
): LayoutCandidate[] {
  const entry = parseEntry(block, material);
  if (!entry) return [];
  const { label, value, passage } = entry;
  if (isTimelineEntry(entry)) return findDate(entry, passage, material);
  const formulas = findFormula(entry, material);
  if (formulas.length > 0) return formulas;

  const isAnnounced = isDefinitionLabel(label);
  const term = isAnnounced ? findSubject(block, material) : readLabel(label, material);
  const fact =
    term && describeTerm(term, value, isAnnounced ? '' : findTopic(block, material), material);
  // Notes may define a term twice, but a label with more values is a property of several subjects.
  const isRecurring = (labelCounts.get(label) ?? 0) > (fact?.kind === 'definition' ? 2 : 1);
  const neighbourLabels = listNeighbourLabels(block, material);
  const isInSeries = neighbourLabels.length > 0;
  if (!isAnnounced && (isRecurring || isAspectLabel(label) || QUANTITY.test(value)))
    return isInSeries || block.kind === 'item' ? findAttribute(block, entry, material) : [];
  if (!term || !fact) return [];

  const isMarked = isAnnounced || hasEmphasizedLabel(passage);
  const isIsolated = !isMarked && !isInSeries;
  const signals: Signal[] = [
    [!isIsolated, 0.1],
    [isMarked && isInSeries, 0.06],
    [material.isEnglish && neighbourLabels.some((other) => areParallel(label, other)), 0.08],
    // The other kinds make good options for a sentence that describes one of them.
    [fact.kind === 'description' && getSectionKind(block) === 'classification', 0.28],
    [getSectionKind(block) === 'discussion', -0.3],
    // In prose, a colon or a dash follows many things other than a term.
    [isIsolated && block.sentences.length > 1, -0.25],
  ];
  const isInGlossary =
    isInSeries && GLOSSARY_TITLE.test(block.parent ? getTitle(block.parent) : '');
  const confidence = isInGlossary ? AUTHORED_CONFIDENCE : rateEntry(term, fact, signals, material);
  return [{ concept: term.text, fact, confidence, passage, rule: 'labelled line' }];
}

/** Finds the facts of "label: value" lines: definitions, properties and dates. */
export function findLabelledFacts(blocks: Block[], material: Material): LayoutCandidate[] {
  const entries = sampleEvenly(
    blocks.filter((block) => parseEntry(block, material)),
    MAX_ENTRY_COUNT,
  );
  const lines = [...new Set(entries.flatMap(({ sentences }) => sentences[0]?.text ?? []))].flatMap(
    (text) => parseLabelledLine(text) ?? [],
  );
  const labelCounts = new Map<string, number>();
  for (const { label } of lines) incrementCount(labelCounts, label);

  const candidates = entries.flatMap((block) => findLabelledFact(block, labelCounts, material));
  const entryCount = candidates.filter(({ fact }) => fact.kind !== 'description').length;
  const lineCount = lines.filter(
    ({ label, value }) => !isEditorialLabel(label) && isVerbal(value),
  ).length;
  if (!material.isEnglish) return candidates;
  const isLoose = entryCount < lineCount * MIN_GLOSSARY_SHARE;
  const isGlossary =
    entryCount >= Math.max(lineCount * CLEAR_GLOSSARY_SHARE, MIN_GLOSSARY_ENTRY_COUNT);
  return candidates.map((candidate) => {
    const { fact, passage, rule, confidence } = candidate;
    if (confidence === AUTHORED_CONFIDENCE) return candidate;
    const isExplicit =
      hasEmphasizedLabel(passage) ||
      (fact.kind === 'definition' && (!isBarePhrase(fact) || isTechnicalWord(fact.term)));
    return {
      ...candidate,
      confidence: sumSignals(confidence, [
        [isLoose && rule === 'labelled line' && !isExplicit, -0.3],
        [isGlossary && fact.kind === 'description', 0.34],
      ]),
    };
  });
}
