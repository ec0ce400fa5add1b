import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ComboDraft } from '../../utils/domain/combo';
import type { ImportPreview, PreviewRow } from '../../utils/transfer/buildImportPreview';
import { correctImportDraft } from '../../utils/transfer/correctImportDraft';
import type { DateOrder } from '../../utils/transfer/importDraft';

interface ImportPreviewState extends ImportPreview {
  hasChanges: boolean;
}

const initialState: ImportPreviewState = { rows: [], skippedRows: [], hasChanges: false };

function findRow(state: ImportPreviewState, rowNumber: number): PreviewRow | undefined {
  return state.rows.find((row) => row.draft.rowNumber === rowNumber);
}

/** The file being imported. It is shared by the preview and the row editor, and never stored. */
export const importPreviewSlice = createSlice({
  name: 'importPreview',
  initialState,
  reducers: {
    importFileParsed: (_state, action: PayloadAction<ImportPreview>) => ({
      ...action.payload,
      hasChanges: false,
    }),
    importPreviewClosed: () => initialState,
    importRowToggled(state, action: PayloadAction<number>) {
      const row = findRow(state, action.payload);
      if (row) row.isSelected = !row.isSelected;
      state.hasChanges = true;
    },
    allImportRowsToggled(state, action: PayloadAction<boolean>) {
      for (const row of state.rows) row.isSelected = action.payload;
    },
    importRowCorrected(
      state,
      action: PayloadAction<{ rowNumber: number; changes: Partial<ComboDraft> }>,
    ) {
      const row = findRow(state, action.payload.rowNumber);
      if (row) row.draft = correctImportDraft(row.draft, action.payload.changes);
      state.hasChanges = true;
    },
    importDateOrderChosen(state, action: PayloadAction<DateOrder>) {
      state.hasChanges = true;
      for (const row of state.rows) {
        for (const problem of row.draft.problems) {
          if (problem.kind !== 'ambiguousDate') continue;
          row.draft = correctImportDraft(row.draft, {
            [problem.field]: problem.readings[action.payload],
          });
        }
      }
    },
  },
  selectors: { selectImportPreview: (state) => state, selectImportRow: findRow },
});

export const {
  importFileParsed,
  importPreviewClosed,
  importRowToggled,
  allImportRowsToggled,
  importRowCorrected,
  importDateOrderChosen,
} = importPreviewSlice.actions;
export const { selectImportPreview, selectImportRow } = importPreviewSlice.selectors;
