import { screen } from '@testing-library/react-native';

import { buildPickedFile } from '../../dev/fakes/createFakeFileTransfer';
import { WORKBOOK_BYTES } from '../../dev/samples/sampleFiles';
import type { Seed } from '../../dev/seedServices';
import { buildCombo } from '../helpers/buildCombo';
import type { TestServices } from '../helpers/createTestServices';
import { readFixture } from '../helpers/readFixture';
import {
  doubleTapControl,
  fillField,
  getAlert,
  getControl,
  getHeading,
  listCardLabels,
  pressControls,
  renderSeededApp,
  selectOption,
} from '../helpers/renderApp';
import { failStorage, readStoredCombos } from './storageHelpers';
import { openTransferScreen } from './transferHelpers';

const IMPORT_ROW = /^Import a CSV file/;
const COMPANION_CSV = readFixture('import/companion_currently_inked.csv');
const SPREADSHEET_CSV = readFixture('import/spreadsheet.csv');

async function pickCsv(text: string, seed?: Seed) {
  const services = await openTransferScreen(buildPickedFile(text), seed);
  await pressControls(IMPORT_ROW);
  return services;
}

it('is offered on the empty Today', async () => {
  await renderSeededApp();

  await pressControls('Import a collection');

  expect(getControl(IMPORT_ROW)).toBeOnTheScreen();
});

it('shows no error when the user cancels the file picker', async () => {
  await openTransferScreen(undefined);

  await pressControls(IMPORT_ROW);

  expect(getHeading('Import and back up')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

describe('the preview of a Fountain Pen Companion export', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await pickCsv(COMPANION_CSV);
  });

  it('stores nothing before confirmation', () => {
    expect(screen.getByText('3 combos found · 1 skipped')).toBeOnTheScreen();
    expect(readStoredCombos(services)).toEqual([]);
  });

  it('marks guessed values', () => {
    expect(getControl('Lamy Safari')).toHaveTextContent(/Guessed: ink type, wetness, paper/);
  });

  it('gives the reason for a skipped row', () => {
    expect(screen.getByText('Row 5 · Already cleaned')).toBeOnTheScreen();
  });

  it('asks for a nib that the file does not state', () => {
    expect(screen.getByText(/^Which nib/)).toBeOnTheScreen();
    expect(getControl('Kaweco Sport')).toHaveTextContent(/Guessed: nib/);
  });

  it('imports the rows with the chosen nib', async () => {
    await pressControls('M', 'Import 3 combos');

    expect(getHeading('3 combos imported')).toBeOnTheScreen();
    expect(
      readStoredCombos(services)
        .map(({ pen, nib }) => `${pen} ${nib}`)
        .sort(),
    ).toEqual(['Kaweco Sport M', 'Lamy Safari F', 'TWSBI Eco Stub']);
  });

  it('leaves out a deselected row', async () => {
    await pressControls('Kaweco Sport');

    await pressControls('Import 2 combos', 'Go to Today');

    expect(listCardLabels()).toEqual([
      expect.stringMatching(/^Lamy Safari/),
      expect.stringMatching(/^TWSBI Eco/),
    ]);
  });

  it('imports a row as corrected in the form', async () => {
    await pressControls('Edit Kaweco Sport');
    await fillField('Pen', 'Kaweco Brass Sport');
    await selectOption('Nib', 'BB');

    await pressControls('Done', 'Import 3 combos');

    expect(readStoredCombos(services)).toContainEqual(
      expect.objectContaining({ pen: 'Kaweco Brass Sport', nib: 'BB' }),
    );
  });

  it('asks before discarding corrections', async () => {
    await pressControls('M', 'Close');

    expect(getHeading('Discard changes?')).toBeOnTheScreen();
  });

  it('stays open and reports a failed write', async () => {
    failStorage(services, 'setItem');

    await pressControls('M', 'Import 3 combos');

    expect(getAlert(/^Couldn’t save/)).toBeOnTheScreen();
    expect(getControl('Import 3 combos')).toBeEnabled();
  });

  it('has nothing new when the file is imported again', async () => {
    await pressControls('M', 'Import 3 combos', 'Go to Today', 'Settings', 'Import and back up');

    await pressControls(IMPORT_ROW);

    expect(getHeading('Nothing new to import')).toBeOnTheScreen();
    expect(screen.getAllByText(/Already in your collection/)).toHaveLength(3);
  });
});

