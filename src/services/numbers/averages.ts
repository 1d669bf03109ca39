export const total = (values: readonly number[]) => values.reduce((sum, value) => sum + value, 0);

export const mean = (values: readonly number[]) =>
  values.length ? total(values) / values.length : null;

export function median(values: readonly number[]): number | null {
  const sorted = [...values].sort((x, y) => x - y);
  const middle = (sorted.length - 1) / 2;
  return mean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}
