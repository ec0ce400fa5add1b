import { screen } from '@testing-library/react-native';

import { buildPickedFile } from '../../dev/fakes/createFakeFileTransfer';
import type { SharedFile } from '../../src/utils/services';
import { buildCombo } from '../helpers/buildCombo';
import { readFixture } from '../helpers/readFixture';
import {
  getAlert,
  getControl,
  getHeading,
  listCardLabels,
  pressControls,
  queryControl,
} from '../helpers/renderApp';
import { failStorage, readStoredCombos } from './storageHelpers';
import { openTransferScreen } from './transferHelpers';

const RESTORE_ROW = /^Restore from a backup/;
const BACKUP_TEXT = readFixture('backup-v1.json');

async function pickBackup(text = BACKUP_TEXT) {
  const services = await openTransferScreen(buildPickedFile(text), { combos: [buildCombo()] });
  await pressControls(RESTORE_ROW);
  return services;
}

it('says what a restore will replace', async () => {
  await pickBackup();

  expect(
    screen.getByText(/8 Jan 2027 and holds 2 combos\. It replaces the 1 combo on this phone/),
  ).toBeOnTheScreen();
});

it('changes nothing on Cancel', async () => {
  const services = await pickBackup();

  await pressControls('Cancel');

  expect(readStoredCombos(services)).toMatchObject([{ pen: 'Lamy Safari' }]);
});

it('confirms how many combos were restored', async () => {
  await pickBackup();

  await pressControls('Restore');

  expect(getHeading('2 combos restored')).toBeOnTheScreen();
});

describe('a completed restore', () => {
  beforeEach(async () => {
    await pickBackup();
    await pressControls('Restore', 'Go to Today');
  });

  it('replaces the combos', () => {
    expect(listCardLabels()).toEqual([expect.stringMatching(/^Letters with Jacques Herbin/)]);
    expect(getControl('Ink again: Pelikan M200')).toBeOnTheScreen();
  });

  it('applies the preferences', () => {
    expect(screen.getByLabelText('Est. room 73°F')).toBeOnTheScreen();
  });

  it('keeps the location', () => {
    expect(screen.getByText('Leeds')).toBeOnTheScreen();
  });

  it('includes the notes', async () => {
    await pressControls(/^Letters with/);

    expect(screen.getByText('73°F · humidity 24%')).toBeOnTheScreen();
  });
});

it('keeps the current data and reports a failed write', async () => {
  const services = await pickBackup();
  failStorage(services, 'setItem');

  await pressControls('Restore');

  expect(getAlert(/Your data hasn’t changed/)).toBeOnTheScreen();
  expect(readStoredCombos(services)).toMatchObject([{ pen: 'Lamy Safari' }]);
});

it.each([
  ['a CSV file', 'Pen,Ink\nParker 51,Quink', /isn’t an Inkvane backup/],
  ['a truncated backup', BACKUP_TEXT.slice(0, 900), /damaged or incomplete/],
  ['an invalid combo', BACKUP_TEXT.replace('"Stub"', '"Quill"'), /^This backup is damaged/],
  ['a newer version', BACKUP_TEXT.replace('Version": 1', 'Version": 2'), /newer version/],
])('refuses %s before asking for confirmation', async (_description, text, message) => {
  await pickBackup(text);

  expect(getAlert(message)).toBeOnTheScreen();
  expect(queryControl('Restore')).not.toBeOnTheScreen();
});

describe('the backup of a Pro user with 4 combos', () => {
  let backupFile: SharedFile;

  beforeEach(async () => {
    const { fileTransfer } = await openTransferScreen(undefined, {
      combos: ['Eco', 'Prera', 'Safari', 'Sport'].map((pen) => buildCombo({ pen })),
      settings: { isPro: true },
    });
    await pressControls(/^Save a backup/);
    [backupFile] = fileTransfer.sharedFiles;
  });

  it('is shared as a dated JSON file', () => {
    expect(backupFile).toMatchObject({
      name: 'inkvane-backup-2027-06-15.json',
      mimeType: 'application/json',
    });
  });

  it('holds neither the location nor isPro', () => {
    expect(backupFile.text).not.toMatch(/53\.8|-1\.55|Leeds|isPro/);
  });

  it('restores every combo on a phone without Pro, and grants no Pro', async () => {
    screen.unmount();
    await pickBackup(backupFile.text);

    await pressControls('Restore', 'Go to Today');

    expect(listCardLabels()).toHaveLength(4);
    expect(getControl('Statistics, Needs Pro')).toBeOnTheScreen();
  });
});
