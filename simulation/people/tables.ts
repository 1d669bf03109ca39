import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { groupsOf } from '@/services/numbers/groups';

export type Row = Record<string, number>;

/** The rows of a table of numbers, by column name. */
export function readTable(folder: string, name: string): Row[] {
  const [header, ...lines] = readFileSync(join(folder, name), 'utf8').trim().split(/\r?\n/);
  const columns = header.split(',');
  return lines.map((line) =>
    Object.fromEntries(line.split(',').map((cell, at) => [columns[at], Number(cell)]))
  );
}

export const groupedBy = <T>(items: readonly T[], keyOf: (item: T) => unknown) => [
  ...groupsOf(items, keyOf).values(),
];
