import format1 from '../fixtures/format-1.json';
import format2 from '../fixtures/format-2.json';
import format3 from '../fixtures/format-3.json';
import { device } from './fakeDevice';
import { disk } from './fakeDisk';
import { newId } from './histories';
import { newPhone } from './storeDriver';

/** Three days of use, as each format stored them. The third has a workout paused at 7 of 20. */
export const SAMPLES = { 1: format1, 2: format2, 3: format3 };

export const key = (type: string) => `mental-math/${type}`;
export const sample = (type: string, version = 2) => SAMPLES[version][key(type)]?.data;
export const textOfValue = (data: unknown, version = 2) => JSON.stringify({ version, data });

/** A phone on the evening of the third day. `changes` are texts by record type; null removes one. */
export function phoneWithSample(changes: Record<string, string | null> = {}, version = 2) {
  newPhone({ time: '2027-01-06T20:00:00+01:00' });
  // The samples hold the ids that the fake device would give.
  device.uuid = newId;
  disk.reset(
    Object.entries(SAMPLES[version]).map(([name, value]) => [name, JSON.stringify(value)])
  );
  for (const [type, text] of Object.entries(changes)) {
    if (text === null) disk.values.delete(key(type));
    else disk.values.set(key(type), text);
  }
}
