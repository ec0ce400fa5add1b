import * as fc from 'fast-check';

import {
  INK_TYPES,
  NIB_SIZES,
  PAPER_GRADES,
  WETNESS_LEVELS,
} from '../../../src/utils/domain/combo';
import { addDays } from '../../../src/utils/domain/localDate';
import { PAPER_BRANDS } from '../../../src/utils/domain/paperBrands';
import { WRITING_OUTCOMES } from '../../../src/utils/domain/usage';
import type { Backup } from '../../../src/utils/transfer/backup';

const SPECIAL_FRAGMENTS = [
  ...`,;|\t"'=+-@?é墨🖋`,
  ' - bottle',
  ' (archived)',
  ', F',
  'n/a',
  'None',
  'sep=',
  'Pen',
];

function createNameArbitrary(maxLength: number) {
  return fc
    .array(fc.oneof(fc.constantFrom(...SPECIAL_FRAGMENTS), fc.string({ unit: 'grapheme' })), {
      maxLength: 5,
    })
    .map((fragments) => Array.from(fragments.join('')).slice(0, maxLength).join('').trim())
    .filter((name) => name !== '');
}

function createOptionalArbitrary<T>(arbitrary: fc.Arbitrary<T>) {
  return fc.option(arbitrary, { nil: undefined });
}

const dateArbitrary = fc.nat(2000).map((dayCount) => addDays('2020-01-01', dayCount));
const timestampArbitrary = dateArbitrary.map((date) => `${date}T10:30:00.000Z`);

export const comboDraftArbitrary = fc.record({
  pen: createNameArbitrary(60),
  ink: createNameArbitrary(60),
  nickname: createOptionalArbitrary(createNameArbitrary(40)),
  nib: fc.constantFrom(...NIB_SIZES),
  inkType: fc.constantFrom(...INK_TYPES),
  wetness: fc.constantFrom(...WETNESS_LEVELS),
  paperGrade: fc.constantFrom(...PAPER_GRADES),
  paperBrandId: createOptionalArbitrary(fc.constantFrom(...PAPER_BRANDS.map((brand) => brand.id))),
  inkColor: fc.stringMatching(/^#[0-9A-F]{6}$/),
  inkedOn: dateArbitrary,
  lastUsedOn: createOptionalArbitrary(dateArbitrary),
  putAwayOn: createOptionalArbitrary(dateArbitrary),
  cleaningIntervalDays: createOptionalArbitrary(fc.integer({ min: 1, max: 365 })),
});

const comboArbitrary = fc
  .tuple(comboDraftArbitrary, fc.uuid(), timestampArbitrary, timestampArbitrary)
  .map(([draft, id, createdAt, updatedAt]) => ({ ...draft, id, createdAt, updatedAt }));

const percentArbitrary = fc.nat(100);
const temperatureArbitrary = fc.integer({ min: -400, max: 500 }).map((tenths) => tenths / 10);

const noteArbitrary = fc.record({
  outcome: fc.constantFrom(...WRITING_OUTCOMES),
  conditions: createOptionalArbitrary(
    fc.record({
      tempC: temperatureArbitrary,
      rhPct: percentArbitrary,
      dewPointC: temperatureArbitrary,
    }),
  ),
});

const usageEntriesArbitrary = fc
  .uniqueArray(fc.record({ date: dateArbitrary, note: createOptionalArbitrary(noteArbitrary) }), {
    selector: (entry) => entry.date,
  })
  .map((entries) => [...entries].sort((first, second) => first.date.localeCompare(second.date)));

const scoreRecordArbitrary = fc.tuple(
  percentArbitrary,
  percentArbitrary,
  percentArbitrary,
  percentArbitrary,
  percentArbitrary,
);

const preferencesArbitrary = fc.record({
  unit: fc.constantFrom('C', 'F'),
  environment: fc.constantFrom('outside', 'indoors'),
  roomTempC: fc.double({ min: 10, max: 35, noNaN: true }),
  hasAirConditioning: fc.boolean(),
  alertOn: fc.boolean(),
  alertTime: fc.constantFrom('00:00', '07:30', '23:59'),
});

export const backupArbitrary: fc.Arbitrary<Backup> = fc
  .uniqueArray(comboArbitrary, { selector: (combo) => combo.id, minLength: 1 })
  .chain((combos) => {
    const idArbitrary = fc.constantFrom(...combos.map((combo) => combo.id));
    return fc.record({
      createdAt: timestampArbitrary,
      combos: fc.constant(combos),
      history: fc.dictionary(dateArbitrary, fc.dictionary(idArbitrary, scoreRecordArbitrary)),
      usage: fc.dictionary(idArbitrary, usageEntriesArbitrary),
      preferences: preferencesArbitrary,
    });
  });

/** Generates copies of `text` in which a few ranges are replaced. */
export function createMutatedTextArbitrary(text: string): fc.Arbitrary<string> {
  const editArbitrary = fc.record({
    index: fc.nat(text.length),
    deleteCount: fc.nat(12),
    insertion: fc.oneof(fc.constantFrom(...SPECIAL_FRAGMENTS, ...'\n\r\0{}[]/'), fc.string()),
  });
  return fc
    .array(editArbitrary, { minLength: 1, maxLength: 4 })
    .map((edits) =>
      edits.reduce(
        (result, { index, deleteCount, insertion }) =>
          result.slice(0, index) + insertion + result.slice(index + deleteCount),
        text,
      ),
    );
}

/** Generates valid JSON that differs from `json` in one replaced or removed value. */
export function createMutatedJsonArbitrary(json: string): fc.Arbitrary<string> {
  let valueCount = 0;
  JSON.parse(json, () => (valueCount += 1));
  return fc
    .tuple(fc.nat(valueCount - 1), createOptionalArbitrary(fc.jsonValue()))
    .map(([targetIndex, replacement]) => {
      let index = 0;
      const mutated = JSON.parse(json, (_, value) =>
        index++ === targetIndex ? replacement : value,
      );
      return JSON.stringify(mutated ?? null);
    });
}
