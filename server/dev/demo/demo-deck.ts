import {
  cardContentSchema,
  normalizeCardContent,
  shuffleItems,
  type CardContent,
  type CardType,
  type DeckColor,
  type DeckIcon,
  type RandomSource,
} from '@riffle/domain';

interface DemoCard {
  type: CardType;
  concept: string;
  prompt: string;
  answer: string;
  /** The wrong options of a choice card. */
  distractors?: string[];
  explanation: string;
  /** The deck's source is a note made of these passages. */
  excerpt: string;
}

export interface DemoDeck {
  title: string;
  color: DeckColor;
  icon: DeckIcon;
  sourceName: string;
  cards: DemoCard[];
}

export function buildDemoCardContent(card: DemoCard, random: RandomSource): CardContent {
  const options = shuffleItems([card.answer, ...(card.distractors ?? [])], random);
  const correctIndex = options.indexOf(card.answer);
  return normalizeCardContent(cardContentSchema.parse({ ...card, options, correctIndex }));
}
