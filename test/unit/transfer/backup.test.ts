import { listDates } from '../../../src/utils/domain/localDate';
import type { DailyScores } from '../../../src/utils/domain/scoreHistory';
import type { WritingNote } from '../../../src/utils/domain/usage';
import type { Backup } from '../../../src/utils/transfer/backup';
import { formatBackup } from '../../../src/utils/transfer/formatBackup';
import { parseBackup } from '../../../src/utils/transfer/parseBackup';
import { readFixture } from '../../helpers/readFixture';
import { buildCombo } from './builders';

const FIXTURE_TEXT = readFixture('backup-v1.json');
const FIXTURE: Backup & { format: string; schemaVersion: number } = JSON.parse(FIXTURE_TEXT);
const COMBO_ID = '3f0c8a52-6d1e-4b7a-9c35-1e2f7a8b9d01';
const CONDITIONS = { tempC: 21.5, rhPct: 45, dewPointC: 9.1 };

const PRIVATE_FIELDS = { isPro: true, manualCity: 'Leeds', manualLat: 53.8, lon: -1.55 };
const PRIVATE_PATTERN = /isPro|Leeds|53\.8|-1\.55/;
const PRIVATE_NOTE: WritingNote = {
  outcome: 'bled',
  conditions: { ...CONDITIONS, ...PRIVATE_FIELDS },
};
const BACKUP_WITH_PRIVATE_FIELDS: Backup = {
  ...FIXTURE,
  ...PRIVATE_FIELDS,
  preferences: { ...FIXTURE.preferences, ...PRIVATE_FIELDS },
  combos: FIXTURE.combos.map((combo) => ({ ...combo, ...PRIVATE_FIELDS })),
  usage: { [COMBO_ID]: [{ date: '2027-01-07', note: PRIVATE_NOTE }] },
};

function buildFileText(overrides: object): string {
  return JSON.stringify({ ...FIXTURE, ...overrides });
}

function buildUsage(dates: string[]) {
  return { [COMBO_ID]: dates.map((date) => ({ date })) };
}

describe('formatBackup', () => {
  it('writes the version 1 format', () => {
    const { format, schemaVersion, ...backup } = FIXTURE;
    expect(JSON.parse(formatBackup(backup))).toEqual(FIXTURE);
  });

  it('omits coordinates, the city and isPro', () => {
    expect(formatBackup(BACKUP_WITH_PRIVATE_FIELDS)).not.toMatch(PRIVATE_PATTERN);
  });

  it('omits the records and usage of an unknown combo', () => {
    expect(formatBackup({ ...FIXTURE, combos: [] })).not.toContain(COMBO_ID);
  });

  it('keeps 500 combos with a score and a note on each of 90 days under 8 MB', () => {
    const ids = Array.from({ length: 500 }, (_, index) => String(index).padStart(36, '0'));
    const dates = listDates('2026-10-01', 90);
    const scores: DailyScores = Object.fromEntries(ids.map((id) => [id, [50, 55, 48, 42, 55]]));
    const note: WritingNote = { outcome: 'hardStart', conditions: CONDITIONS };
    const text = formatBackup({
      ...FIXTURE,
      combos: ids.map((id) => buildCombo({ id })),
      history: Object.fromEntries(dates.map((date) => [date, scores])),
      usage: Object.fromEntries(ids.map((id) => [id, dates.map((date) => ({ date, note }))])),
    });
    expect(Buffer.byteLength(text)).toBeLessThan(8_000_000);
  });
});

describe('parseBackup', () => {
  it('opens the version 1 fixture whole', () => {
    expect({ format: 'inkvane-backup', schemaVersion: 1, ...parseBackup(FIXTURE_TEXT) }).toEqual(
      FIXTURE,
    );
  });

  it('opens a backup without combos', () => {
    expect(parseBackup(buildFileText({ combos: [] })).combos).toEqual([]);
  });

  it('drops coordinates, the city and isPro', () => {
    const backup = parseBackup(buildFileText(BACKUP_WITH_PRIVATE_FIELDS));
    expect(JSON.stringify(backup)).not.toMatch(PRIVATE_PATTERN);
  });

  it('ignores the records and usage of an unknown combo, even invalid ones', () => {
    const text = buildFileText({
      history: { '2027-01-07': { deleted: 1 } },
      usage: { deleted: 1 },
    });
    expect(JSON.stringify(parseBackup(text))).not.toContain('deleted');
  });

  it.each([
    ['a CSV file', 'Pen,Ink', 'This isn’t an Inkvane backup'],
    ['other JSON', '{"schemaVersion":1}', 'This isn’t an Inkvane backup'],
    ['a truncated backup', FIXTURE_TEXT.slice(0, 500), 'damaged or incomplete'],
  ])('refuses %s', (_, text, expectedMessage) => {
    expect(() => parseBackup(text)).toThrow(expectedMessage);
  });

  it.each([
    ['a newer version', { schemaVersion: 2, combos: {} }, 'from a newer version of Inkvane'],
    ['a non-numeric version', { schemaVersion: '1' }, 'damaged at its version number'],
    ['an invalid timestamp', { createdAt: 'soon' }, 'damaged at its date'],
    ['no combo list', { combos: undefined }, 'damaged in its list of combos'],
    ['an invalid combo', { combos: [...FIXTURE.combos, buildCombo({ pen: '' })] }, 'at combo 3'],
    ['a duplicate ID', { combos: [buildCombo(), buildCombo()] }, 'damaged at combo 2'],
    ['an invalid history date', { history: { '2027-02-30': {} } }, 'in its score history'],
    ['an invalid record', { history: { '2027-01-07': { [COMBO_ID]: [101] } } }, 'score history'],
    ['an invalid usage date', { usage: buildUsage(['today']) }, 'in its writing notes'],
    ['duplicate usage dates', { usage: buildUsage(['2027-01-07', '2027-01-07']) }, 'notes'],
    ['unordered usage dates', { usage: buildUsage(['2027-01-07', '2027-01-06']) }, 'notes'],
    ['no preferences', { preferences: undefined }, 'damaged in its settings'],
    ['a number as text', { preferences: { ...FIXTURE.preferences, roomTempC: '21' } }, 'settings'],
  ])('refuses a backup with %s', (_, overrides, expectedMessage) => {
    expect(() => parseBackup(buildFileText(overrides))).toThrow(expectedMessage);
  });
});
