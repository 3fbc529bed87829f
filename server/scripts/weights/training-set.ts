import { deserialize, serialize } from 'node:v8';

import type { TermExample } from './term-examples';

/** As millions of small arrays, a corpus would make garbage collection most of the fit's time. */
export interface SerializedExample {
  positionCount: number;
  /** Whether the clause has neither a bold term nor an explanation label. */
  isPlain: boolean;
  bytes: Buffer;
}

/** The examples of a corpus, and the books in which each feature occurs. */
export class TrainingSet {
  readonly examples: SerializedExample[] = [];
  private readonly features = new Map<string, { index: number; origins: Set<string> }>();
  private prunedIndexes = new Map<number, number>();

  /** Returns the index by which an added example refers to `feature`. */
  registerFeature(feature: string, origin: string): number {
    const entry = this.features.get(feature) ?? { index: this.features.size, origins: new Set() };
    entry.origins.add(origin);
    this.features.set(feature, entry);
    return entry.index;
  }

  addExample(example: TermExample): void {
    this.examples.push({
      positionCount: example.positionFeatures.length,
      isPlain: example.labels.every(
        ({ isIntroduced, isExplained }) => !isIntroduced && isExplained === null,
      ),
      bytes: serialize(example),
    });
  }

  /**
   * Drops the features that occur in fewer than `minOriginCount` books, which could be particular
   * to a subject. Returns the new index of each remaining feature.
   */
  pruneFeatures(minOriginCount: number): Map<string, number> {
    const entries = [...this.features].filter(([, { origins }]) => origins.size >= minOriginCount);
    this.prunedIndexes = new Map(entries.map(([, { index }], newIndex) => [index, newIndex]));
    return new Map(entries.map(([feature], newIndex) => [feature, newIndex]));
  }

  /** Returns the example with the indexes that `pruneFeatures` gave. */
  parseExample({ bytes }: SerializedExample): TermExample {
    const example = deserialize(bytes) as TermExample;
    const renumberFeatures = (indexes: number[]): number[] =>
      indexes.map((index) => this.prunedIndexes.get(index)).filter((index) => index !== undefined);
    return {
      ...example,
      positionFeatures: example.positionFeatures.map(renumberFeatures),
      spanFeatures: example.spanFeatures.map(renumberFeatures),
    };
  }
}
