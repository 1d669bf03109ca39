/** An outcome, with the traits that may explain it. */
export interface Observation {
  traits: readonly number[];
  outcome: number;
}

export const dot = (xs: readonly number[], ys: readonly number[]) =>
  xs.reduce((sum, x, at) => sum + x * (ys[at] ?? 0), 0);

/** Gauss–Jordan elimination, for a positive definite matrix. */
function solve(matrix: readonly number[][], right: readonly number[]): number[] {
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
export function fittedSlopes(observations: readonly Observation[], pull: number): number[] {
  const columns = (observations[0]?.traits ?? []).map((_, at) =>
    observations.map(({ traits }) => traits[at] ?? 0)
  );
  const outcomes = observations.map(({ outcome }) => outcome);
  return solve(
    columns.map((x) => columns.map((y) => dot(x, y) + (x === y ? pull : 0))),
    columns.map((x) => dot(x, outcomes))
  );
}
