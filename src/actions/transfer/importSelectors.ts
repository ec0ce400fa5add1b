import { createSelector } from '@reduxjs/toolkit';

import { resolveImportDraft } from '../../utils/transfer/resolveImportDraft';
import { selectToday } from '../device/deviceSlice';
import { selectImportPreview } from './importPreviewSlice';

export const selectImportSelection = createSelector(
  [selectImportPreview, selectToday],
  ({ rows }, today) => {
    const selectedRows = rows.filter((row) => row.isSelected);
    const comboDrafts = selectedRows.flatMap(
      (row) => resolveImportDraft(row.draft, today).comboDraft ?? [],
    );
    return {
      comboDrafts,
      selectedCount: selectedRows.length,
      /** The selected rows that cannot be imported until they are corrected. */
      blockedCount: selectedRows.length - comboDrafts.length,
    };
  },
);
