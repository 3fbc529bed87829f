/** The names of the features that are present. */
export type Features = string[];

/** What each feature adds to the log-odds of a logistic regression. */
export type Weights = ReadonlyMap<string, number>;

/** A true value gives the feature `name`, a false or missing one none, any other `name=value`. */
export function listFeatures(
  values: Record<string, boolean | number | string | undefined>,
): Features {
  const features: Features = [];
  for (const name in values) {
    const value = values[name];
    if (value === true) features.push(name);
    else if (value !== false && value !== undefined) features.push(`${name}=${value}`);
  }
  return features;
}

export const COUNT_BOUNDS = [0, 1, 2, 3, 5, 8, 14];

/** Returns the largest of the ascending `bounds` that `value` reaches, or the first. */
export function roundDown(value: number, bounds: number[]): number | undefined {
  return bounds.findLast((bound) => value >= bound) ?? bounds[0];
}

export function toProbability(logOdds: number): number {
  return 1 / (1 + Math.exp(-logOdds));
}

export function sumWeights(features: Features, weights: Weights): number {
  return features.reduce(
    (sum, feature) => sum + (weights.get(feature) ?? 0),
    weights.get('bias') ?? 0,
  );
}

/** Gives a feature for each of `thresholds` that `value` reaches, so that their weights add up. */
export function listThresholds(name: string, value: number, thresholds: number[]): Features {
  return thresholds
    .filter((threshold) => value >= threshold)
    .map((threshold) => `${name}>=${threshold}`);
}
