import { EMPTY_RECORDS, type RecordType } from '@/services/records/records';
import { FORMAT_VERSION, hasFields, ROW_KEYS } from './format';
import { rowCheck } from './validation';

export class NewerFormatError extends Error {}

export interface Decoded {
  data: unknown;
  damaged: boolean;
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

/** What is intact in one stored value. */
export function decodeValue(type: RecordType, text: string | null): Decoded {
  if (text === null) return { data: EMPTY_RECORDS[type], damaged: false };
  const value = parsed(text);
  const { version, data, redo } = hasFields(value)
    ? value
    : { version: Number(/"version":\s*(\d+)/.exec(text)?.[1]), data: undefined, redo: undefined };
  if (typeof version === 'number' && version > FORMAT_VERSION) throw new NewerFormatError(type);

  const isList = type in ROW_KEYS;
  const isWellFormed =
    version === FORMAT_VERSION && (isList ? Array.isArray(data) : hasFields(data));
  const rows = !isWellFormed ? looseRows(text) : Array.isArray(data) ? data : [data];
  const intact = rows.filter(rowCheck(type));
  return {
    data: isList ? intact : (intact[0] ?? EMPTY_RECORDS[type]),
    damaged: !isWellFormed || intact.length < rows.length,
    redo,
  };
}
