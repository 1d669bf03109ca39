import type { RecordType } from '@/services/records/records';
import { intactPart } from './decode';
import { hasFields, ROW_KEYS, type Fields } from './format';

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

/** A patch comes from storage too: it is migrated from `version`, and only its intact parts apply. */
export function patched(type: RecordType, data: unknown, patch: unknown, version: number): unknown {
  if (!hasFields(patch)) return data;
  const intact = (part: unknown) => intactPart(type, part, version);
  const key = ROW_KEYS[type];
  if (!key || !Array.isArray(data)) {
    const record = intact(patch.data);
    return hasFields(patch.data) && !record.damaged ? record.data : data;
  }
  if (Array.isArray(patch.data)) return intact(patch.data).data;
  if (!Array.isArray(patch.put) || !Array.isArray(patch.drop)) return data;
  const all: Fields[] = data.concat(intact(patch.put).data);
  const rows = new Map(all.map((row) => [row[key], row]));
  for (const name of patch.drop) rows.delete(name);
  return [...rows.values()];
}
