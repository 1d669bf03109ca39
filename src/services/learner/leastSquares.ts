/** An outcome, with the traits that may explain it. */
export interface Observation {
  traits: readonly number[];
  outcome: number;
  weight: number;
}

type Matrix = readonly (readonly number[])[];

/** All that a regression needs of its observations: the sums of products, the outcome's last. */
export type Moments = Matrix;

export const dot = (xs: readonly number[], ys: readonly number[]) =>
  xs.reduce((sum, x, at) => sum + x * (ys[at] ?? 0), 0);

/** The moments with more observations in them, or with `sign` −1 without some. */
export function withObservations(
  moments: Moments,
  observations: readonly Observation[],
  sign = 1
): Moments {
  const sums = moments.map((row) => [...row]);
  for (const { traits, outcome, weight } of observations) {
    const values = [...traits, outcome];
    values.forEach((value, i) => {
      const row = (sums[i] ??= []);
      for (let j = 0; j < values.length; j++) {
        row[j] = (row[j] ?? 0) + sign * weight * value * (values[j] ?? 0);
      }
    });
  }
  return sums;
}

/** The weighted mean of some observations, which has the weight of them all. */
export function meanOf(observations: readonly Observation[]): Observation {
  const traits: number[] = [];
  let [outcome, weight] = [0, 0];
  for (const one of observations) {
    one.traits.forEach((value, at) => (traits[at] = (traits[at] ?? 0) + one.weight * value));
    outcome += one.weight * one.outcome;
    weight += one.weight;
  }
  return { traits: traits.map((sum) => sum / weight), outcome: weight && outcome / weight, weight };
}

/** Gauss–Jordan elimination, for a positive definite matrix. */
function solve(matrix: Matrix, right: readonly number[]): number[] {
  let rows = matrix.map((row, at) => [...row, right[at] ?? 0]);
  for (let column = 0; column < rows.length; column++) {
    const pivot = (rows[column] ?? []).map((value, _, row) => value / (row[column] ?? 1));
    rows = rows.map((row, i) =>
      i === column ? pivot : row.map((value, j) => value - (row[column] ?? 0) * (pivot[j] ?? 0))
    );
  }
  return rows.map((row) => row.at(-1) ?? 0);
}

/** Ridge regression through the origin: `pull` draws the slopes toward 0. */
export function regression(moments: Moments, pull: number) {
  const matrix = moments
    .slice(0, -1)
    .map((row, i) => row.slice(0, -1).map((sum, j) => (i === j ? sum + pull : sum)));
  const withOutcome = moments.at(-1) ?? [];
  const slopes = solve(matrix, withOutcome);
  return {
    residual: ({ traits, outcome }: Observation) => outcome - dot(slopes, traits),
    unexplainedSquares: (withOutcome.at(-1) ?? 0) - dot(slopes, withOutcome),
    /** How uncertain the prediction for it is, as a share of its own variance. */
    leverage: ({ traits, weight }: Observation) => weight * dot(traits, solve(matrix, traits)),
  };
}
