import { MIN_OPTION_COUNT, type CardContent, type CardType } from '@riffle/domain';

export function createEmptyCardDraft(type: CardType): CardContent {
  const draft = {
    type,
    prompt: '',
    options: [],
    correctIndex: null,
    answer: '',
    explanation: '',
    concept: '',
  };
  return changeCardType(draft, type);
}

/** Copies the editable fields of `card`. */
export function createCardDraft(card: CardContent): CardContent {
  const { type, prompt, options, correctIndex, answer, explanation, concept } = card;
  return { type, prompt, options, correctIndex, answer, explanation: explanation ?? '', concept };
}

/** Carries the answer over to `type`. The options stay, so that changing back loses nothing. */
export function changeCardType(draft: CardContent, type: CardType): CardContent {
  if (type !== 'mcq') {
    const correctOption = draft.type === 'mcq' ? draft.options[draft.correctIndex ?? -1] : null;
    return { ...draft, type, answer: correctOption || draft.answer };
  }
  if (draft.options.some((option) => option !== '')) return { ...draft, type };

  const options = [draft.answer, ...Array<string>(MIN_OPTION_COUNT - 1).fill('')];
  return { ...draft, type, options, correctIndex: draft.answer === '' ? null : 0 };
}

/** `correctIndex` follows its option, or becomes null if that option is the one removed. */
export function removeOption(draft: CardContent, removedIndex: number): CardContent {
  const options = draft.options.filter((_, index) => index !== removedIndex);
  const { correctIndex } = draft;
  if (correctIndex === null || correctIndex === removedIndex) {
    return { ...draft, options, correctIndex: null };
  }
  const shift = correctIndex > removedIndex ? 1 : 0;
  return { ...draft, options, correctIndex: correctIndex - shift };
}

/** Empties the fields that the editor hides for `draft.type`, so that they cannot be invalid. */
export function clearHiddenFields(draft: CardContent): CardContent {
  return draft.type === 'mcq'
    ? { ...draft, answer: '' }
    : { ...draft, options: [], correctIndex: null };
}
