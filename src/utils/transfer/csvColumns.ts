/** The accepted headers of each column, by priority. Exports and messages use the first. */
export const CSV_COLUMNS = {
  pen: ['Pen', 'Pen name', 'Fountain pen', 'Pens'],
  penBrand: ['Pen brand', 'Pen maker', 'Brand', 'Maker', 'Make', 'Manufacturer'],
  penModel: ['Pen model', 'Model', 'Model name'],
  ink: ['Ink', 'Ink name', 'Current ink', 'Inked with', 'Inks'],
  inkBrand: ['Ink brand', 'Ink maker', 'Ink manufacturer'],
  nickname: ['Nickname'],
  nib: ['Nib size', 'Nib', 'Nib width', 'Nib grade'],
  inkType: ['Ink type', 'Type of ink'],
  wetness: ['Wetness', 'Ink wetness', 'Ink flow', 'Flow'],
  inkColor: ['Ink colour', 'Ink color'],
  paper: ['Paper', 'Paper grade', 'Paper type'],
  paperBrand: ['Paper brand', 'Paper name', 'Notebook'],
  inkedOn: [
    'Date inked',
    'Inked on',
    'Inked date',
    'Date filled',
    'Filled on',
    'Fill date',
    'Inked',
  ],
  lastUsedOn: ['Last used on', 'Last used', 'Date last used'],
  putAwayOn: ['Put away on', 'Date put away'],
  cleanedOn: ['Date cleaned', 'Cleaned on', 'Date emptied'],
  cleaningIntervalDays: ['Cleaning interval (days)', 'Cleaning interval'],
} as const;

export type CsvColumn = keyof typeof CSV_COLUMNS;

/** The text of one row. A blank cell and a column that the file lacks are both `undefined`. */
export type CsvCells = Partial<Record<CsvColumn, string>>;
