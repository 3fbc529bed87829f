import { getClue } from '../candidates/get-clue';
import type { LayoutCandidate, Material } from '../candidates/types';
import type { Variant } from '../questions/write-variants';
import { countWords, UNSPACED_SCRIPT } from '../text/words';
import { type Features, listFeatures, listThresholds } from '../weights/linear-model';
import { ARTICLE, NAMING_VERB, NON_TERM_START } from './foreign-vocabulary';
import { listPositionFeatures } from './position-features';
import { listClueFeatures, listTermFeatures } from './wording-features';

const UNSPACED_WORD_LENGTH = 2;

function measureLength(text: string): number {
  return UNSPACED_SCRIPT.test(text) ? text.length / UNSPACED_WORD_LENGTH : countWords(text);
}

function listItemFeatures(answer: string): Features {
  const lengths = answer.split('\n').map((item) => measureLength(item) - 1);
  return lengths.length === 1
    ? []
    : [
        ...listThresholds('itemCount', lengths.length, [2, 3, 4, 6]),
        ...listThresholds('longestItem', Math.max(...lengths), [3, 5, 8, 12]),
        ...listThresholds('itemLengthRange', Math.max(...lengths) - Math.min(...lengths), [3, 6]),
      ];
}

function listClozeFeatures(
  { concept, fact, passage }: LayoutCandidate,
  { blocks }: Material,
): Features {
  if (fact.kind !== 'cloze') return [];
  return listFeatures({
    isBold: passage.excerpt.includes(`**${concept}**`),
    followsNamingVerb: NAMING_VERB.test(fact.before),
    refersBack: NON_TERM_START.test(fact.before.replace(ARTICLE, '')),
    isFirstWord: fact.before === '',
    isLastWord: fact.after.length <= 1,
    followsShortWord: /(?:^| )\p{L}{1,3}[ '’]$/u.test(fact.before),
    isName: /^\p{Lu}/u.test(concept) && fact.before !== '',
    isSentence: /[.。]$/.test(fact.after),
    isInHeading: blocks.some(
      ({ kind, text }) => kind === 'heading' && text.includes(concept.slice(1)),
    ),
  });
}

/** Describes a card that a layout rule found. */
export function listLayoutFeatures(
  { card: { type, prompt, options }, distractorSimilarity }: Variant,
  candidate: LayoutCandidate,
  material: Material,
): Features {
  const { concept, fact, rule, confidence } = candidate;
  const language = material.isEnglish ? 'English' : 'other';
  const clue = getClue(fact);
  return [
    ...listThresholds('confidence', confidence, [0.3, 0.4, 0.5, 0.55, 0.6, 0.7, 0.75, 0.8, 0.9]),
    ...listThresholds(`${language} conceptLength`, measureLength(concept), [2, 3, 4, 6]),
    ...listThresholds(`${fact.kind} clueLength`, measureLength(clue), [2, 3, 4, 6, 9, 14, 22, 35]),
    ...listThresholds('distractorSimilarity', distractorSimilarity, [4, 6]),
    ...listPositionFeatures(candidate, options, material),
    ...listItemFeatures(clue),
    ...listClozeFeatures(candidate, material),
    ...(material.isEnglish
      ? [...listTermFeatures(concept, material), ...listClueFeatures(concept, clue)]
      : []),
    ...listFeatures({
      rule,
      [`${language} rule`]: `${rule}, ${fact.kind}`,
      [`${language} ${fact.kind} type`]: type,
      [`${fact.kind} hasTopic`]: /\n|: what /.test(prompt),
      isFragment: fact.kind === 'definition' && fact.isFragment,
      isTerse: prompt.includes(' — '),
      announcesCount: /\b(?:[2-7]|two|three|four|five|six|seven) \p{L}/u.test(concept),
      conceptHasSymbol: /[^\p{L}\p{M} '’()（）:-]/u.test(concept),
      hasSymbol: /[=<>{}\\|→+#*$]/.test(clue),
      hasDigits: /\d/.test(clue.replace(/^\d\. /gm, '')),
      hasColon: /[:：]/.test(clue),
      hasOpenBracket: `${prompt}${clue}`.split('(').length !== `${prompt}${clue}`.split(')').length,
    }),
  ];
}
