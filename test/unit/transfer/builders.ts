import type { Combo } from '../../../src/utils/domain/combo';
import type { ImportDraft } from '../../../src/utils/transfer/importDraft';
import { parseComboCsv } from '../../../src/utils/transfer/parseComboCsv';

export function buildCombo(overrides: Partial<Combo> = {}): Combo {
  return {
    id: 'combo-1',
    pen: 'Safari',
    ink: 'Oxblood',
    nib: 'F',
    inkType: 'dye',
    wetness: 'medium',
    paperGrade: 'standard',
    inkColor: '#2C4A94',
    inkedOn: '2026-12-20',
    createdAt: '2026-12-20T10:00:00.000Z',
    updatedAt: '2026-12-20T10:00:00.000Z',
    ...overrides,
  };
}

/** Parses a file of one row, whose cells are given by header. Pen and Ink have defaults. */
export function parseSingleRow(cellsByHeader: Record<string, string> = {}): ImportDraft {
  const cells = { Pen: 'Safari', Ink: 'Oxblood', ...cellsByHeader };
  const text = `${Object.keys(cells).join('\t')}\n${Object.values(cells).join('\t')}`;
  const [draft] = parseComboCsv(text).drafts;
  if (!draft) throw new Error(`Expected one draft for ${JSON.stringify(cells)}`);
  return draft;
}
