import type { RecordType } from '@/services/records/records';
import { hasFields, ROW_KEYS, type Fields } from './format';
import { rowCheck } from './validation';

/** A change to one stored value that does no harm when applied twice. */
type Patch = { data: unknown } | { put: Fields[]; drop: unknown[] };

export function patchBetween(type: RecordType, from: unknown, to: unknown): Patch {
  const key = ROW_KEYS[type];
  if (!key || !Array.isArray(from) || !Array.isArray(to) || to.length === 0) return { data: to };
  // Rows are never changed in place and mostly appended, so the lists share a long start.
  let shared = 0;
  while (shared < to.length && from[shared] === to[shared]) shared++;
  const [before, after]: [Fields[], Fields[]] = [from.slice(shared), to.slice(shared)];
  const unchanged = new Set(before);
  const remaining = new Set(after.map((row) => row[key]));
  return {
    put: after.filter((row) => !unchanged.has(row)),
    drop: before.map((row) => row[key]).filter((name) => !remaining.has(name)),
  };
}

/** A patch comes from storage too, so only its intact parts apply. */
export function patched(type: RecordType, data: unknown, patch: unknown): unknown {
  if (!hasFields(patch)) return data;
  const isIntact = rowCheck(type);
  const key = ROW_KEYS[type];
  if (!key || !Array.isArray(data)) return isIntact(patch.data) ? patch.data : data;
  if (Array.isArray(patch.data)) return patch.data.filter(isIntact);
  if (!Array.isArray(patch.put) || !Array.isArray(patch.drop)) return data;
  const all: Fields[] = [...data, ...patch.put.filter(isIntact)];
  const rows = new Map(all.map((row) => [row[key], row]));
  for (const name of patch.drop) rows.delete(name);
  return [...rows.values()];
}