describe('the preview of a spreadsheet', () => {
  const TWO_COMBOS = { combos: [buildCombo(), buildCombo({ pen: 'TWSBI Eco' })] };

  it('shows how each row was read', async () => {
    await pickCsv(SPREADSHEET_CSV);

    expect(getControl('Sailor Pro Gear Slim')).toHaveTextContent(/EF · Pigment · Medium/);
    expect(getControl('Pelikan M200')).toHaveTextContent(/B · Iron gall · Dry · Thin paper/);
    expect(screen.getByText('Which nib? The file says “Zebra G”.')).toBeOnTheScreen();
    expect(screen.getByText('Row 8 · No ink in this row')).toBeOnTheScreen();
  });

  it('imports once on a double tap', async () => {
    const services = await pickCsv(SPREADSHEET_CSV, { settings: { isPro: true } });
    await pressControls('EF');

    await doubleTapControl('Import 3 combos');

    expect(readStoredCombos(services)).toHaveLength(3);
  });

  it('blocks a selection above the free limit', async () => {
    await pickCsv(SPREADSHEET_CSV, TWO_COMBOS);

    await pressControls('EF', 'Select all');

    expect(getAlert(/^Untick 2 rows, or get Pro/)).toBeOnTheScreen();
    expect(getControl('Import 3 combos')).toBeDisabled();
  });

  it('lets a free user choose the row for the last free slot', async () => {
    const services = await pickCsv(SPREADSHEET_CSV, TWO_COMBOS);
    await pressControls('Sailor Pro Gear Slim', 'Pelikan M200');

    await pressControls('Import 1 combo');

    expect(readStoredCombos(services).slice(2)).toMatchObject([{ pen: 'Pelikan M200' }]);
  });

  it('keeps the selection and the corrections through an upgrade', async () => {
    await pickCsv(SPREADSHEET_CSV, TWO_COMBOS);
    await pressControls('EF', 'Select all');

    await pressControls('Get Pro', /^Buy Pro/);

    expect(getControl('Import 3 combos')).toBeEnabled();
  });
});

it.each([
  ['an ambiguous date', 'Parker 51,Quink,F,03/04/2027', 'Which date is 03/04/2027?'],
  ['a future date', 'Parker 51,Quink,F,2027-07-01', /1 Jul 2027, is in the future/],
  ['a long name', `${'p'.repeat(61)},Quink,F,`, /longer than 60 characters/],
])('flags %s and blocks the import', async (_description, row, message) => {
  await pickCsv(`Pen,Ink,Nib,Date inked\n${row}`);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getControl('Import 1 combo')).toBeDisabled();
});

it('imports an ambiguous date in the order that the user chose', async () => {
  const services = await pickCsv('Pen,Ink,Nib,Date inked\nParker 51,Quink,F,03/04/2027');

  await pressControls('4 Mar 2027', 'Import 1 combo');

  expect(readStoredCombos(services)).toMatchObject([{ inkedOn: '2027-03-04' }]);
});

it.each([
  ['a workbook', buildPickedFile(WORKBOOK_BYTES), /pick “CSV UTF-8”/],
  ['Latin-1 text', buildPickedFile(Buffer.from('Pen,Ink\nEco,Émeraude', 'latin1')), /CSV UTF-8/],
  ['a file without an ink column', buildPickedFile('Pen,Nib\nParker 51,F'), /no “?ink”? column/i],
  ['a file over 10 MB', { ...buildPickedFile(''), sizeBytes: 11_000_000 }, /larger than 10 MB/],
  ['a backup', buildPickedFile(readFixture('backup-v1.json')), /Restore from it instead/],
])('refuses %s', async (_description, file, message) => {
  await openTransferScreen(file);

  await pressControls(IMPORT_ROW);

  expect(getAlert(message)).toBeOnTheScreen();
});

describe('the exported file', () => {
  const COMBO_FIELDS = {
    pen: '=Parker',
    ink: '紺碧, "deep"',
    nib: 'Stub',
    wetness: 'wet',
  } as const;

  async function exportCsv() {
    const { fileTransfer } = await openTransferScreen(undefined, {
      combos: [buildCombo(COMBO_FIELDS)],
    });
    await pressControls(/^Export as CSV/);
    return fileTransfer.sharedFiles[0];
  }

  it('reaches the share sheet with formulas escaped', async () => {
    expect(await exportCsv()).toEqual({
      name: 'inkvane-combos-2027-06-15.csv',
      mimeType: 'text/csv',
      text: expect.stringContaining("'=Parker"),
    });
  });

  it('gives the same combo on another phone', async () => {
    const { text } = await exportCsv();
    screen.unmount();
    const services = await pickCsv(text);

    await pressControls('Import 1 combo');

    expect(readStoredCombos(services)).toMatchObject([COMBO_FIELDS]);
  });
});

it('lists an unknown value in each of the two paper columns', async () => {
  await openTransferScreen(
    buildPickedFile('Pen,Ink,Nib,Paper,Notebook\nEco,Oxblood,F,napkin,diary'),
  );

  await pressControls(/^Import a CSV file/);

  expect(screen.getAllByText(/doesn’t know the paper/)).toHaveLength(2);
});
