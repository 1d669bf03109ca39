import { EMPTY_RECORDS, type RecordType } from '@/services/records/records';
import { hasFields, ROW_KEYS, type Fields } from './format';
import { FORMAT_VERSION, MIGRATIONS } from './migrations';
import { checked, type Checked } from './validation';

export class NewerFormatError extends Error {}

export interface Decoded extends Checked {
  version: number;
  redo?: unknown;
}

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Rows hold no nested objects, so whole ones can be picked out of a broken text. */
const looseRows = (text: string) => (text.match(/\{[^{}]*\}/g) ?? []).map(parsed);

const looseFields = (text: string): Fields =>
  Object.assign(
    {},
    ...(text.match(/"\w+":[^{}[\],]+(?=[,}])/g) ?? []).map((field) => parsed(`{${field}}`))
  );

export const migrationsFrom = (version: number) => MIGRATIONS.slice(version - 1);

/** A list of rows or a single record, brought from the format it was written in and checked. */
export function intactPart(type: RecordType, data: unknown, version: number): Checked {
  let migrated = data;
  for (const { rows } of migrationsFrom(version)) {
    const change = rows?.[type];
    if (!change) continue;
    const changed = (row: unknown) => (hasFields(row) ? change(row) : row);
    migrated = Array.isArray(migrated) ? migrated.map(changed) : changed(migrated);
  }
  return checked(type, migrated);
}

/** What is intact in one stored value. Throws `NewerFormatError`. */
export function decodeValue(type: RecordType, text: string | null): Decoded {
  if (text === null) return { data: EMPTY_RECORDS[type], damaged: false, version: FORMAT_VERSION };
  const value = parsed(text);
  const { version: stated, data, redo } = hasFields(value) ? value : looseFields(text.slice(0, 40));
  const hasVersion = typeof stated === 'number' && Number.isInteger(stated) && stated >= 1;
  const version = hasVersion ? stated : FORMAT_VERSION;
  if (version > FORMAT_VERSION) throw new NewerFormatError(type);

  const isList = type in ROW_KEYS;
  if (hasVersion && (isList ? Array.isArray(data) : hasFields(data))) {
    return { ...intactPart(type, data, version), version, redo };
  }
  const salvaged = isList ? looseRows(text) : looseFields(text);
  return { ...intactPart(type, salvaged, version), damaged: true, version, redo };
}
